import type { ReactNode } from 'react';

import { useDialogs } from '@/components/feedback/dialogContext';
import { showSuccessToast } from '@/components/feedback/ToastOverlay';
import { useShareSheetWait } from '@/components/feedback/useShareSheetWait';
import { MenuRow } from '@/components/layout/MenuCard';
import { useServices, useStorage } from '@/services/ServicesContext';
import type { SqlExecutor } from '@/storage/database';

interface CsvExportRowProps {
  label: string;
  fileName: string;
  buildCsv: (database: SqlExecutor) => Promise<string>;
}

/** A menu row that shares or saves a CSV file. It uses no export. */
export function CsvExportRow({ label, fileName, buildCsv }: CsvExportRowProps): ReactNode {
  const { database } = useStorage();
  const { fileExporter, temporaryFiles } = useServices();
  const { showDialog } = useDialogs();
  const waitForShareSheet = useShareSheetWait();

  async function exportCsv(): Promise<void> {
    const method = await showDialog({
      title: label,
      message: fileName,
      actions: [
        { value: 'shareFile', label: 'Share', icon: 'share-outline' },
        { value: 'saveFile', label: 'Save to Files', icon: 'download-outline' },
      ],
    });
    if (method === null) return;
    const uri = await temporaryFiles.writeText(fileName, await buildCsv(database));
    const delivery = fileExporter[method]({ uri, mimeType: 'text/csv' }).then((outcome) => {
      if (outcome === 'completed') showSuccessToast('CSV file exported');
    });
    await waitForShareSheet(delivery);
  }

  return (
    <MenuRow
      icon="share-outline"
      label={label}
      failureTitle="Couldn’t make the file"
      onPress={exportCsv}
    />
  );
}
