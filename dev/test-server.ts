import { once } from 'node:events';
import { createServer } from 'node:http';

import { pino } from 'pino';

import { DEFAULT_PRICE_RANGE } from '../domain/money';
import { type AppOptions, createApp } from '../server/app';
import { type Database, openDatabase } from '../server/db/database';
import type { AddressLimits } from '../server/http/address-limits';
import { startListening } from '../server/http/listener';
import { createSettableClock, type SettableClock } from './settable-clock';
import { TEST_TOWNS } from './test-towns';

/** Saturday 9 January 2027 at 12:00 SAST, 84 hours after a price change. */
const DEFAULT_TEST_NOW_MS = Date.parse('2027-01-09T10:00:00Z');

export const RAISED_ADDRESS_LIMITS: AddressLimits = {
  readsPerMinute: 100_000_000,
  writesPerMinute: 100_000_000,
};

export type TestServerOptions = Partial<Omit<AppOptions, 'database' | 'clock'>> & {
  nowMs?: number;
  databasePath?: string;
};

export type TestServer = {
  origin: string;
  clock: SettableClock;
  database: Database;
  /** Drops the open connections and closes the database. */
  close(): Promise<void>;
};

/** Starts the real app on a free loopback port, with an in-memory database and a frozen clock. */
export async function startTestServer({
  nowMs = DEFAULT_TEST_NOW_MS,
  databasePath = ':memory:',
  towns = TEST_TOWNS,
  priceRange = DEFAULT_PRICE_RANGE,
  addressLimits = RAISED_ADDRESS_LIMITS,
  logger = pino({ enabled: false }),
  ...otherOptions
}: TestServerOptions = {}): Promise<TestServer> {
  const clock = createSettableClock(nowMs);
  const database = openDatabase(databasePath);
  const server = createServer(
    createApp({ database, clock, towns, priceRange, addressLimits, logger, ...otherOptions }),
  );
  const { address, port } = await startListening(server, 0, '127.0.0.1');
  return {
    origin: `http://${address}:${port}`,
    clock,
    database,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
      database.close();
    },
  };
}
