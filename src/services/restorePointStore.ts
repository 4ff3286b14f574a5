import type { PickedFile } from './filePicker';

/** Keeps the backup that a restore makes of the data it replaces, outside the cache. */
export interface RestorePointStore {
  /** Moves the temporary file at `uri` into the store. */
  storeFile: (id: string, uri: string) => Promise<void>;
  /** Resolves with a temporary copy of the stored file. */
  copyFile: (id: string) => Promise<PickedFile>;
  deleteAllExcept: (keptIds: string[]) => Promise<void>;
}
