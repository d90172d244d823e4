import { createFakeSqlite } from '../../test/fakes/createFakeSqlite';
import { createDatabase } from './database';

async function createCounterDatabase() {
  const sqlite = await createFakeSqlite();
  const database = createDatabase(sqlite.openDatabase);
  await database.run('CREATE TABLE counters (value INTEGER)');
  return { sqlite, database };
}

const insertCounter = (executor) => executor.run('INSERT INTO counters VALUES (1)');

it('keeps stored rows when the database is opened again', async () => {
  const { sqlite, database } = await createCounterDatabase();
  await insertCounter(database);

  const reopenedDatabase = createDatabase(sqlite.openDatabase);

  expect(await reopenedDatabase.getAll('SELECT * FROM counters')).toEqual([{ value: 1 }]);
});

it('hides the writes of a transaction that later rolls back from a concurrent query', async () => {
  const { database } = await createCounterDatabase();

  const [, query] = await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await insertCounter(transaction);
      throw new Error('work failed');
    }),
    database.getAll('SELECT * FROM counters'),
  ]);

  expect(query.value).toEqual([]);
});

it('skips afterCommit callbacks on a rollback', async () => {
  const { database } = await createCounterDatabase();
  const callback = jest.fn();

  const work = database.runTransaction(async (transaction) => {
    transaction.afterCommit(callback);
    throw new Error('work failed');
  });

  await expect(work).rejects.toThrow('work failed');
  expect(callback).not.toHaveBeenCalled();
});

it('opens the database again after a failed open', async () => {
  const sqlite = await createFakeSqlite();
  const openDatabase = jest.fn(sqlite.openDatabase).mockRejectedValueOnce(new Error('disk busy'));
  const database = createDatabase(openDatabase);
  await expect(database.getAll('SELECT 1 AS value')).rejects.toThrow('disk busy');

  expect(await database.getAll('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});
