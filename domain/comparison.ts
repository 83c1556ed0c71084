import { computeFrontier } from './best-stop';
import { computeMedianCents } from './median';
import {
  hasRecentPrice,
  sortPricedListings,
  type AssessedListing,
  type PricedListing,
} from './ranking';

const TOP_COUNT = 10;
const SINCE_CHANGE_COUNT = 3;

export type Comparison = {
  /** Every non-stale price, cheapest first. */
  ranked: PricedListing[];
  topTen: PricedListing[];
  /** Empty unless prices from before the price change displace newer ones from `topTen`. */
  cheapestSinceChange: PricedListing[];
  typicalCents: number | null;
  frontier: PricedListing[];
  /** True while most of `ranked` predates the last price change. */
  isMostlyBeforeChange: boolean;
};

const isBeforeChange = ({ price }: PricedListing): boolean => price.doubt === 'beforePriceChange';
const isSinceChange = (listing: PricedListing): boolean => !isBeforeChange(listing);

function selectCheapestSinceChange(ranked: readonly PricedListing[]): PricedListing[] {
  const hasDisplacedPrices = ranked.slice(TOP_COUNT).some(isSinceChange);
  // If they hold the first ranks already, listing them again would only repeat those rows.
  const areAlreadyOnTop = ranked.slice(0, SINCE_CHANGE_COUNT).every(isSinceChange);
  if (!hasDisplacedPrices || areAlreadyOnTop) return [];
  return ranked.filter(isSinceChange).slice(0, SINCE_CHANGE_COUNT);
}

/** Compares `listings`, which are those of one fuel within the search radius. */
export function compareListings(listings: readonly AssessedListing[]): Comparison {
  const ranked = sortPricedListings(listings.filter(hasRecentPrice), 'price');
  const topTen = ranked.slice(0, TOP_COUNT);
  const trusted = ranked.filter(({ price }) => price.doubt === null);
  const frontier = computeFrontier(trusted);
  return {
    ranked,
    topTen,
    cheapestSinceChange: selectCheapestSinceChange(ranked),
    typicalCents: computeMedianCents(trusted.map(({ price }) => price.priceCents)),
    frontier,
    isMostlyBeforeChange: ranked.filter(isBeforeChange).length > ranked.length / 2,
  };
}
