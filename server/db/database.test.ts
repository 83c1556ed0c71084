import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expectRefusal } from '../../test/server/api-client';
import { createTempPath, openConnection, setUpServer } from '../../test/server/set-up';
import { openDatabase } from './database';

let databasePath;
beforeEach(() => {
  databasePath = createTempPath('gooivol.sqlite');
});

test('syncs the write-ahead log on every commit', async () => {
  const { database } = await setUpServer({ databasePath });
  const SYNCHRONOUS_FULL = 2;
  expect(database.pragma('journal_mode', { simple: true })).toBe('wal');
  expect(database.pragma('synchronous', { simple: true })).toBe(SYNCHRONOUS_FULL);
});

test('refuses a database from a newer release without modifying it', () => {
  openConnection(databasePath).exec('CREATE TABLE future (id); PRAGMA user_version = 999').close();
  const contentBefore = readFileSync(databasePath);
  expect(() => openDatabase(databasePath)).toThrow('schema version 999 is from a newer release');
  expect(readFileSync(databasePath).equals(contentBefore)).toBe(true);
});

describe('a locked database', () => {
  let client, lockHolder;
  beforeEach(async () => {
    ({ client } = await setUpServer({ databasePath }));
    lockHolder = openConnection(databasePath).exec('BEGIN IMMEDIATE');
  });

  test('refuses writes as busy until the lock is released', async () => {
    const reply = await client.postStation();
    expectRefusal(reply, 503, 'busy');
    expect(reply.headers.get('Retry-After')).toBe('5');

    lockHolder.exec('ROLLBACK');
    expect((await client.postStation()).status).toBe(201);
  });

  test('still answers reads', async () => {
    expect((await client.getAllListings()).listings).toEqual([]);
  });
});

test('a full database refuses writes as busy, and keeps the acknowledged ones', async () => {
  const { client, createClient, database } = await setUpServer({ databasePath });
  const station = await client.addStation();
  database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);

  let acknowledgedCount = 0;
  let reply;
  while ((reply = await createClient().postReport(station)).status === 201) acknowledgedCount++;
  expectRefusal(reply, 503, 'busy');

  database.pragma('max_page_count = 1000');
  await client.addReport(station);
  expect(database.prepare('SELECT id FROM price_reports').all()).toHaveLength(
    acknowledgedCount + 1,
  );
});

// The fixture was written by schema version 1. Never regenerate it: every release must open it.
describe('a database from the first release', () => {
  const AUTHOR_DEVICE_ID = '00000000-0000-4000-8000-00000000000a';
  const STATION = { id: '00000000-0000-4000-8000-000000000001' };
  const CURRENT_REPORT = { id: '00000000-0000-4000-8000-000000000012' };
  const DELETED_REPORT = { id: '00000000-0000-4000-8000-000000000013' };

  let author;
  beforeEach(async () => {
    copyFileSync(path.join(__dirname, '../../test/server/fixtures/schema-1.sqlite'), databasePath);
    const { createClient } = await setUpServer({ databasePath });
    author = createClient({ deviceId: AUTHOR_DEVICE_ID });
  });

  test('lists its stations and prices', async () => {
    const { listings } = await author.getAllListings();
    expect(listings.sort((a, b) => a.station.name.localeCompare(b.station.name))).toMatchObject([
      { station: { name: 'Acacia Motors' }, price: { priceCents: 2145, confirmations: 1 } },
      { station: { name: 'Hoëveld Garage', address: '1 Main Road' }, price: null },
    ]);
  });

  test('lets a device delete its report, which restores the previous price', async () => {
    await author.deleteReport(CURRENT_REPORT);
    expect((await author.getCurrentPrice(STATION)).priceCents).toBe(2190);
  });

  test('remembers a deleted report', async () => {
    expectRefusal(await author.postReport(STATION, DELETED_REPORT), 409, 'id_taken');
  });

  test('accepts a new report', async () => {
    expect((await author.postReport(STATION)).status).toBe(201);
  });
});
