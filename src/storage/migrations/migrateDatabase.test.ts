import { openNodeDriver } from '@test/services/nodeDatabase';

import { createDatabase } from '../database';
import { getSchemaVersion, migrateDatabase, NewerSchemaError } from './migrateDatabase';

const CREATE_TABLE = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN author TEXT';

async function createVersion1Database() {
  const database = createDatabase(openNodeDriver(':memory:'));
  await migrateDatabase(database, [CREATE_TABLE]);
  return database;
}

it('applies only the pending migrations', async () => {
  const database = await createVersion1Database();

  await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

  expect(await database.getRows('SELECT * FROM notes')).toEqual([{ text: 'kept', author: null }]);
  expect(await getSchemaVersion(database)).toBe(2);
});

it('undoes all of a migration that fails halfway', async () => {
  const database = await createVersion1Database();

  await expect(
    migrateDatabase(database, [CREATE_TABLE, `${ADD_COLUMN}; DELETE FROM notes; INVALID`]),
  ).rejects.toThrow('syntax error');

  expect(await database.getRows('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
  expect(await getSchemaVersion(database)).toBe(1);
});

it('rejects a database from a newer version', async () => {
  const database = await createVersion1Database();

  await expect(migrateDatabase(database, [])).rejects.toThrow(NewerSchemaError);
});
