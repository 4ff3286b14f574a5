import type { DatabaseFiles } from '@/services/databaseFiles';
import { APP_DATABASE_NAME, deviceDatabaseFiles } from '@/services/device/deviceDatabaseFiles';
import { openExpoDatabase } from '@/services/device/openExpoDatabase';
import type { Database } from '@/storage/database';

import { browserTemporaryFiles, bytesByUri, writeTemporaryFile } from './browserTemporaryFiles';
import { NEW_FILE_NAME, OPENED_FILE_NAME, readSqliteFile, writeSqliteFile } from './sqliteFiles';

async function openFile(uri: string): Promise<Database> {
  await writeSqliteFile(OPENED_FILE_NAME, await browserTemporaryFiles.readBytes(uri));
  const database = await openExpoDatabase(OPENED_FILE_NAME);
  return {
    ...database,
    close: async () => {
      await database.close();
      bytesByUri.set(uri, await readSqliteFile(OPENED_FILE_NAME));
    },
  };
}

/** Of the temporary files that already exist, `ATTACH` finds only the one last opened. */
export const browserDatabaseFiles: DatabaseFiles = {
  openAppDatabase: deviceDatabaseFiles.openAppDatabase,
  openFile,
  getSqlitePath: (uri) => (bytesByUri.has(uri) ? OPENED_FILE_NAME : NEW_FILE_NAME),
  copyAppDatabase: async (fileName) => [
    writeTemporaryFile(fileName, await readSqliteFile(APP_DATABASE_NAME)),
  ],
};
