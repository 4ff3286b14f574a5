import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useDialogs } from '@/components/feedback/dialogContext';
import { Notice } from '@/components/feedback/Notice';
import { DISCARD_CONFIRMATION } from '@/components/form/useUnsavedChangesGuard';
import { ListItemSpacing } from '@/components/layout/PagedList';
import type { DocumentDraft } from '@/stores/draftStore';
import { useStores } from '@/stores/StoresProvider';

function describeDraft({ kind, number, offeredNumber, clientName }: DocumentDraft): string {
  const recipient = clientName.trim() && `for ${clientName.trim()}`;
  const name = number === offeredNumber ? `a new ${kind}` : `${kind} ${number}`.trim();
  const subject = [name, recipient].filter(Boolean).join(' ');
  return `You have unsaved changes to ${subject}.`;
}

/** Offers each draft that was still unsaved when the app last closed. */
export function RecoveredDraftNotices(): ReactNode {
  const { drafts, discardDraft } = useStore(useStores().draftStore);
  const { requestConfirmation } = useDialogs();

  async function confirmDiscard(documentId: string): Promise<void> {
    if (await requestConfirmation({ ...DISCARD_CONFIRMATION, cancelLabel: 'Cancel' }))
      discardDraft(documentId);
  }

  return Object.values(drafts).map((draft) => (
    <ListItemSpacing key={draft.id}>
      <Notice
        icon="create-outline"
        message={describeDraft(draft)}
        actions={[
          { label: 'Discard', onPress: () => confirmDiscard(draft.id) },
          { label: 'Continue', onPress: () => router.navigate(`/documents/${draft.id}`) },
        ]}
      />
    </ListItemSpacing>
  ));
}
