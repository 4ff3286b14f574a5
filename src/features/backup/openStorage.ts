import { deleteUnusedImages } from '@/features/business/deleteUnusedImages';
import type { Services } from '@/services/services';
import type { SqlExecutor } from '@/storage/database';
import { initializeDatabase } from '@/storage/initializeDatabase';
import { listRestorePoints } from '@/storage/repositories/backupRepository';
import type { StorageContext } from '@/storage/storageContext';

async function deleteUnusedFiles(services: Services, database: SqlExecutor): Promise<void> {
  await deleteUnusedImages(database, services.imageStore);
  const restorePoints = await listRestorePoints(database);
  await services.restorePointStore.deleteAllExcept(restorePoints.map(({ id }) => id));
}

/** Opens and migrates the database. On failure it is closed, and never deleted or recreated. */
export async function openStorage(services: Services): Promise<StorageContext> {
  // A failed clean-up costs only disk space, so it must not stop the launch.
  await services.temporaryFiles.deleteAll().catch(console.warn);

  const database = await services.databaseFiles.openAppDatabase();
  const storage = { database, clock: services.clock, generateId: services.generateId };
  try {
    await initializeDatabase(storage, services.locale);
  } catch (error) {
    await database.close();
    throw error;
  }

  await deleteUnusedFiles(services, database).catch(console.warn);
  return storage;
}
