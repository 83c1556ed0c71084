// `npm run dev`: the real API on a SQLite file in dev/, and Expo with dev/ as its root.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { parseArgs } from 'node:util';

import cors from 'cors';
import express from 'express';
import { pino } from 'pino';

import { API_BASE_PATH } from '../domain/contract';
import { DEFAULT_PRICE_RANGE } from '../domain/money';
import { createApp } from '../server/app';
import type { ServerContext } from '../server/context';
import { openDatabase, type Database } from '../server/db/database';
import { startListening } from '../server/http/listener';
import { systemClock } from '../server/system-clock';
import towns from '../server/towns/data/towns.json';
import { seedSampleData } from './sample-data';
import { RAISED_ADDRESS_LIMITS } from './test-server';

/** Uses a file of its own, so that `--empty` leaves the sample database as it is. */
function openEmptyDatabase(): Database {
  const databasePath = path.join(__dirname, 'empty.sqlite');
  for (const suffix of ['', '-wal', '-shm']) rmSync(databasePath + suffix, { force: true });
  return openDatabase(databasePath);
}

/** Listens on a free port of every interface, as Expo does, so that a phone can connect. */
async function startApi(context: ServerContext): Promise<number> {
  const api = createApp({ ...context, logger: pino(), addressLimits: RAISED_ADDRESS_LIMITS });
  // In development, the page comes from Expo's origin.
  const { port } = await startListening(createServer(express().use(cors(), api)), 0);
  return port;
}

async function runExpo(appPort: string, apiPort: number): Promise<number> {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--dev-client', '--port', appPort],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Metro cannot serve a lazy bundle, such as the map's, from outside its root.
        EXPO_NO_METRO_LAZY: '1',
        EXPO_PUBLIC_DEV_API_PORT: String(apiPort),
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  return expo.exitCode ?? 0;
}

async function runDevelopment(): Promise<void> {
  const { values: options } = parseArgs({
    options: { empty: { type: 'boolean' }, port: { type: 'string', default: '8081' } },
  });
  const database = options.empty
    ? openEmptyDatabase()
    : openDatabase(path.join(__dirname, 'sample.sqlite'));
  const context = { database, clock: systemClock, towns, priceRange: DEFAULT_PRICE_RANGE };
  if (!options.empty) seedSampleData(context);

  const apiPort = await startApi(context);
  console.log(`Open Gooivol at http://localhost:${options.port}`);
  console.log(`Its API is on port ${apiPort}, under ${API_BASE_PATH}\n`);
  const exitCode = await runExpo(options.port, apiPort);
  database.close();
  process.exit(exitCode);
}

void runDevelopment();
