import { openNodeDriver } from '@test/services/nodeDatabase';

import { createDatabase } from './database';

async function createNumberDatabase() {
  const database = createDatabase(openNodeDriver(':memory:'));
  await database.runScript('CREATE TABLE numbers (value INTEGER)');
  return database;
}

async function insertAndFail(transaction) {
  await transaction.runStatement('INSERT INTO numbers VALUES (1)');
  throw new Error('Task failed');
}

it('rolls back a transaction whose task rejects', async () => {
  const database = await createNumberDatabase();

  await expect(database.runTransaction(insertAndFail)).rejects.toThrow('Task failed');

  expect(await database.getRows('SELECT * FROM numbers')).toEqual([]);
});

it('keeps a concurrent write out of a transaction that rolls back', async () => {
  const database = await createNumberDatabase();

  await Promise.allSettled([
    database.runTransaction(insertAndFail),
    database.runStatement('INSERT INTO numbers VALUES (2)'),
  ]);

  expect(await database.getRows('SELECT * FROM numbers')).toEqual([{ value: 2 }]);
});

it('runs overlapping transactions one after the other', async () => {
  const database = await createNumberDatabase();
  const insertRowCount = async (transaction) => {
    const rows = await transaction.getRows('SELECT * FROM numbers');
    await transaction.runStatement('INSERT INTO numbers VALUES (:rowCount)', {
      rowCount: rows.length,
    });
  };

  await Promise.all([
    database.runTransaction(insertRowCount),
    database.runTransaction(insertRowCount),
  ]);

  expect(await database.getRows('SELECT * FROM numbers')).toEqual([{ value: 0 }, { value: 1 }]);
});
