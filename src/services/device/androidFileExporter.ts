import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ExportFile, ExportOutcome, FileExporter } from '../fileExporter';

/** Resolves with null when the user cancels. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') {
      return null;
    }
    throw new Error('Directory.pickDirectoryAsync failed', { cause: error });
  }
}

async function saveFile({ uri, mimeType }: ExportFile): Promise<ExportOutcome> {
  const directory = await pickDirectory();
  if (directory === null) return 'cancelled';

  const sourceFile = new File(uri);
  const bytes = await sourceFile.bytes();
  // `copy` would fail on, or delete, a file of the same name. `createFile` lets the storage
  // provider choose an unused name.
  const savedFile = directory.createFile(sourceFile.name, mimeType);
  try {
    savedFile.write(bytes);
  } catch (error) {
    // The user could mistake a truncated file for a backup.
    savedFile.delete();
    throw new Error(`Failed to write ${bytes.length} bytes to ${savedFile.uri}`, { cause: error });
  }
  return 'completed';
}

export const androidFileExporter: FileExporter = {
  shareFile: async ({ uri, mimeType }) => {
    await shareAsync(uri, { mimeType });
    return 'unknown';
  },
  saveFile,
  shareText: async ({ subject, message }) => {
    await Share.share({ title: subject, message });
    return 'unknown';
  },
};
