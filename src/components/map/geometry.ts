// Conversions between the domain's coordinates and MapLibre's longitude-first tuples.
import type { Feature, Point } from 'geojson';

import type { BoundingBox, Coordinates } from '../../../domain/geo';

export type LngLat = [lng: number, lat: number];
type LngLatBounds = [west: number, south: number, east: number, north: number];

export function toLngLat({ lat, lng }: Coordinates): LngLat {
  return [lng, lat];
}

export function toCoordinates([lng, lat]: LngLat): Coordinates {
  return { lat, lng };
}

export function toLngLatBounds({ west, south, east, north }: BoundingBox): LngLatBounds {
  return [west, south, east, north];
}

export function toBoundingBox([west, south, east, north]: LngLatBounds): BoundingBox {
  return { west, south, east, north };
}

export function createPointFeature<Properties>(
  position: Coordinates,
  properties: Properties,
): Feature<Point, Properties> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toLngLat(position) },
    properties,
  };
}
