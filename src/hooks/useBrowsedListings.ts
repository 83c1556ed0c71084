import { useMemo } from 'react';

import type { Area } from '../../domain/area';
import { computeBoxCentre, type Coordinates } from '../../domain/geo';
import { hideStalePrices } from '../../domain/ranking';
import { useAreaListings, type AreaListings } from './useAreaListings';
import { useSearchCircle } from './useSearchArea';
import { useStoreValue } from './useStoreValue';

export type BrowsedListings = AreaListings & { area: Area | null; origin: Coordinates | null };

/** Returns what Map and List show: the searched box or else the search circle, filtered. */
export function useBrowsedListings(): BrowsedListings {
  const circle = useSearchCircle();
  const box = useStoreValue('position', 'searchedBox');
  const showStale = useStoreValue('settings', 'showStale');
  const area = useMemo<Area | null>(() => (box ? { kind: 'box', ...box } : circle), [box, circle]);
  const origin = useMemo(() => circle ?? (box && computeBoxCentre(box)), [box, circle]);

  const result = useAreaListings(area, origin);
  const listings = useMemo(
    () => (showStale ? result.listings : hideStalePrices(result.listings)),
    [showStale, result.listings],
  );
  return { ...result, listings, area, origin };
}
