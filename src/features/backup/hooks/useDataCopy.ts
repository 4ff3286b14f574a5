import { useShareSheetWait } from '@/components/feedback/useShareSheetWait';
import { useServices } from '@/services/ServicesContext';

import { BACKUP_MIME_TYPE, createBackupFileName } from '../createBackup';

/** Returns a function that saves the database files byte for byte, for when SQLite cannot read them. */
export function useDataCopy(): () => Promise<void> {
  const { databaseFiles, fileExporter, clock } = useServices();
  const waitForShareSheet = useShareSheetWait();

  async function saveFiles(uris: string[]): Promise<void> {
    for (const uri of uris) {
      const outcome = await fileExporter.saveFile({ uri, mimeType: BACKUP_MIME_TYPE });
      if (outcome === 'cancelled') return;
    }
  }

  return async () => {
    const uris = await databaseFiles.copyAppDatabase(`Unchecked-${createBackupFileName(clock)}`);
    await waitForShareSheet(saveFiles(uris));
  };
}
