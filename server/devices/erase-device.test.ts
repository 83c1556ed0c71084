import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MS_PER_DAY, MS_PER_HOUR } from '../../domain/time';
import { expectRefusal } from '../../test/server/api-client';
import { createTempPath, openConnection, setUpServer } from '../../test/server/set-up';
import { runInTransaction } from '../db/database';

let client, createClient, database, databasePath, seeder, station;
beforeEach(async () => {
  databasePath = createTempPath('gooivol.sqlite');
  ({ client, createClient, database, seeder } = await setUpServer({ databasePath }));
  station = await client.addStation();
});

/** Returns the `values` that occur in the database file, its log or its shared-memory file. */
function findInDatabaseFiles(values) {
  const directory = path.dirname(databasePath);
  const content = Buffer.concat(
    readdirSync(directory).map((name) => readFileSync(path.join(directory, name))),
  );
  return values.filter((value) => content.includes(value));
}

function computeHash(deviceId) {
  return createHash('sha256').update(deviceId).digest();
}

test("removes the device's reports for every device", async () => {
  const earlierReport = seeder.addReport(station, { priceCents: 2100, ageMs: MS_PER_HOUR });
  await client.addReport(station);
  await client.addReport(station, { fuelType: 'P95' });
  await client.deleteAllData();

  expect((await client.getBody('/me/reports')).reports).toEqual([]);
  expect((await createClient().getStationDetail(station)).prices).toMatchObject([
    { id: earlierReport.id },
  ]);
});

test('restores the count and age of a price that the device confirmed', async () => {
  const report = seeder.addReport(station, {
    priceCents: 2100,
    ageMs: MS_PER_DAY,
    confirmations: 1,
  });
  const priceBefore = await client.getCurrentPrice(station);
  await client.confirmReport(report);
  await client.deleteAllData();
  expect(await client.getCurrentPrice(station)).toEqual(priceBefore);
});

test("keeps the device's stations, with no link to it", async () => {
  await client.deleteAllData();
  expect(database.prepare('SELECT id, device_key FROM stations').all()).toEqual([
    { id: station.id, device_key: null },
  ]);
});

test('succeeds for a device with no data', async () => {
  expect((await createClient().delete('/me')).status).toBe(204);
});

test('never writes the device ID to disk', async () => {
  await client.addReport(station);
  const idBytes = Buffer.from(client.deviceId.replaceAll('-', ''), 'hex');
  expect(findInDatabaseFiles([client.deviceId, idBytes])).toEqual([]);
});

test('leaves nothing of the device in the database files', async () => {
  const confirmationId = randomUUID();
  await client.confirmReport(seeder.addReport(station, { priceCents: 2100 }), confirmationId);
  const deletedReport = await client.addReport(station);
  await client.deleteReport(deletedReport);
  const report = await client.addReport(station);
  const identifiers = [computeHash(client.deviceId), confirmationId, deletedReport.id, report.id];
  expect(findInDatabaseFiles(identifiers)).toEqual(identifiers);

  await client.deleteAllData();
  expect(findInDatabaseFiles(identifiers)).toEqual([]);
});

test('leaves no hash in the files of a database that spans many pages', async () => {
  const deviceIds = Array.from({ length: 2000 }, () => randomUUID());
  runInTransaction(database, () => {
    for (const deviceId of deviceIds) seeder.addReport(station, { priceCents: 2145, deviceId });
  });
  const erasedIds = deviceIds.filter((_, index) => index % 20 === 0);
  for (const deviceId of erasedIds) await createClient({ deviceId }).deleteAllData();
  expect(findInDatabaseFiles(erasedIds.map(computeHash))).toEqual([]);
});

test('is busy while a reader keeps the log, and completes on a retry', async () => {
  const reader = openConnection(databasePath);
  reader.exec('BEGIN; SELECT * FROM stations');
  expectRefusal(await client.delete('/me'), 503, 'busy');

  reader.exec('COMMIT');
  await client.deleteAllData();
  expect(findInDatabaseFiles([computeHash(client.deviceId)])).toEqual([]);
});
