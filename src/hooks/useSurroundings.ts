import { useAreaListings, type AreaListings } from './useAreaListings';
import { useAreaQuery } from './useAreaQuery';
import { useCircleArea, useSearchCircle, useSearchOrigin } from './useSearchArea';

const SURROUNDINGS_RADIUS_KM = 200;
const SPARSE_STATION_COUNT = 30;

/** Loads the wide circle around the search origin. */
export function useSurroundings(): AreaListings {
  const circle = useCircleArea(useSearchOrigin(), SURROUNDINGS_RADIUS_KM);
  return useAreaListings(circle, circle);
}

/** Where stations are sparse, so is signal: this caches the wide circle while it can. */
export function useSurroundingsPrefetch(): void {
  const { data: reply } = useAreaQuery(useSearchCircle());
  const circle = useCircleArea(useSearchOrigin(), SURROUNDINGS_RADIUS_KM);
  useAreaQuery(reply && reply.listingCount < SPARSE_STATION_COUNT ? circle : null);
}
