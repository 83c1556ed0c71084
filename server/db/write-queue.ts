// Group commit: the writes that arrive in one turn of the event loop share one transaction, and so
// one disk sync and one wait for the write lock.
import { setImmediate } from 'node:timers';

import { type Database, runInTransaction } from './database';

/**
 * Runs `write` in the next batch, and settles after that batch is on disk. `write` must use
 * `runInTransaction`, whose savepoint undoes a failed write without affecting the others.
 */
export type EnqueueWrite = <T>(write: () => T) => Promise<T>;

type PendingWrite = {
  /** Runs the write, and returns the callback that reports its result. */
  execute: () => () => void;
  reject: (error: unknown) => void;
};

function executeWrite(database: Database, { execute, reject }: PendingWrite): () => void {
  try {
    return execute();
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back the whole batch.
    if (!database.inTransaction) throw error;
    return () => reject(error);
  }
}

function commitBatch(database: Database, batch: readonly PendingWrite[]): void {
  try {
    const callbacks = runInTransaction(database, () =>
      batch.map((write) => executeWrite(database, write)),
    );
    for (const reportResult of callbacks) reportResult();
  } catch (error) {
    for (const { reject } of batch) reject(error);
  }
}

export function createWriteQueue(database: Database): EnqueueWrite {
  const pendingWrites: PendingWrite[] = [];
  return (write) =>
    new Promise((resolve, reject) => {
      if (pendingWrites.length === 0) {
        setImmediate(() => commitBatch(database, pendingWrites.splice(0)));
      }
      pendingWrites.push({
        execute: () => {
          const result = write();
          return () => resolve(result);
        },
        reject,
      });
    });
}
