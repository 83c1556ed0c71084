import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon } from 'geojson';

import borderRings from './data/border.json';
import type { Coordinates } from './geo';

const BORDER: Polygon = { type: 'Polygon', coordinates: borderRings };

/** The border includes territorial waters, so that harbours and beachfronts are inside it. */
export function isInSouthAfrica({ lat, lng }: Coordinates): boolean {
  return booleanPointInPolygon([lng, lat], BORDER);
}
