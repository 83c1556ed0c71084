import { useMemo } from 'react';

import { containsPoint, type Area } from '../../domain/area';
import type { Coordinates } from '../../domain/geo';
import { assessListings, type AssessedListing } from '../../domain/ranking';
import { applyWriteToListings } from '../cache/apply-write';
import type { AreaSummary } from '../cache/queries';
import { selectAreaSnapshot, type AreaSnapshot } from '../cache/select-area';
import { useAreaQuery } from './useAreaQuery';
import { useAssessmentContext } from './useCache';
import { useLoadState, type LoadState } from './useLoadState';
import { useStoreValue } from './useStoreValue';
import { usePendingWrites } from './useWrites';

const EMPTY_SNAPSHOT: AreaSnapshot = { listings: [], coverage: 'none', fetchedAtMs: null };

export type AreaListings = Omit<AreaSnapshot, 'listings'> & {
  /** In no particular order, with pending writes applied and stale prices included. */
  listings: AssessedListing[];
  loadState: LoadState;
  /** Describes the reply that the area was loaded from. */
  reply: AreaSummary | undefined;
  reload(): Promise<unknown>;
};

/** Loads `area` for the selected fuel, cache first, with distances measured from `origin`. */
export function useAreaListings(area: Area | null, origin: Coordinates | null): AreaListings {
  const fuelType = useStoreValue('settings', 'fuelType');
  const entries = useStoreValue('areaCache', 'entries');
  const pendingWrites = usePendingWrites();
  const context = useAssessmentContext(fuelType);
  const query = useAreaQuery(area);
  const loadState = useLoadState(query);

  const snapshot = useMemo(
    () => (area ? selectAreaSnapshot(entries, fuelType, area) : EMPTY_SNAPSHOT),
    [entries, fuelType, area],
  );
  const listings = useMemo(() => {
    if (!area || !origin) return [];
    const updatedListings = pendingWrites
      .filter((write) => write.kind !== 'erase' && containsPoint(area, write.station))
      .reduce((result, write) => applyWriteToListings(result, fuelType, write), snapshot.listings);
    return assessListings(updatedListings, origin, context);
  }, [area, origin, pendingWrites, snapshot, fuelType, context]);

  return {
    ...snapshot,
    listings,
    loadState,
    reply: query.data,
    reload: async () => area && query.refetch(),
  };
}
