import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time';
import { setUpServer } from '../../test/server/set-up';
import { MIN_CACHED_PRICE_COUNT } from './national-medians';

const FEBRUARY_PRICE_CHANGE_MS = Date.parse('2027-02-03T00:01:00+02:00');

let client, clock, seeder, stationCount;
beforeEach(async () => {
  ({ client, clock, seeder } = await setUpServer());
  stationCount = 0;
});

function seedPrices(pricesCents, fields) {
  return pricesCents.map((priceCents) =>
    seeder.addPricedStation({
      name: 'Engen',
      distanceKm: stationCount++ / 5,
      priceCents,
      ...fields,
    }),
  );
}

async function getMedians() {
  return (await client.getAllListings()).nationalMedians;
}

test('has no median until a fuel has three prices', async () => {
  seedPrices([3000, 3100]);
  expect((await getMedians()).D50).toBeNull();
  seedPrices([3500]);
  expect((await getMedians()).D50).toBe(3100);
});

test('counts only the current price of each station', async () => {
  const [station] = seedPrices([3000, 3100, 3200]);
  await client.addReport(station, { priceCents: 3300 });
  expect((await client.getStationDetail(station)).nationalMedians.D50).toBe(3200);
});

test('excludes prices from before the last price change', async () => {
  seedPrices([3000, 3100, 3200]);
  seedPrices([2000, 2000], { ageMs: 85 * MS_PER_HOUR });
  expect((await getMedians()).D50).toBe(3100);
});

test('excludes stale prices', async () => {
  clock.advanceMs(14 * MS_PER_DAY);
  seedPrices([3000, 3100, 3200], { ageMs: 7 * MS_PER_DAY });
  seedPrices([2000, 2000], { ageMs: 7 * MS_PER_DAY + 1 });
  expect((await getMedians()).D50).toBe(3100);
});

describe('with enough prices to cache', () => {
  beforeEach(async () => {
    clock.setNowMs(FEBRUARY_PRICE_CHANGE_MS - MS_PER_HOUR);
    seedPrices(Array(MIN_CACHED_PRICE_COUNT).fill(3000));
    await getMedians();
    seedPrices([2400, 2500, 2600], { fuelType: 'P95' });
  });

  test('recomputes after one minute', async () => {
    clock.advanceMs(MS_PER_MINUTE - 1);
    expect((await getMedians()).P95).toBeNull();
    clock.advanceMs(1);
    expect((await getMedians()).P95).toBe(2500);
  });

  test('recomputes when the clock moves backwards', async () => {
    clock.advanceMs(-1);
    expect((await getMedians()).P95).toBe(2500);
  });

  test('recomputes at a price change', async () => {
    clock.setNowMs(FEBRUARY_PRICE_CHANGE_MS - 1);
    expect((await getMedians()).D50).toBe(3000);
    clock.advanceMs(1);
    expect((await getMedians()).D50).toBeNull();
  });
});
