import type { Statement } from 'better-sqlite3';

import type { Database } from './database';
import { memoizeByDatabase } from './memoize';

/** Returns a getter that prepares `sql` once for each database. `Bindings` are bound by name. */
export function defineStatement<Bindings extends object, Row = never>(
  sql: string,
): (database: Database) => Statement<[Bindings], Row> {
  return memoizeByDatabase((database) => database.prepare<[Bindings], Row>(sql));
}
