import type { Services } from '@/services/services';
import type { Database } from '@/storage/database';
import type { StorageContext } from '@/storage/storageContext';

export type BackupContext = StorageContext &
  Pick<Services, 'databaseFiles' | 'temporaryFiles' | 'imageStore' | 'restorePointStore'>;

/** Opens the backup file at `uri` for the duration of `task`. */
export async function runOnBackupFile<Result>(
  { databaseFiles }: BackupContext,
  uri: string,
  task: (backup: Database) => Promise<Result>,
): Promise<Result> {
  const backup = await databaseFiles.openFile(uri);
  return task(backup).finally(backup.close);
}
