import { JOHANNESBURG } from '../../dev/coordinates';
import { buildCachedArea, buildListing, getStationNames } from '../../test/support/builders';
import { selectAreaSnapshot } from './select-area';

const circle = { kind: 'circle', ...JOHANNESBURG, radiusKm: 20 };
const nearListing = buildListing({ name: 'Near', distanceKm: 2, priceCents: 2100 });
const farListing = buildListing({ name: 'Far', distanceKm: 15 });

test('an area of another fuel gives no coverage', () => {
  const entries = [buildCachedArea({ fuelType: 'P95', listings: [nearListing] })];
  expect(selectAreaSnapshot(entries, 'D50', circle)).toMatchObject({
    coverage: 'none',
    listings: [],
  });
});

test('a smaller area gives partial coverage', () => {
  const entries = [buildCachedArea({ radiusKm: 6, listings: [nearListing] })];
  expect(selectAreaSnapshot(entries, 'D50', circle).coverage).toBe('partial');
});

test('a newer small area overrides the prices of an older wide one, whose time is reported', () => {
  const outdated = buildListing({ name: 'Near', distanceKm: 2, priceCents: 1900 });
  const entries = [
    buildCachedArea({ radiusKm: 6, listings: [nearListing] }),
    buildCachedArea({ radiusKm: 201, listings: [outdated, farListing], fetchedAtMs: 1 }),
  ];
  expect(selectAreaSnapshot(entries, 'D50', circle)).toEqual({
    listings: [nearListing, farListing],
    coverage: 'complete',
    fetchedAtMs: 1,
  });
});

test('a station that the newest covering area lacks is not taken from an older one', () => {
  const entries = [
    buildCachedArea({ listings: [nearListing] }),
    buildCachedArea({ radiusKm: 201, listings: [nearListing, farListing] }),
  ];
  expect(getStationNames(selectAreaSnapshot(entries, 'D50', circle).listings)).toEqual(['Near']);
});
