import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { TemporaryFiles } from '../temporaryFiles';

const TEMPORARY_DIRECTORY_NAME = 'Temporary';

// Where expo-print, the two pickers and expo-image-manipulator write on both platforms. The rest
// of the cache must stay: expo-asset keeps the fonts there while the app runs.
const LIBRARY_DIRECTORY_NAMES = ['Print', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

export function createTemporaryUri(fileName: string): string {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName).uri;
}

async function writeText(fileName: string, text: string): Promise<string> {
  const uri = createTemporaryUri(fileName);
  // Encoded here, so that no native string conversion can drop a leading byte order mark.
  new File(uri).write(new TextEncoder().encode(text));
  return uri;
}

async function deleteAll(): Promise<void> {
  for (const directoryName of [TEMPORARY_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}

export const deviceTemporaryFiles: TemporaryFiles = {
  createUri: createTemporaryUri,
  writeText,
  readBytes: async (uri) => new File(uri).bytes(),
  deleteAll,
};
