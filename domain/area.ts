import {
  computeBoundingBox,
  computeDistanceKm,
  isInsideBox,
  type BoundingBox,
  type Circle,
  type Coordinates,
} from './geo';

export type CircleArea = { kind: 'circle' } & Circle;
export type Area = CircleArea | ({ kind: 'box' } & BoundingBox);

/** Two decimals: about one kilometre. */
const GRID_STEPS_PER_DEGREE = 100;
/** Exceeds the farthest that rounding moves a position, 0.79 km. */
const ROUNDING_MARGIN_KM = 1;

function snapToGrid(degrees: number, round: (value: number) => number): number {
  return round(degrees * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE;
}

/** Rounds a position so that a query string does not reveal exactly where the driver is. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: snapToGrid(lat, Math.round), lng: snapToGrid(lng, Math.round) };
}

/** Returns an area with rounded coordinates that contains `area`. */
export function roundAreaOutwards(area: Area): Area {
  if (area.kind === 'circle') {
    const radiusKm = area.radiusKm + ROUNDING_MARGIN_KM;
    return { kind: 'circle', ...roundCoordinates(area), radiusKm };
  }
  return {
    kind: 'box',
    west: snapToGrid(area.west, Math.floor),
    south: snapToGrid(area.south, Math.floor),
    east: snapToGrid(area.east, Math.ceil),
    north: snapToGrid(area.north, Math.ceil),
  };
}

export function containsPoint(area: Area, point: Coordinates): boolean {
  return area.kind === 'circle'
    ? computeDistanceKm(area, point) <= area.radiusKm
    : isInsideBox(point, area);
}

export function containsArea(outer: Area, inner: Area): boolean {
  if (outer.kind === 'circle' && inner.kind === 'circle') {
    return computeDistanceKm(outer, inner) + inner.radiusKm <= outer.radiusKm;
  }
  const { west, south, east, north } = inner.kind === 'box' ? inner : computeBoundingBox(inner);
  return [south, north].every((lat) =>
    [west, east].every((lng) => containsPoint(outer, { lat, lng })),
  );
}
