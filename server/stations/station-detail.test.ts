import { randomUUID } from 'node:crypto';

import { MS_PER_HOUR } from '../../domain/time';
import { expectRefusal } from '../../test/server/api-client';
import { setUpServer } from '../../test/server/set-up';

let client, createClient, seeder, station;
beforeEach(async () => {
  ({ client, createClient, seeder } = await setUpServer());
  station = await client.addStation();
});

test('returns the newest report of each fuel', async () => {
  seeder.addReport(station, { fuelType: 'D50', priceCents: 2145 });
  seeder.addReport(station, { fuelType: 'D50', priceCents: 2100, ageMs: MS_PER_HOUR });
  seeder.addReport(station, { fuelType: 'P95', priceCents: 2300 });
  expect((await client.getStationDetail(station)).prices).toMatchObject([
    { fuelType: 'D50', priceCents: 2145 },
    { fuelType: 'P95', priceCents: 2300 },
  ]);
});

test('returns the last ten D50 reports by default, newest first', async () => {
  const reportIds = Array.from(
    { length: 12 },
    () => seeder.addReport(station, { priceCents: 2145 }).id,
  );
  const { reports } = await client.getStationDetail(station);
  expect(reports.map(({ id }) => id)).toEqual(reportIds.slice(2).reverse());
});

test('returns the reports of the requested fuel', async () => {
  await client.addReport(station, { fuelType: 'D50' });
  const report = await client.addReport(station, { fuelType: 'P93' });
  expect((await client.getBody(`/stations/${station.id}?fuelType=P93`)).reports).toEqual([report]);
});

test('sets mine and confirmedByMe for the requesting device', async () => {
  const confirmer = createClient();
  await confirmer.confirmReport(await client.addReport(station));
  const getPrice = async (viewer) => (await viewer.getStationDetail(station)).prices[0];

  expect(await getPrice(client)).toMatchObject({ mine: true, confirmedByMe: false });
  expect(await getPrice(confirmer)).toMatchObject({ mine: false, confirmedByMe: true });
  expect(await getPrice(createClient({ deviceId: null }))).toMatchObject({
    mine: false,
    confirmedByMe: false,
  });
});

test('refuses an unknown station', async () => {
  expectRefusal(await client.get(`/stations/${randomUUID()}`), 404, 'not_found');
});
