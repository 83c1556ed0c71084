import { randomUUID } from 'node:crypto';

import { MS_PER_DAY, MS_PER_HOUR } from '../../domain/time';
import { expectRefusal } from '../../test/server/api-client';
import { setUpServer } from '../../test/server/set-up';

let client, clock, createClient, database, seeder, station;
beforeEach(async () => {
  ({ client, clock, createClient, database, seeder } = await setUpServer());
  station = await client.addStation();
});

test('restores the previous price with its own age and confirmations', async () => {
  seeder.addReport(station, { priceCents: 2100, ageMs: 30 * MS_PER_HOUR, confirmations: 2 });
  const previousPrice = await client.getCurrentPrice(station);
  await client.deleteReport(await client.addReport(station));
  expect(await client.getCurrentPrice(station)).toEqual(previousPrice);
});

test('leaves the station unpriced after its only report', async () => {
  await client.deleteReport(await client.addReport(station));
  expect(await client.getCurrentPrice(station)).toBeNull();
});

test("deletes the report's confirmations", async () => {
  const report = await createClient().confirmReport(await client.addReport(station));
  await client.deleteReport(report);
  expect(database.prepare('SELECT * FROM confirmations').all()).toHaveLength(0);
});

test("refuses to delete another device's report", async () => {
  const report = await createClient().addReport(station);
  expectRefusal(await client.delete(`/reports/${report.id}`), 403, 'not_yours');
  expect((await client.getCurrentPrice(station)).reportId).toBe(report.id);
});

describe('a POST that arrives after its DELETE', () => {
  test('is refused when the report was stored', async () => {
    const { id } = await client.addReport(station);
    await client.deleteReport({ id });
    expectRefusal(await client.postReport(station, { id }), 409, 'id_taken');
  });

  test('is refused when the report was never stored', async () => {
    const id = randomUUID();
    await client.deleteReport({ id });
    expectRefusal(await client.postReport(station, { id }), 409, 'id_taken');
  });

  test('is accepted when the DELETE came from another device', async () => {
    const id = randomUUID();
    await createClient().deleteReport({ id });
    expect((await client.postReport(station, { id })).status).toBe(201);
  });
});

test('purges tombstones after a day', async () => {
  const [expiredId, recentId] = [randomUUID(), randomUUID()];
  await client.deleteReport({ id: expiredId });
  clock.advanceMs(MS_PER_DAY);
  await createClient().deleteReport({ id: recentId });
  expect(database.prepare('SELECT report_id FROM report_tombstones').pluck().all()).toEqual([
    recentId,
  ]);
});
