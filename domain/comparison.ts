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

/** Compares `listings`, which are those of one fuel within the search radius. */
export function compareListings(listings: readonly AssessedListing[]): Comparison {
  const ranked = sortPricedListings(listings.filter(hasRecentPrice), 'price');
  const topTen = ranked.slice(0, TOP_COUNT);
  const trusted = ranked.filter(({ price }) => price.doubt === null);
  const frontier = computeFrontier(trusted);
  const hasDisplacedPrices =
    topTen.some(isBeforeChange) && ranked.slice(TOP_COUNT).some(isSinceChange);
  return {
    ranked,
    topTen,
    cheapestSinceChange: hasDisplacedPrices
      ? ranked.filter(isSinceChange).slice(0, SINCE_CHANGE_COUNT)
      : [],
    typicalCents: computeMedianCents(trusted.map(({ price }) => price.priceCents)),
    frontier,
    isMostlyBeforeChange: ranked.filter(isBeforeChange).length > ranked.length / 2,
  };
}
