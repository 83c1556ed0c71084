import { EARTH_RADIUS_KM, type Coordinates } from '../domain/geo';

export const JOHANNESBURG: Coordinates = { lat: -26.2041, lng: 28.0473 };

const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

/** Moves `origin` by `distanceKm` on `bearingDegrees`, where 0 is north and 90 is east. */
export function offsetCoordinates(
  origin: Coordinates,
  distanceKm: number,
  bearingDegrees = 0,
): Coordinates {
  const bearing = (bearingDegrees * Math.PI) / 180;
  const kmPerLngDegree = KM_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    lat: Number((origin.lat + (distanceKm * Math.cos(bearing)) / KM_PER_DEGREE).toFixed(7)),
    lng: Number((origin.lng + (distanceKm * Math.sin(bearing)) / kmPerLngDegree).toFixed(7)),
  };
}
