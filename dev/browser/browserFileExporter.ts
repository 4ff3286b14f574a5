import type { ExportFile, ExportOutcome, FileExporter } from '@/services/fileExporter';

import { browserTemporaryFiles, createObjectUrl } from './browserTemporaryFiles';

async function downloadFile({ uri }: Pick<ExportFile, 'uri'>): Promise<ExportOutcome> {
  const link = document.createElement('a');
  link.href = await createObjectUrl(uri);
  link.download = uri.slice(uri.lastIndexOf('/') + 1);
  link.click();
  URL.revokeObjectURL(link.href);
  return 'completed';
}

export const browserFileExporter: FileExporter = {
  shareFile: downloadFile,
  saveFile: downloadFile,
  shareText: async ({ subject, message }) => {
    const uri = await browserTemporaryFiles.writeText('message.txt', `${subject}\n\n${message}`);
    return downloadFile({ uri });
  },
};
