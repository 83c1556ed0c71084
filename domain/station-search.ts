import type { Station } from './contract';
import { foldText } from './text';

export const MAX_STATION_SEARCH_RESULTS = 20;

/** Builds the folded text that must contain every folded word of a query for a station to match. */
export function buildSearchableText(
  station: Pick<Station, 'name' | 'brand' | 'address' | 'town'>,
): string {
  return foldText([station.name, station.brand, station.address, station.town].join(' '));
}
