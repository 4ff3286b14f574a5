import { useDialogs } from '@/components/feedback/dialogContext';
import { showSuccessToast } from '@/components/feedback/ToastOverlay';
import { useShareSheetWait } from '@/components/feedback/useShareSheetWait';
import { useToday } from '@/hooks/TodayProvider';
import type { FileExportMethod } from '@/services/fileExporter';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/stores/StoresProvider';

import { BACKUP_MIME_TYPE, createBackup } from '../createBackup';
import { useBackupContext } from './useBackupContext';
import { useCorruptionHandler } from './useCorruptionHandler';

const DELIVERY_QUESTION = {
  title: 'Did you send the backup?',
  message: 'Your phone doesn’t tell Billwren whether the file was sent.',
  confirmLabel: 'Yes, it’s sent',
  cancelLabel: 'Not yet',
};

/** Returns the function that creates a backup and shares or saves it. It uses no export. */
export function useBackupExport(): (method: FileExportMethod) => Promise<void> {
  const context = useBackupContext();
  const { fileExporter } = useServices();
  const { preferenceStore } = useStores();
  const { requestConfirmation } = useDialogs();
  const handleCorruption = useCorruptionHandler();
  const today = useToday();
  const waitForShareSheet = useShareSheetWait();

  async function deliverBackup(method: FileExportMethod, uri: string): Promise<void> {
    const outcome = await fileExporter[method]({ uri, mimeType: BACKUP_MIME_TYPE });
    if (outcome === 'cancelled') return;
    // Recording a backup that never left the phone would silence the reminder.
    if (outcome === 'unknown' && !(await requestConfirmation(DELIVERY_QUESTION))) return;
    preferenceStore.setState({ lastBackupDate: today, backupReminderStartDate: null });
    showSuccessToast('Backup complete');
  }

  return (method) =>
    createBackup(context).then(
      (uri) => waitForShareSheet(deliverBackup(method, uri)),
      handleCorruption,
    );
}
