import { createTempPath, openConnection } from '../../test/server/set-up';
import { runInTransaction } from './database';
import { createWriteQueue } from './write-queue';

let database, enqueueWrite;
beforeEach(() => {
  database = openConnection(createTempPath('queue.sqlite'));
  database.exec('CREATE TABLE items (value INTEGER UNIQUE ON CONFLICT ROLLBACK)');
  enqueueWrite = createWriteQueue(database);
});

function enqueueSql(sql) {
  return enqueueWrite(() => runInTransaction(database, () => database.exec(sql)));
}

async function runBatch(statements) {
  const results = await Promise.allSettled(statements.map(enqueueSql));
  return results.map(({ status }) => status);
}

function readCommittedValues() {
  return openConnection(database.name).prepare('SELECT value FROM items').pluck().all();
}

test('resolves the first write only after the whole batch has committed', async () => {
  const firstWrite = enqueueSql('INSERT INTO items VALUES (1)');
  enqueueSql('INSERT INTO items VALUES (2)');
  await firstWrite;
  expect(readCommittedValues()).toEqual([1, 2]);
});

test('undoes a failed write and commits the others', async () => {
  const statuses = await runBatch([
    'INSERT INTO items VALUES (1)',
    'INSERT INTO items VALUES (2); SELECT missing_column',
    'INSERT INTO items VALUES (3)',
  ]);
  expect(statuses).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(readCommittedValues()).toEqual([1, 3]);
});

test('rejects every write when SQLite rolls the transaction back', async () => {
  const statuses = await runBatch([1, 1, 2].map((value) => `INSERT INTO items VALUES (${value})`));
  expect(statuses).toEqual(['rejected', 'rejected', 'rejected']);
  expect(readCommittedValues()).toEqual([]);
});
