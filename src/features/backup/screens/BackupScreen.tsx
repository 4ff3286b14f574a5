import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

import { LoadingState } from '@/components/feedback/LoadingState';
import { ScrollContent } from '@/components/layout/ScrollContent';

import { BackupCard } from '../components/BackupCard';
import { RestoreMenu } from '../components/RestoreMenu';
import { RestoreReview } from '../components/RestoreReview';
import { useRestoreFlow } from '../hooks/useRestoreFlow';

export function BackupScreen(): ReactNode {
  const { progressMessage, proposal, proposeRestore, confirmRestore, cancelRestore } =
    useRestoreFlow();
  // An edit made on another screen during a restore would be in neither the old nor the new data.
  usePreventRemove(progressMessage !== null, () => {});

  if (progressMessage) return <LoadingState message={progressMessage} />;
  if (proposal)
    return (
      <RestoreReview
        proposal={proposal}
        onConfirm={() => confirmRestore(proposal)}
        onCancel={cancelRestore}
      />
    );
  return (
    <ScrollContent>
      <BackupCard />
      <RestoreMenu onFile={proposeRestore} />
    </ScrollContent>
  );
}
