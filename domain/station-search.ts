import type { Station } from './contract';
import { computeDistanceKm, type Coordinates } from './geo';
import { compareByDistance } from './ranking';
import { foldText, splitFoldedWords } from './text';

export const MAX_STATION_SEARCH_RESULTS = 20;

/** Builds the folded text that must contain every folded word of a query for a station to match. */
export function buildSearchableText(
  station: Pick<Station, 'name' | 'brand' | 'address' | 'town'>,
): string {
  return foldText([station.name, station.brand, station.address, station.town].join(' '));
}

/** Sorts nearest first. Without an `origin`, the order is unchanged. */
export function sortStationsByDistance(stations: Station[], origin: Coordinates | null): Station[] {
  if (!origin) return stations;
  return stations
    .map((station) => ({ station, distanceKm: computeDistanceKm(origin, station) }))
    .sort(compareByDistance)
    .map(({ station }) => station);
}

/** Searches `stations` in memory, with the result that the server's SQL gives for the same rows. */
export function filterStationsByQuery(
  stations: readonly Station[],
  query: string,
  origin: Coordinates | null,
): Station[] {
  const words = splitFoldedWords(query);
  const matches = stations.filter((station) => {
    const searchableText = buildSearchableText(station);
    return words.length > 0 && words.every((word) => searchableText.includes(word));
  });
  return sortStationsByDistance(matches, origin).slice(0, MAX_STATION_SEARCH_RESULTS);
}
