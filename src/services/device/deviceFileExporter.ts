import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share, type ShareContent, type ShareOptions } from 'react-native';

import type { ExportFile, ExportOutcome, FileExporter } from '../fileExporter';

/** Uses React Native's `Share`, because expo-sharing resolves a cancelled share as a completed one. */
async function openIosShareSheet(
  content: ShareContent,
  options?: ShareOptions,
): Promise<ExportOutcome> {
  const { action } = await Share.share(content, options);
  return action === Share.sharedAction ? 'completed' : 'cancelled';
}

const iosFileExporter: FileExporter = {
  shareFile: ({ uri }) => openIosShareSheet({ url: uri }),
  // "Save to Files" is an action in the share sheet.
  saveFile: ({ uri }) => openIosShareSheet({ url: uri }),
  shareText: ({ subject, message }) => openIosShareSheet({ message }, { subject }),
};

/** Resolves with null when the user cancels. */
async function pickAndroidDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') {
      return null;
    }
    throw new Error('Directory.pickDirectoryAsync failed', { cause: error });
  }
}

async function saveToAndroidDirectory({ uri, mimeType }: ExportFile): Promise<ExportOutcome> {
  const directory = await pickAndroidDirectory();
  if (directory === null) return 'cancelled';

  const sourceFile = new File(uri);
  const bytes = await sourceFile.bytes();
  // `copy` would fail on, or delete, a file of the same name. `createFile` lets the storage
  // provider choose an unused name.
  directory.createFile(sourceFile.name, mimeType).write(bytes);
  return 'completed';
}

const androidFileExporter: FileExporter = {
  shareFile: async ({ uri, mimeType }) => {
    await shareAsync(uri, { mimeType });
    return 'unknown';
  },
  saveFile: saveToAndroidDirectory,
  shareText: async ({ subject, message }) => {
    await Share.share({ title: subject, message });
    return 'unknown';
  },
};

export const deviceFileExporter: FileExporter =
  Platform.OS === 'ios' ? iosFileExporter : androidFileExporter;
