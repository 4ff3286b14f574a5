/** Files in the app's cache. A recipient may read one after the share sheet has closed. */
export interface TemporaryFiles {
  /** Returns the URI for `fileName` in a new, empty directory. The file is not created. */
  createUri: (fileName: string) => string;
  /** Writes `text` as UTF-8 to a new file named `fileName`, and resolves with its URI. */
  writeText: (fileName: string, text: string) => Promise<string>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Deletes every temporary file. The app calls it at launch. */
  deleteAll: () => Promise<void>;
}
