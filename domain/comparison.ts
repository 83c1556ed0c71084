import { computeFrontier, findBestStop, type BestStop, type FillProfile } from './best-stop';
import { computeMedianCents } from './median';
import {
  hasRecentPrice,
  sortPricedListings,
  type AssessedListing,
  type PricedListing,
} from './ranking';

const TOP_COUNT = 10;
const SINCE_CHANGE_COUNT = 3;

export type Recommendation =
  | ({ kind: 'bestStop' } & BestStop)
  | { kind: 'pricesJustChanged' }
  | { kind: 'noTrustedPrice' };

export type Comparison = {
  /** Every non-stale price, cheapest first. */
  ranked: PricedListing[];
  topTen: PricedListing[];
  /** Empty unless prices from before the price change displace newer ones from `topTen`. */
  cheapestSinceChange: PricedListing[];
  typicalCents: number | null;
  frontier: PricedListing[];
  recommendation: Recommendation;
};

const isBeforeChange = ({ price }: PricedListing): boolean => price.doubt === 'beforePriceChange';
const isSinceChange = (listing: PricedListing): boolean => !isBeforeChange(listing);

function recommendStop(
  ranked: readonly PricedListing[],
  frontier: readonly PricedListing[],
  profile: FillProfile,
): Recommendation {
  if (ranked.filter(isBeforeChange).length > ranked.length / 2) {
    return { kind: 'pricesJustChanged' };
  }
  const bestStop = findBestStop(frontier, profile);
  return bestStop ? { kind: 'bestStop', ...bestStop } : { kind: 'noTrustedPrice' };
}

/** Compares `listings`, which are those of one fuel within the search radius. */
export function compareListings(
  listings: readonly AssessedListing[],
  profile: FillProfile,
): Comparison {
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
    recommendation: recommendStop(ranked, frontier, profile),
  };
}
