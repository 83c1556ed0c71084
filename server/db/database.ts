import Sqlite from 'better-sqlite3';

import { computeDistanceKm } from '../../domain/geo';
import { memoizeByDatabase } from './memoize';
import { MIGRATIONS } from './migrations';

export type Database = Sqlite.Database;

/** Waiting for a lock blocks the event loop, so the default is short. */
const DEFAULT_BUSY_TIMEOUT_MS = 250;
/** Holds the stations and one fuel's current prices. The operating system caches the rest. */
const PAGE_CACHE_KIB = 8000;

function listPendingMigrations(database: Database): readonly string[] {
  const schemaVersion = database.pragma('user_version', { simple: true }) as number;
  if (schemaVersion > MIGRATIONS.length) {
    throw new Error(
      `schema version ${schemaVersion} is from a newer release; ` +
        `this release supports up to version ${MIGRATIONS.length}`,
    );
  }
  return MIGRATIONS.slice(schemaVersion);
}

function runMigrations(database: Database): void {
  runInTransaction(database, () => {
    // Listed under the write lock, since another process may have migrated first.
    for (const migration of listPendingMigrations(database)) database.exec(migration);
    database.pragma(`user_version = ${MIGRATIONS.length}`);
  });
}

function defineSqlFunctions(database: Database): void {
  database.function(
    'distance_km',
    { deterministic: true },
    (fromLat: number, fromLng: number, toLat: number, toLng: number) =>
      computeDistanceKm({ lat: fromLat, lng: fromLng }, { lat: toLat, lng: toLng }),
  );
}

/** Opens or creates the database at `path`, which may be ":memory:", and migrates it. */
export function openDatabase(path: string, busyTimeoutMs = DEFAULT_BUSY_TIMEOUT_MS): Database {
  const database = new Sqlite(path, { timeout: busyTimeoutMs });
  try {
    // Precedes every write, so that a database from a newer release stays unmodified.
    const isOutdated = listPendingMigrations(database).length > 0;
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    database.pragma('secure_delete = ON');
    // Keeps savepoint journals and sorts, which hold copies of rows, out of temporary files.
    database.pragma('temp_store = MEMORY');
    database.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
    defineSqlFunctions(database);
    if (isOutdated) runMigrations(database);
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}

const getTransaction = memoizeByDatabase((database) =>
  database.transaction((operation: () => unknown) => operation()),
);

/**
 * Takes the write lock first, so that what `operation` reads holds until it commits.
 * Inside another transaction, it uses a savepoint.
 */
export function runInTransaction<T>(database: Database, operation: () => T): T {
  return getTransaction(database).immediate(operation) as T;
}
