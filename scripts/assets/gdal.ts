import type { FeatureCollection, Geometry } from 'geojson';
import { execFileSync } from 'node:child_process';

import { resolveSourcePath } from './files';

/** Resolves a Natural Earth shapefile of conda-forge's cartopy_offlinedata. */
export function resolveShapefilePath(theme: 'cultural' | 'physical', name: string): string {
  return resolveSourcePath(`share/cartopy/shapefiles/natural_earth/${theme}/ne_10m_${name}.shp`);
}

/** Runs ogr2ogr with `options` on `source`, a file path or a geometry, and parses its output. */
export function convertToGeoJson<Shape extends Geometry, Properties>(
  source: string | Geometry,
  options: string[],
): FeatureCollection<Shape, Properties> {
  const [sourcePath, input] =
    typeof source === 'string' ? [source] : ['/vsistdin/', JSON.stringify(source)];
  const output = execFileSync('ogr2ogr', ['-f', 'GeoJSON', '/vsistdout/', sourcePath, ...options], {
    input,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return JSON.parse(output) as FeatureCollection<Shape, Properties>;
}
