import type { Database } from '@/storage/database';

export interface DatabaseFiles {
  /** Opens a connection to the app's own database, without migrating it. */
  openAppDatabase: () => Promise<Database>;
  /** Opens a connection to a temporary or picked file. The caller closes it. */
  openFile: (uri: string) => Promise<Database>;
  /** Returns the name under which `ATTACH` and `VACUUM INTO` find the file at `uri`. */
  getSqlitePath: (uri: string) => string;
  /**
   * Copies the app's database byte for byte to a temporary file named `fileName`, and
   * resolves with its URI. A write-ahead log that still has content follows as `<fileName>-wal`.
   */
  copyAppDatabase: (fileName: string) => Promise<string[]>;
}
