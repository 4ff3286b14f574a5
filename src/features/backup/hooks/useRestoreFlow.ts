import { useState } from 'react';

import { useDialogs } from '@/components/feedback/dialogContext';
import { showSuccessToast } from '@/components/feedback/ToastOverlay';
import { LIMITS } from '@/domain/limits';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import type { PickedFile } from '@/services/filePicker';
import { countRecords, type RecordCounts } from '@/storage/repositories/backupRepository';
import { useStores } from '@/stores/StoresProvider';

import { inspectBackup, type BackupDefect } from '../inspectBackup';
import { restoreBackup, type RestoreStep } from '../restoreBackup';
import { useBackupContext } from './useBackupContext';
import { useCorruptionHandler } from './useCorruptionHandler';

const DEFECT_MESSAGES: Record<BackupDefect, string> = {
  oversized: `This file is too large. A backup can be at most ${LIMITS.backupByteCount / 1e6} MB.`,
  foreign: 'This isn’t a Billwren backup. Choose a file that ends in .billwren.',
  damaged: 'This backup is incomplete or damaged. Copy it to your phone again, or choose another.',
  newerVersion:
    'This backup was made by a newer version of Billwren. Update the app, then try again.',
};

const STEP_MESSAGES: Record<RestoreStep, string> = {
  keepingCurrentData: 'Step 1 of 3: keeping a copy of your current records…',
  writingImages: 'Step 2 of 3: restoring logos and signatures…',
  writingRecords: 'Step 3 of 3: restoring your records…',
};

export interface RestoreProposal {
  uri: string;
  backupCounts: RecordCounts;
  currentCounts: RecordCounts;
}

interface RestoreFlow {
  progressMessage: string | null;
  /** A valid backup that waits for the user's confirmation. */
  proposal: RestoreProposal | null;
  proposeRestore: (file: PickedFile) => Promise<void>;
  confirmRestore: (proposal: RestoreProposal) => Promise<void>;
  cancelRestore: () => void;
}

export function useRestoreFlow(): RestoreFlow {
  const context = useBackupContext();
  const { draftStore } = useStores();
  const handleCorruption = useCorruptionHandler();
  const { showMessage } = useDialogs();
  const [progressMessage, setProgressMessage] = useState<string | null>(null);
  const [proposal, setProposal] = useState<RestoreProposal | null>(null);
  const restoreRecords = useStorageMutation((_storage, uri: string) =>
    restoreBackup(context, uri, (step) => setProgressMessage(STEP_MESSAGES[step])),
  );

  async function proposeRestore(file: PickedFile): Promise<void> {
    setProgressMessage('Checking the backup…');
    const inspection = await inspectBackup(context, file).finally(() => setProgressMessage(null));
    if ('defect' in inspection) {
      return showMessage({
        title: 'Nothing was restored',
        message: DEFECT_MESSAGES[inspection.defect],
      });
    }
    const currentCounts = await countRecords(context.database);
    setProposal({ uri: file.uri, backupCounts: inspection.counts, currentCounts });
  }

  async function confirmRestore({ uri }: RestoreProposal): Promise<void> {
    await restoreRecords(uri).finally(() => setProgressMessage(null));
    // A draft belongs to the replaced records, and saving it would overwrite a restored document.
    draftStore.setState({ drafts: {} });
    setProposal(null);
    showSuccessToast('Records restored');
  }

  return {
    progressMessage,
    proposal,
    proposeRestore,
    confirmRestore: (confirmedProposal) =>
      confirmRestore(confirmedProposal).catch(handleCorruption),
    cancelRestore: () => setProposal(null),
  };
}
