import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { createSeeder } from '../../dev/seeder';
import { startServerProcess } from '../../dev/server-process';
import { startTestServer } from '../../dev/test-server';
import { TEST_TOWNS } from '../../dev/test-towns';
import { buildServer } from '../../scripts/build-server';
import { createApiClient } from './api-client';

const suiteDirectory = mkdtempSync(path.join(tmpdir(), 'gooivol-test-'));
const cleanups = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});
afterAll(() => rmSync(suiteDirectory, { recursive: true }));

/** Runs `cleanUp` after the current test. */
function registerCleanup(cleanUp) {
  cleanups.push(cleanUp);
}

/** Returns a path in a new, empty directory. */
export function createTempPath(fileName) {
  return path.join(mkdtempSync(suiteDirectory + path.sep), fileName);
}

export function writeTempFile(fileName, content) {
  const file = createTempPath(fileName);
  writeFileSync(file, content);
  return file;
}

/** Opens a plain SQLite connection for the current test, as another process would. */
export function openConnection(databasePath) {
  const connection = new Sqlite(databasePath);
  registerCleanup(() => connection.close());
  return connection;
}

/** Starts the in-process server for the current test, with a client and a seeder. */
export async function setUpServer(options) {
  const server = await startTestServer(options);
  registerCleanup(server.close);
  const createClient = (clientOptions) => createApiClient(server.origin, clientOptions);
  const seeder = createSeeder({ ...server, towns: TEST_TOWNS });
  return { ...server, seeder, createClient, client: createClient() };
}

/** Bundles `entryFile`, by default the server's, as `npm run build` does. */
export async function buildBundle(entryFile) {
  const bundleFile = createTempPath('main.js');
  await buildServer(bundleFile, entryFile);
  return bundleFile;
}

/** Starts the built server for the current test, by default as if behind one proxy. */
export async function setUpServerProcess(bundleFile, variables) {
  const server = await startServerProcess(bundleFile, {
    DATABASE_PATH: createTempPath('gooivol.sqlite'),
    TRUST_PROXY: '1',
    ...variables,
  });
  registerCleanup(() => server.stop('SIGKILL'));
  const origin = `http://127.0.0.1:${server.port}`;
  const createClient = (headers) =>
    createApiClient(origin, { headers: { 'X-Forwarded-Proto': 'https', ...headers } });
  return { ...server, origin, createClient };
}
