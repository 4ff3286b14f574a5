import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Clock } from '@/domain/clock';
import type { BackupContext } from '@/features/backup/backupContext';
import { createDatabase } from '@/storage/database';

import { createMemoryImageStore } from './memoryImageStore';
import { openNodeDriver } from './nodeDatabase';
import { createNodeRestorePointStore, createNodeTemporaryFiles } from './nodeFileServices';

export interface NodeStorage extends BackupContext {
  rootDirectory: string;
  /** Closes the database and deletes `rootDirectory`. */
  dispose: () => Promise<void>;
}

/** Creates an empty database file, and the file services, in a new temporary directory. */
export function createNodeStorage(clock: Clock, onStatement?: (sql: string) => void): NodeStorage {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'billwren-'));
  const databasePath = join(rootDirectory, 'billwren.db');
  const database = createDatabase(openNodeDriver(databasePath, onStatement));
  const temporaryFiles = createNodeTemporaryFiles(rootDirectory);

  return {
    rootDirectory,
    database,
    clock,
    generateId: () => randomUUID(),
    temporaryFiles,
    imageStore: createMemoryImageStore(),
    restorePointStore: createNodeRestorePointStore(rootDirectory, temporaryFiles),
    databaseFiles: {
      // The app shares the test's connection, and must not close it.
      openAppDatabase: async () => ({ ...database, close: async () => {} }),
      openFile: async (uri) => createDatabase(openNodeDriver(uri, onStatement)),
      getSqlitePath: (uri) => uri,
      copyAppDatabase: async (fileName) => {
        await database.runScript('PRAGMA wal_checkpoint(TRUNCATE)');
        const uri = temporaryFiles.createUri(fileName);
        copyFileSync(databasePath, uri);
        return [uri];
      },
    },
    dispose: async () => {
      await database.close();
      rmSync(rootDirectory, { recursive: true });
    },
  };
}
