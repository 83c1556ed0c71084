import { listingsReplySchema } from '../../domain/contract';
import { MS_PER_DAY } from '../../domain/time';
import { expectBadRequest } from '../../test/server/api-client';
import { setUpServer } from '../../test/server/set-up';

const CIRCLE_PATH = '/stations?fuelType=D50&lat=-26.2041&lng=28.0473&radiusKm=';

let client, createClient, seeder;
beforeEach(async () => {
  ({ client, createClient, seeder } = await setUpServer());
});

function getNames({ listings }) {
  return listings.map(({ station }) => station.name).sort();
}

test('returns an empty list where there are no stations', async () => {
  expect(await client.getBody(`${CIRCLE_PATH}20`)).toEqual({
    now: '2027-01-09T10:00:00.000Z',
    listings: [],
    nationalMedians: { D50: null, D10: null, D500: null, P93: null, P95: null },
    truncated: false,
  });
});

test('lists a stale price in the shape of the contract', async () => {
  const station = seeder.addStation({ name: 'Old Mill Garage' });
  const report = seeder.addReport(station, { priceCents: 2800, ageMs: 8 * MS_PER_DAY });
  const reportedAt = '2027-01-01T10:00:00.000Z';
  const price = {
    reportId: report.id,
    priceCents: 2800,
    reportedAt,
    lastActivityAt: reportedAt,
    confirmations: 0,
  };

  const { listings } = listingsReplySchema.parse(await client.getBody(`${CIRCLE_PATH}20`));
  expect(listings).toEqual([{ station, price }]);
});

test('lists a station with no price for the fuel', async () => {
  const station = seeder.addPricedStation({ name: 'Engen', fuelType: 'P95', priceCents: 2300 });
  expect((await client.getBody(`${CIRCLE_PATH}20`)).listings).toEqual([{ station, price: null }]);
});

test.each([0, 45, 90, 180, 270])('cuts at the radius at bearing %i', async (bearingDegrees) => {
  seeder.addStation({ name: 'Inside', distanceKm: 19.9, bearingDegrees });
  seeder.addStation({ name: 'Outside', distanceKm: 20.1, bearingDegrees });
  expect(getNames(await client.getBody(`${CIRCLE_PATH}20`))).toEqual(['Inside']);
});

test('lists the stations in a box, including its edges', async () => {
  seeder.addStation({ name: 'Corner', lat: -26, lng: 28 });
  seeder.addStation({ name: 'Too far north', lat: -25.99, lng: 28.5 });
  seeder.addStation({ name: 'Too far west', lat: -26.5, lng: 27.99 });
  expect(getNames(await client.getBody('/stations?fuelType=D50&bbox=28,-27,29,-26'))).toEqual([
    'Corner',
  ]);
});

test('truncates to the nearest 2,000 stations only when there are more', async () => {
  seeder.addStation({ name: 'Farthest', distanceKm: 150, bearingDegrees: 180 });
  for (let index = 0; index < 2000; index++) {
    seeder.addStation({
      name: `Depot ${index}`,
      distanceKm: index / 20,
      bearingDegrees: index * 37,
    });
  }
  const complete = await client.getBody(`${CIRCLE_PATH}120`);
  const truncated = await client.getBody(`${CIRCLE_PATH}300`);

  expect(complete.listings).toHaveLength(2000);
  expect([complete.truncated, truncated.truncated]).toEqual([false, true]);
  expect(getNames(truncated)).toEqual(getNames(complete));
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['br;q=0, gzip', 'gzip'],
  ['identity', null],
])('answers Accept-Encoding %j with %j', async (acceptedEncodings, expectedEncoding) => {
  for (let distanceKm = 1; distanceKm <= 10; distanceKm++)
    seeder.addStation({ name: 'Engen', distanceKm });
  const reply = await createClient({ headers: { 'Accept-Encoding': acceptedEncodings } }).get(
    `${CIRCLE_PATH}20`,
  );
  expect(reply.headers.get('Content-Encoding')).toBe(expectedEncoding);
  expect(reply.body.listings).toHaveLength(10);
});

test.each([
  ['fuelType', 'lat=-26&lng=28&radiusKm=20'],
  ['fuelType', 'fuelType=LPG&lat=-26&lng=28&radiusKm=20'],
  ['lat', 'fuelType=D50&lat=&lng=28&radiusKm=20'],
  ['lat', 'fuelType=D50&lat=-26&lat=-27&lng=28&radiusKm=20'],
  ['lng', 'fuelType=D50&lat=-26&lng=0x1c&radiusKm=20'],
  ['radiusKm', 'fuelType=D50&lat=-26&lng=28&radiusKm=0'],
  ['radiusKm', 'fuelType=D50&lat=-26&lng=28&radiusKm=301'],
  ['bbox', 'fuelType=D50&bbox=28,-27,29'],
  ['bbox', 'fuelType=D50&bbox=29,-27,28,-26'],
])('names the invalid parameter %s in %s', async (parameter, query) => {
  expectBadRequest(await client.get(`/stations?${query}`), parameter);
});
