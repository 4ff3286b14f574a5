import { createInitialProfile, type DeviceRegion } from '@/domain/business';

import { migrateDatabase } from './migrations/migrateDatabase';
import { insertRows } from './rows';
import type { StorageContext } from './storageContext';

/** Configures the connection, migrates the schema and, on first launch, adds the single rows. */
export async function initializeDatabase(
  { database, generateId }: StorageContext,
  region: DeviceRegion,
): Promise<void> {
  await database.runScript(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA cache_size = -16000;
    PRAGMA temp_store = MEMORY;
  `);
  await migrateDatabase(database);

  // A later launch writes nothing, so the app also opens when the disk is full.
  const profileRows = await database.getRows('SELECT id FROM business_profile');
  if (profileRows.length > 0) return;
  await database.runTransaction(async (transaction) => {
    await insertRows(transaction, 'business_profile', [createInitialProfile(generateId(), region)]);
    await insertRows(transaction, 'entitlement', [{ installId: generateId() }]);
  });
}
