import { sortPricedListings, type PricedListing } from './ranking';

/** An assumed ratio of road distance to straight-line distance. */
const ROAD_DISTANCE_FACTOR = 1.3;

export type FillProfile = { litres: number; litresPer100Km: number };

export const DEFAULT_FILL_PROFILE: FillProfile = { litres: 60, litresPer100Km: 9 };

export type BestStop = {
  listing: PricedListing;
  /** The nearest trusted price, which `savingCents` is measured against. */
  nearest: PricedListing;
  savingCents: number;
};

/** Returns the nearest of `trusted`, then each farther one that is cheaper than all before it. */
export function computeFrontier(trusted: readonly PricedListing[]): PricedListing[] {
  const frontier: PricedListing[] = [];
  let lowestCents = Infinity;
  for (const listing of sortPricedListings(trusted, 'distance')) {
    if (listing.price.priceCents < lowestCents) {
      frontier.push(listing);
      lowestCents = listing.price.priceCents;
    }
  }
  return frontier;
}

/** Computes the cost of the fill plus the fuel for the round trip. */
function computeCostCents(listing: PricedListing, profile: FillProfile): number {
  const roundTripKm = 2 * listing.distanceKm * ROAD_DISTANCE_FACTOR;
  return listing.price.priceCents * (profile.litres + (roundTripKm * profile.litresPer100Km) / 100);
}

/** Returns the entry of `frontier` with the lowest cost, the nearer on a tie; null if it is empty. */
export function findBestStop(
  frontier: readonly PricedListing[],
  profile: FillProfile,
): BestStop | null {
  const [nearest] = frontier;
  if (!nearest) return null;
  const listing = frontier.reduce((best, candidate) =>
    computeCostCents(candidate, profile) < computeCostCents(best, profile) ? candidate : best,
  );
  const savingCents = computeCostCents(nearest, profile) - computeCostCents(listing, profile);
  return { listing, nearest, savingCents: Math.round(savingCents) };
}
