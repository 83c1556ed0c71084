export type Coordinates = { lat: number; lng: number };
export type Circle = Coordinates & { radiusKm: number };
export type BoundingBox = { west: number; south: number; east: number; north: number };

export const EARTH_RADIUS_KM = 6371;

const COMPASS_DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** Computes the great-circle distance with the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function computeCompassDirection(from: Coordinates, to: Coordinates): CompassDirection {
  const eastDegrees = (to.lng - from.lng) * Math.cos(toRadians((from.lat + to.lat) / 2));
  const bearingDegrees = toDegrees(Math.atan2(eastDegrees, to.lat - from.lat)) + 360;
  const index = Math.round(bearingDegrees / 45) % COMPASS_DIRECTIONS.length;
  return COMPASS_DIRECTIONS[index] as CompassDirection;
}

/** Computes the smallest box around `circle`. Longitudes are not wrapped at the antimeridian. */
export function computeBoundingBox({ lat, lng, radiusKm }: Circle): BoundingBox {
  const angularRadius = radiusKm / EARTH_RADIUS_KM;
  const latDelta = toDegrees(angularRadius);
  const lngDeltaSine = Math.sin(angularRadius) / Math.cos(toRadians(lat));
  const containsPole = lngDeltaSine >= 1;
  const lngDelta = containsPole ? 360 : toDegrees(Math.asin(lngDeltaSine));
  return {
    west: lng - lngDelta,
    south: lat - latDelta,
    east: lng + lngDelta,
    north: lat + latDelta,
  };
}

export function computeBoxCentre(box: BoundingBox): Coordinates {
  return { lat: (box.south + box.north) / 2, lng: (box.west + box.east) / 2 };
}

export function isInsideBox({ lat, lng }: Coordinates, box: BoundingBox): boolean {
  return lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;
}
