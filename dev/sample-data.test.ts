import { DEFAULT_FILL_PROFILE } from '../domain/best-stop';
import { compareListings } from '../domain/comparison';
import { assessListings } from '../domain/ranking';
import { recommendStop } from '../domain/recommendation';
import { MS_PER_DAY } from '../domain/time';
import { JOHANNESBURG } from './coordinates';
import { seedSampleData } from './sample-data';
import { startTestServer } from './test-server';
import { TEST_TOWNS } from './test-towns';

let server;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

async function seedAndLoadListings() {
  seedSampleData({ ...server, towns: TEST_TOWNS });
  const query = new URLSearchParams({ fuelType: 'D50', ...JOHANNESBURG, radiusKm: 20 });
  const reply = await (await fetch(`${server.origin}/api/v1/stations?${query}`)).json();
  return assessListings(reply.listings, JOHANNESBURG, {
    nowMs: server.clock.getNowMs(),
    nationalMedianCents: reply.nationalMedians.D50,
  });
}

test.each(['2027-02-03T00:05+02:00', '2027-02-04T09:00+02:00', '2027-02-20T12:00+02:00'])(
  'at %s, the sample has a top ten and a best stop',
  async (now) => {
    server.clock.setNowMs(Date.parse(now));
    const comparison = compareListings(await seedAndLoadListings());
    expect(comparison.topTen).toHaveLength(10);
    expect(recommendStop(comparison, DEFAULT_FILL_PROFILE).kind).toBe('bestStop');
  },
);

test('the sample has every freshness band, also when it is seeded again a month later', async () => {
  await seedAndLoadListings();
  server.clock.advanceMs(30 * MS_PER_DAY);
  const bands = (await seedAndLoadListings()).flatMap(({ price }) => price?.freshness ?? []);
  expect(new Set(bands)).toEqual(new Set(['green', 'amber', 'red', 'stale']));
});
