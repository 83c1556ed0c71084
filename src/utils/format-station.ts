import { includesBrand, isMajorBrandWord } from '../../domain/brands';
import type { Station } from '../../domain/contract';
import { splitSignificantWords } from '../../domain/duplicate-station';
import { computeCompassDirection, computeDistanceKm, type Coordinates } from '../../domain/geo';

/** Below this distance, GPS error makes a compass direction meaningless. */
const MIN_DIRECTION_DISTANCE_KM = 0.05;

export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Formats as "80 m", "2.6 km" or "12 km". */
export function formatDistance(distanceKm: number): string {
  const metres = Math.round(distanceKm * 100) * 10;
  if (metres < 500) return `${metres} m`;
  return `${distanceKm.toFixed(distanceKm < 9.95 ? 1 : 0)} km`;
}

/** Formats as "2.6 km north". */
function formatOffset(origin: Coordinates, point: Coordinates): string {
  const distanceKm = computeDistanceKm(origin, point);
  return distanceKm < MIN_DIRECTION_DISTANCE_KM
    ? `within ${formatDistance(MIN_DIRECTION_DISTANCE_KM)}`
    : `${formatDistance(distanceKm)} ${computeCompassDirection(origin, point)}`;
}

/** Returns the brand, or null when the name already states it. */
function formatBrand({ name, brand }: Station): string | null {
  return brand && !includesBrand(name, brand) ? brand : null;
}

export function formatAddress({ address, town }: Station): string {
  const isTownInAddress = town !== null && address?.endsWith(town);
  return [address, isTownInAddress ? null : town].filter(Boolean).join(', ');
}

/** Returns true for a name such as "Engen" or "Filling station", which many stations share. */
export function hasGenericName({ name, brand }: Station): boolean {
  const brandWords = splitSignificantWords(brand ?? '');
  return splitSignificantWords(name).every(
    (word) => isMajorBrandWord(word) || brandWords.includes(word),
  );
}

/** Formats as "Engen · 14 Acacia Road, Randburg", with "2.6 km north" on a second line. */
export function describeStation(station: Station, origin: Coordinates | null): string {
  const identity = joinDetails([formatBrand(station), formatAddress(station)]);
  return [identity, origin && formatOffset(origin, station)].filter(Boolean).join('\n');
}

/** Formats as "Engen · 2.6 km north", with the street or town where the name is generic. */
export function describeStationBriefly(station: Station, origin: Coordinates | null): string {
  return joinDetails([
    formatBrand(station),
    hasGenericName(station) && (station.address ?? station.town),
    origin && formatOffset(origin, station),
  ]);
}

/** Formats as `describeStation` does, with the street only where the name is generic. */
export function describeStationWithTown(station: Station, origin: Coordinates | null): string {
  return describeStation(hasGenericName(station) ? station : { ...station, address: null }, origin);
}
