import type { PriceRange } from '../domain/money';
import type { Clock } from '../domain/time';
import type { Database } from './db/database';
import type { TownRecord } from './towns/towns';

/** The dependencies of the server's reads and writes, supplied by an entry point. */
export type ServerContext = {
  database: Database;
  clock: Clock;
  towns: readonly TownRecord[];
  priceRange: PriceRange;
};

export type StorageContext = Pick<ServerContext, 'database' | 'clock'>;
