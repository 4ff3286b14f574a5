import { toCalendarDate } from '@/domain/calendarDate';
import type { Clock } from '@/domain/clock';
import {
  copyDatabase,
  deleteInstallationRows,
  insertBackupImage,
} from '@/storage/repositories/backupRepository';
import { listReferencedImagePaths } from '@/storage/repositories/profileRepository';

import { runOnBackupFile, type BackupContext } from './backupContext';

export const BACKUP_MIME_TYPE = 'application/octet-stream';

export function createBackupFileName(clock: Clock): string {
  return `Billwren-backup-${toCalendarDate(clock.getCurrentTime())}.billwren`;
}

/** Writes a copy of the database, with the images inside, and resolves with its temporary URI. */
export async function createBackup(context: BackupContext): Promise<string> {
  const { database, databaseFiles, temporaryFiles, imageStore, clock } = context;
  const uri = temporaryFiles.createUri(createBackupFileName(clock));
  await copyDatabase(database, databaseFiles.getSqlitePath(uri));

  await runOnBackupFile(context, uri, async (backup) => {
    await deleteInstallationRows(backup);
    // An image file that has gone missing must not make every later backup fail.
    const storedPaths = new Set(await imageStore.listPaths());
    for (const path of await listReferencedImagePaths(backup)) {
      if (storedPaths.has(path))
        await insertBackupImage(backup, path, await imageStore.readBytes(path));
    }
  });
  return uri;
}
