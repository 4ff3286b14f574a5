import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { CalendarDate } from '@/domain/calendarDate';
import type { PickedFile } from '@/services/filePicker';
import { initializeDatabase } from '@/storage/initializeDatabase';

import { toPickedFile } from './nodeFileServices';
import { createNodeStorage, type NodeStorage } from './nodeStorage';

const DEFAULT_TODAY = '2027-03-01';

export interface TestStorage extends NodeStorage {
  /** `time` is local unless it names a zone. The clock stands still between calls. */
  setCurrentTime: (time: string) => void;
  /** Runs before every SQL statement. An implementation that throws fails the statement. */
  onStatement: jest.Mock<void, [sql: string]>;
  /** Writes a file outside the app's storage, as the user would pick it. */
  createUserFile: (fileName: string, content: string | Uint8Array) => PickedFile;
}

export interface TestStorageOptions {
  today?: CalendarDate;
  /** When false, the database file is empty, as it is before the first launch. */
  isInitialized?: boolean;
}

const openStorages: NodeStorage[] = [];

afterAll(() => Promise.all(openStorages.map((storage) => storage.dispose())));

export async function createTestStorage({
  today = DEFAULT_TODAY,
  isInitialized = true,
}: TestStorageOptions = {}): Promise<TestStorage> {
  let currentTimeMs = new Date(`${today}T12:00:00`).getTime();
  const onStatement = jest.fn<void, [sql: string]>();
  const storage = createNodeStorage({ getCurrentTime: () => new Date(currentTimeMs) }, onStatement);
  openStorages.push(storage);
  if (isInitialized) await initializeDatabase(storage, { regionCode: 'US', currencyCode: 'USD' });

  return {
    ...storage,
    onStatement,
    setCurrentTime: (time) => {
      currentTimeMs = new Date(time).getTime();
    },
    createUserFile: (fileName, content) => {
      const path = join(storage.rootDirectory, fileName);
      writeFileSync(path, content);
      return toPickedFile(path);
    },
  };
}
