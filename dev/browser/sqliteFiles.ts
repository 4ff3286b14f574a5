import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

// In a browser, SQLite has a private file system that holds six files. Every temporary database
// therefore passes through one of these two names.
export const NEW_FILE_NAME = 'new.db';
export const OPENED_FILE_NAME = 'opened.db';

export async function readSqliteFile(fileName: string): Promise<Uint8Array> {
  const connection = await openDatabaseAsync(fileName, { useNewConnection: true });
  return connection.serializeAsync().finally(() => connection.closeAsync());
}

/** Rejects when `bytes` is not a SQLite database. */
export async function writeSqliteFile(fileName: string, bytes: Uint8Array): Promise<void> {
  await deleteDatabaseAsync(fileName);
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  const destDatabase = await openDatabaseAsync(fileName, { useNewConnection: true });
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
  } finally {
    await sourceDatabase.closeAsync();
    await destDatabase.closeAsync();
  }
}
