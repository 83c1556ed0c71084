import { isGoodFix, type Fix } from './fix';
import { computeDistanceKm, type Coordinates } from './geo';

const FORECOURT_RADIUS_KM = 0.15;

export function isAtStation(fix: Fix, station: Coordinates, deviceNowMs: number): boolean {
  return isGoodFix(fix, deviceNowMs) && computeDistanceKm(fix, station) <= FORECOURT_RADIUS_KM;
}

/** Returns the station that `fix` is at, provided that there is exactly one. */
export function findStationAtFix<T extends Coordinates>(
  fix: Fix,
  stations: readonly T[],
  deviceNowMs: number,
): T | undefined {
  const candidates = stations.filter((station) => isAtStation(fix, station, deviceNowMs));
  return candidates.length === 1 ? candidates[0] : undefined;
}
