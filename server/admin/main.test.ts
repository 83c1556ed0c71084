import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { NODE_PATH } from '../../dev/server-process';
import { MS_PER_HOUR } from '../../domain/time';
import { buildBundle, createTempPath, setUpServer, writeTempFile } from '../../test/server/set-up';

let bundleFile, client, createClient, database, databasePath, seeder, station;
beforeAll(async () => {
  bundleFile = await buildBundle(path.join(__dirname, 'main.ts'));
});
beforeEach(async () => {
  databasePath = createTempPath('gooivol.sqlite');
  ({ client, createClient, database, seeder } = await setUpServer({ databasePath }));
  station = await client.addStation();
});

function runAdmin(...commandArguments) {
  const options = { env: { NODE_PATH, DATABASE_PATH: databasePath } };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [bundleFile, ...commandArguments],
      options,
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? error.code : 0, lines: stdout.trimEnd().split('\n'), stderr }),
    );
  });
}

/** Posts reports until `command` ends, and fails unless the server accepts every one. */
async function addReportsDuring(command) {
  let isRunning = true;
  const result = command.finally(() => (isRunning = false));
  while (isRunning) await createClient().addReport(station);
  return result;
}

describe('import', () => {
  test('runs while the server accepts writes', async () => {
    const rows = Array.from({ length: 500 }, (_, index) => `Engen,-27,${24 + index / 100}`);
    const file = writeTempFile('stations.csv', ['name,lat,lng', ...rows, 'Engen,0,0'].join('\n'));
    const { exitCode, lines } = await addReportsDuring(runAdmin('import', file));

    expect(exitCode).toBe(0);
    expect(lines.at(-1)).toBe(
      'Imported 500, skipped 1 (0 duplicate, 1 outside South Africa, 0 invalid)',
    );
    expect((await client.getAllListings()).listings).toHaveLength(501);
  });

  test('creates a missing database', async () => {
    databasePath = createTempPath('new.sqlite');
    await runAdmin('import', writeTempFile('stations.csv', 'lat,lng\n-26.2,28.05'));
    const newServer = await setUpServer({ databasePath });
    expect((await newServer.client.getAllListings()).listings).toHaveLength(1);
  });
});

describe('backup', () => {
  test('writes a copy, during writes, that a server can be restored from', async () => {
    const report = await client.addReport(station);
    const backupFile = createTempPath('backup.sqlite');
    expect((await addReportsDuring(runAdmin('backup', backupFile))).exitCode).toBe(0);

    const restored = await setUpServer({ databasePath: backupFile });
    const restoredClient = restored.createClient({ deviceId: client.deviceId });
    expect(restored.database.pragma('integrity_check', { simple: true })).toBe('ok');
    expect((await restoredClient.getBody('/me/reports')).reports).toEqual([{ ...report, station }]);
    expect((await restoredClient.postReport(station, { fuelType: 'P95' })).status).toBe(201);
  });

  test('does not overwrite a file', async () => {
    const file = writeTempFile('backup.sqlite', 'earlier backup');
    expect(await runAdmin('backup', file)).toMatchObject({
      exitCode: 1,
      stderr: `error: ${file} already exists\n`,
    });
    expect(readFileSync(file, 'utf8')).toBe('earlier backup');
  });

  test('refuses a missing database without creating it', async () => {
    databasePath = createTempPath('mistyped.sqlite');
    const { stderr } = await runAdmin('backup', createTempPath('backup.sqlite'));
    expect(stderr).toBe(`error: DATABASE_PATH: ${databasePath} does not exist\n`);
    expect(existsSync(databasePath)).toBe(false);
  });
});

test('list-stations prints the newest stations', async () => {
  const { id } = await client.addStation({ name: 'Kloof Corner', lat: -33.93, lng: 18.41 });
  expect((await runAdmin('list-stations', '--limit', '1')).lines).toEqual([
    'id\tadded\tname\tbrand\ttown\tlat\tlng',
    `${id}\t2027-01-09T10:00:00.000Z\tKloof Corner\t\tCape Town\t-33.93\t18.41`,
  ]);
});

test("list-reports prints a station's reports", async () => {
  const { id } = await client.addReport(station);
  seeder.addPricedStation({ name: 'Engen', distanceKm: 1, priceCents: 2200 });
  expect((await runAdmin('list-reports', station.id)).lines).toEqual([
    'id\treported\tfuel\tprice\tstation_id\tstation',
    `${id}\t2027-01-09T10:00:00.000Z\tD50\tR21.45\t${station.id}\tAcacia Motors`,
  ]);
});

test('remove-station removes the station with its reports and confirmations', async () => {
  seeder.addReport(station, { priceCents: 2145, confirmations: 1 });
  await runAdmin('remove-station', station.id);
  for (const table of ['stations', 'price_reports', 'confirmations', 'current_prices']) {
    expect(database.prepare(`SELECT * FROM ${table}`).all()).toHaveLength(0);
  }
});

test('remove-report restores the previous price', async () => {
  seeder.addReport(station, { priceCents: 2190, ageMs: MS_PER_HOUR });
  await runAdmin('remove-report', (await client.addReport(station)).id);
  expect((await client.getCurrentPrice(station)).priceCents).toBe(2190);
});

test.each([
  ['no station has the id', ['remove-station', randomUUID()]],
  ['no report has the id', ['remove-report', randomUUID()]],
  ['id: ', ['remove-report', '17']],
  ['--limit: ', ['list-stations', '--limit', '0']],
  ['no such file', ['import', 'missing.csv']],
  ['unknown command', ['restore']],
])('exits with code 1 and the message %j', async (expectedMessage, commandArguments) => {
  expect(await runAdmin(...commandArguments)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

test('--help lists every command', async () => {
  const { lines } = await runAdmin('--help');
  expect(lines.join(' ')).toMatch(
    /import.*backup.*list-stations.*list-reports.*remove-station.*remove-report/,
  );
});
