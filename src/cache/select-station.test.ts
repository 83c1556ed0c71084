import { MS_PER_DAY } from '../../domain/time';
import { buildCachedArea, buildListing, NOW_MS } from '../../test/support/builders';
import { selectNationalMedians, selectStationReports } from './select-station';

const buildCache = (area) => ({ areas: [area], details: [], ownReports: [] });

test('medians fetched before the last price change are not used', () => {
  const cache = buildCache(buildCachedArea({ fetchedAtMs: NOW_MS - 4 * MS_PER_DAY }));
  expect(selectNationalMedians(cache, NOW_MS)).toBeNull();
});

test('a station that was never opened has the price of its listing', () => {
  const listing = buildListing({ name: 'Acacia', priceCents: 2145 });
  const cache = buildCache(buildCachedArea({ listings: [listing] }));
  expect(selectStationReports(cache, listing.station.id).reports).toMatchObject([
    { fuelType: 'D50', priceCents: 2145 },
  ]);
});
