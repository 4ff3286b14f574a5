import { getTimestamp } from '@/domain/clock';
import type { SqlExecutor } from '@/storage/database';
import { getBackupImage, replaceRecords } from '@/storage/repositories/backupRepository';
import { listReferencedImagePaths } from '@/storage/repositories/profileRepository';

import { runOnBackupFile, type BackupContext } from './backupContext';
import { createBackup } from './createBackup';

export type RestoreStep = 'keepingCurrentData' | 'writingImages' | 'writingRecords';

/** Adds the backup's images. A file that the current records use is never written to. */
async function writeImages(
  { database, imageStore }: BackupContext,
  backup: SqlExecutor,
): Promise<void> {
  const storedPaths = new Set(await imageStore.listPaths());
  const pathsInUse = new Set(await listReferencedImagePaths(database));
  for (const path of await listReferencedImagePaths(backup)) {
    if (storedPaths.has(path) && pathsInUse.has(path)) continue;
    const bytes = await getBackupImage(backup, path);
    if (bytes) await imageStore.writeBytes(path, bytes);
  }
}

/**
 * Replaces all records with those of the backup at `uri`, which `inspectBackup` has accepted.
 * Only the last step changes what the app shows, and it is one transaction. Files that the earlier
 * steps leave behind after a failure are deleted at the next launch.
 */
export async function restoreBackup(
  context: BackupContext,
  uri: string,
  onStep?: (step: RestoreStep) => void,
): Promise<void> {
  const restorePoint = { id: context.generateId(), createdAt: getTimestamp(context.clock) };

  onStep?.('keepingCurrentData');
  await context.restorePointStore.storeFile(restorePoint.id, await createBackup(context));

  onStep?.('writingImages');
  await runOnBackupFile(context, uri, (backup) => writeImages(context, backup));

  onStep?.('writingRecords');
  await replaceRecords(context.database, context.databaseFiles.getSqlitePath(uri), restorePoint);
}
