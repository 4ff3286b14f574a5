import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { Database } from '@/storage/database';

import type { DatabaseFiles } from '../databaseFiles';
import { createTemporaryUri } from './deviceTemporaryFiles';
import { openExpoDatabase } from './openExpoDatabase';

export const APP_DATABASE_NAME = 'billwren.db';
const FILE_SCHEME = 'file://';

function openFile(uri: string): Promise<Database> {
  // expo-sqlite joins the two parts and parses the result as a URI, so both stay percent-encoded.
  const separatorIndex = uri.lastIndexOf('/');
  return openExpoDatabase(uri.slice(separatorIndex + 1), uri.slice(0, separatorIndex));
}

async function copyAppDatabase(fileName: string): Promise<string[]> {
  const databaseFile = new File(`${FILE_SCHEME}${defaultDatabaseDirectory}`, APP_DATABASE_NAME);
  const databaseCopy = new File(createTemporaryUri(fileName));
  await databaseFile.copy(databaseCopy);

  const logFile = new File(`${databaseFile.uri}-wal`);
  if (!logFile.exists || logFile.size === 0) return [databaseCopy.uri];

  const logCopy = new File(`${databaseCopy.uri}-wal`);
  await logFile.copy(logCopy);
  return [databaseCopy.uri, logCopy.uri];
}

export const deviceDatabaseFiles: DatabaseFiles = {
  openAppDatabase: () => openExpoDatabase(APP_DATABASE_NAME),
  openFile,
  getSqlitePath: (uri) => decodeURIComponent(uri.slice(FILE_SCHEME.length)),
  copyAppDatabase,
};
