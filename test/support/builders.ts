import { JOHANNESBURG, offsetCoordinates } from '../../dev/coordinates';
import { assessListings } from '../../domain/ranking';
import { toIsoTimestamp } from '../../domain/time';

/** 84 hours after the price change of 6 January 2027. */
export const NOW_MS = Date.parse('2027-01-09T10:00:00Z');

export function buildStation({ name = 'Acacia Motors', distanceKm = 0, ...fields } = {}) {
  const coordinates = offsetCoordinates(JOHANNESBURG, distanceKm);
  return { id: name, name, brand: null, town: null, address: null, ...coordinates, ...fields };
}

export function buildPrice({ priceCents = 3000, ageMs = 0, confirmations = 0 } = {}) {
  const reportedAt = toIsoTimestamp(NOW_MS - ageMs);
  return { reportId: 'report', priceCents, reportedAt, lastActivityAt: reportedAt, confirmations };
}

export function buildListing({ name, distanceKm, ...price }) {
  return {
    station: buildStation({ name, distanceKm }),
    price: price.priceCents === null ? null : buildPrice(price),
  };
}

/** Builds listings north of Johannesburg, assessed from there at `NOW_MS`. */
export function buildAssessedListings(seeds, nationalMedianCents = null) {
  return assessListings(seeds.map(buildListing), JOHANNESBURG, {
    nowMs: NOW_MS,
    nationalMedianCents,
  });
}

export function buildCachedArea({ radiusKm = 21, centre = JOHANNESBURG, ...fields } = {}) {
  return {
    fuelType: 'D50',
    area: { kind: 'circle', ...centre, radiusKm },
    listings: [],
    nationalMedians: { D50: 3000, D10: null, D500: null, P93: null, P95: null },
    truncated: false,
    fetchedAtMs: NOW_MS,
    ...fields,
  };
}

export const getStationNames = (listings) => listings.map(({ station }) => station.name);
