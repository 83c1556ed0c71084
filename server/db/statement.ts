import type { Statement } from 'better-sqlite3';

import type { Database } from './database';

/** Returns a getter that prepares `sql` once for each database. `Parameters` are bound by name. */
export function defineStatement<Parameters extends object, Row = never>(
  sql: string,
): (database: Database) => Statement<[Parameters], Row> {
  const statements = new WeakMap<Database, Statement<[Parameters], Row>>();
  return (database) => {
    let statement = statements.get(database);
    if (!statement) {
      statement = database.prepare<[Parameters], Row>(sql);
      statements.set(database, statement);
    }
    return statement;
  };
}
