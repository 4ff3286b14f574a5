import { Share, type ShareContent, type ShareOptions } from 'react-native';

import type { ExportOutcome, FileExporter } from '../fileExporter';

/** Uses React Native's `Share`: expo-sharing reports a cancelled share as a completed one. */
async function openShareSheet(
  content: ShareContent,
  options?: ShareOptions,
): Promise<ExportOutcome> {
  const { action } = await Share.share(content, options);
  return action === Share.sharedAction ? 'completed' : 'cancelled';
}

export const iosFileExporter: FileExporter = {
  shareFile: ({ uri }) => openShareSheet({ url: uri }),
  // "Save to Files" is an action in the share sheet.
  saveFile: ({ uri }) => openShareSheet({ url: uri }),
  shareText: ({ subject, message }) => openShareSheet({ message }, { subject }),
};
