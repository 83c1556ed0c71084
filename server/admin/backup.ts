import { existsSync, renameSync, rmSync } from 'node:fs';

import type { Database } from '../db/database';

/** Writes a consistent, compacted snapshot to `backupFile`, without blocking the server's writes. */
export function backUpDatabase(database: Database, backupFile: string): void {
  if (existsSync(backupFile)) throw new Error(`${backupFile} already exists`);

  // An interrupted backup must not leave a partial file under the final name.
  const partialFile = `${backupFile}.${process.pid}.partial`;
  try {
    // VACUUM INTO syncs its output according to this setting.
    database.pragma('synchronous = FULL');
    database.prepare('VACUUM INTO ?').run(partialFile);
    renameSync(partialFile, backupFile);
  } finally {
    rmSync(partialFile, { force: true });
  }
}
