import { assessPrice, type Assessment, type AssessmentContext } from './assessment';
import type { Listing, Station } from './contract';
import { computeDistanceKm, type Coordinates } from './geo';

export const SORT_ORDERS = ['price', 'distance', 'freshness'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export type AssessedPrice = Assessment & { priceCents: number };

/** A listing as seen from one position at one time. */
export type AssessedListing = { station: Station; distanceKm: number; price: AssessedPrice | null };
export type PricedListing = AssessedListing & { price: AssessedPrice };

export function assessListings(
  listings: readonly Listing[],
  origin: Coordinates,
  context: AssessmentContext,
): AssessedListing[] {
  return listings.map(({ station, price }) => ({
    station,
    distanceKm: computeDistanceKm(origin, station),
    price: price && { priceCents: price.priceCents, ...assessPrice(price, context) },
  }));
}

export function hasPrice(listing: AssessedListing): listing is PricedListing {
  return listing.price !== null;
}

export function hasRecentPrice(listing: AssessedListing): listing is PricedListing {
  return hasPrice(listing) && listing.price.freshness !== 'stale';
}

export function compareByDistance(a: { distanceKm: number }, b: { distanceKm: number }): number {
  return a.distanceKm - b.distanceKm;
}

/** The cheapest ranking: price, then distance, then the later activity. */
function compareByPrice(a: PricedListing, b: PricedListing): number {
  return (
    a.price.priceCents - b.price.priceCents ||
    compareByDistance(a, b) ||
    a.price.ageMs - b.price.ageMs
  );
}

const COMPARATORS: Record<SortOrder, (a: PricedListing, b: PricedListing) => number> = {
  price: compareByPrice,
  distance: (a, b) => compareByDistance(a, b) || compareByPrice(a, b),
  freshness: (a, b) => a.price.ageMs - b.price.ageMs || compareByPrice(a, b),
};

export function sortPricedListings(
  listings: readonly PricedListing[],
  sortOrder: SortOrder,
): PricedListing[] {
  return [...listings].sort(COMPARATORS[sortOrder]);
}

/** Sorts the priced listings by `sortOrder`, followed by the unpriced ones, nearest first. */
export function sortListings(
  listings: readonly AssessedListing[],
  sortOrder: SortOrder,
): AssessedListing[] {
  return [
    ...sortPricedListings(listings.filter(hasPrice), sortOrder),
    ...listings.filter((listing) => !hasPrice(listing)).sort(compareByDistance),
  ];
}

/** Keeps every station, and replaces each stale price with null. */
export function hideStalePrices(listings: readonly AssessedListing[]): AssessedListing[] {
  return listings.map((listing) =>
    listing.price?.freshness === 'stale' ? { ...listing, price: null } : listing,
  );
}
