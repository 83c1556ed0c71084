import { containsArea, type Area } from '../../domain/area';
import type { Listing, NationalMedians } from '../../domain/contract';
import type { FuelType } from '../../domain/fuel';
import type { StoreDefinition } from './persisted-store';

const MAX_ENTRY_COUNTS: Record<Area['kind'], number> = { circle: 12, box: 2 };
/** Half of Android's 2 MB limit for one stored value, and a fifth of a browser's quota. */
export const MAX_STORED_AREA_BYTES = 1_000_000;

export type CachedArea = {
  fuelType: FuelType;
  area: Area;
  listings: Listing[];
  nationalMedians: NationalMedians;
  truncated: boolean;
  /** On the server's clock. */
  fetchedAtMs: number;
};

/** `entries` is ordered newest first. */
export type AreaCacheState = { entries: CachedArea[] };

/** Returns true when `entry` is known to hold every station of `area`. */
export function coversArea(entry: CachedArea, fuelType: FuelType, area: Area): boolean {
  return entry.fuelType === fuelType && !entry.truncated && containsArea(entry.area, area);
}

/** Prepends `added`, and evicts the entries that it supersedes and the oldest past the limit. */
export function addCachedArea({ entries }: AreaCacheState, added: CachedArea): AreaCacheState {
  const isSuperseded = ({ fuelType, area }: CachedArea): boolean =>
    area.kind === added.area.kind && coversArea(added, fuelType, area);
  const remainingCounts = { ...MAX_ENTRY_COUNTS };
  const kept: CachedArea[] = [];
  for (const entry of [added, ...entries.filter((older) => !isSuperseded(older))]) {
    if (remainingCounts[entry.area.kind] > 0) kept.push(entry);
    remainingCounts[entry.area.kind] -= 1;
  }
  return { entries: kept };
}

const byteCounts = new WeakMap<CachedArea, number>();

/** Memoised, because every write to the store measures every entry. */
function countBytes(entry: CachedArea): number {
  const byteCount = byteCounts.get(entry) ?? new TextEncoder().encode(JSON.stringify(entry)).length;
  byteCounts.set(entry, byteCount);
  return byteCount;
}

/** Selects the newest circles that fit the byte limit. The map's boxes stay in memory. */
function selectStoredEntries({ entries }: AreaCacheState): AreaCacheState {
  const stored: CachedArea[] = [];
  let remainingBytes = MAX_STORED_AREA_BYTES;
  for (const entry of entries.filter(({ area }) => area.kind === 'circle')) {
    const byteCount = countBytes(entry);
    if (byteCount <= remainingBytes) {
      stored.push(entry);
      remainingBytes -= byteCount;
    }
  }
  return { entries: stored };
}

export const AREA_CACHE_STORE: StoreDefinition<AreaCacheState> = {
  name: 'area-cache',
  version: 1,
  initialState: { entries: [] },
  partialize: selectStoredEntries,
};
