import { containsPoint, type Area } from '../../domain/area';
import type { Listing } from '../../domain/contract';
import type { FuelType } from '../../domain/fuel';
import { coversArea, type CachedArea } from '../store/area-cache';

export type AreaSnapshot = {
  listings: Listing[];
  /** Only `complete` proves that a station missing from `listings` does not exist. */
  coverage: 'complete' | 'partial' | 'none';
  /** When the oldest of the contributing entries was fetched. */
  fetchedAtMs: number | null;
};

/** Collects the cached listings in `area`, each from the newest of `entries` that has its station. */
export function selectAreaSnapshot(
  entries: readonly CachedArea[],
  fuelType: FuelType,
  area: Area,
): AreaSnapshot {
  const listingsByStationId = new Map<string, Listing>();
  let coverage: AreaSnapshot['coverage'] = 'none';
  let fetchedAtMs: number | null = null;

  for (const entry of entries.filter((candidate) => candidate.fuelType === fuelType)) {
    for (const listing of entry.listings) {
      if (!listingsByStationId.has(listing.station.id) && containsPoint(area, listing.station)) {
        listingsByStationId.set(listing.station.id, listing);
        coverage = 'partial';
        fetchedAtMs = entry.fetchedAtMs;
      }
    }
    if (coversArea(entry, fuelType, area)) {
      coverage = 'complete';
      fetchedAtMs = entry.fetchedAtMs;
      break;
    }
  }
  return { listings: [...listingsByStationId.values()], coverage, fetchedAtMs };
}
