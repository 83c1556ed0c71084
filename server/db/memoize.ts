import type { Database } from 'better-sqlite3';

/** Returns a getter that calls `createValue` once for each database. */
export function memoizeByDatabase<T extends object>(
  createValue: (database: Database) => T,
): (database: Database) => T {
  const values = new WeakMap<Database, T>();
  return (database) => {
    let value = values.get(database);
    if (!value) {
      value = createValue(database);
      values.set(database, value);
    }
    return value;
  };
}
