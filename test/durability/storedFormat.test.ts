import { readFileSync } from 'node:fs';

import { runOnBackupFile } from '@/features/backup/backupContext';
import { inspectBackup } from '@/features/backup/inspectBackup';
import { restoreBackup } from '@/features/backup/restoreBackup';
import { initializeDatabase } from '@/storage/initializeDatabase';
import { readAllRecords } from '@test/databaseDump';
import { createTestStorage } from '@test/services/testStorage';

// A fixture never changes. Each new schema version adds its own, and must pass with the older ones.
describe.each([1])('a file of schema version %d', (schemaVersion) => {
  const fixturePath = `test/fixtures/schema-${schemaVersion}`;
  const expectedRecords = JSON.parse(readFileSync(`${fixturePath}.json`, 'utf8'));
  let storage;
  let file;

  beforeEach(async () => {
    storage = await createTestStorage();
    file = storage.createUserFile('fixture.billwren', readFileSync(`${fixturePath}.billwren`));
  });

  it('opens whole as the database of the app', async () => {
    const records = await runOnBackupFile(storage, file.uri, async (database) => {
      await initializeDatabase({ ...storage, database }, { regionCode: null, currencyCode: null });
      return readAllRecords(database);
    });

    expect(records).toMatchObject(expectedRecords);
  });

  it('restores whole as a backup, with its images', async () => {
    expect(await inspectBackup(storage, file)).toHaveProperty('counts');

    await restoreBackup(storage, file.uri);

    expect(await readAllRecords(storage.database)).toMatchObject(expectedRecords);
    expect((await storage.imageStore.listPaths()).sort()).toEqual([
      'images/logo.png',
      'images/old-logo.png',
      'images/signature.png',
    ]);
  });
});
