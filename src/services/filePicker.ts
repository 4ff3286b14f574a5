export interface PickedFile {
  /** A copy in the app's cache, which the app may change or delete. */
  uri: string;
  name: string;
  byteCount: number;
}

export type PhotoPickResult =
  { status: 'picked'; file: PickedFile } | { status: 'cancelled' } | { status: 'denied' };

export interface FilePicker {
  /** Opens the system file picker. Resolves with null when the user cancels. */
  pickFile: (mimeTypes: string[]) => Promise<PickedFile | null>;
  /** Requests photo library permission, then opens the photo picker. */
  pickPhoto: () => Promise<PhotoPickResult>;
}
