import { router } from 'expo-router';

import { useDialogs } from '@/components/feedback/dialogContext';
import { showSuccessToast } from '@/components/feedback/ToastOverlay';
import { formatCount } from '@/domain/countText';
import type { DocumentSummary } from '@/domain/document';
import { canDuplicate, readPremiumAccess } from '@/features/subscription/premiumGates';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { useStorage } from '@/services/ServicesContext';
import { duplicateDocument } from '@/storage/repositories/documentCopyRepository';
import { deleteDocument } from '@/storage/repositories/documentRepository';
import { listPayments } from '@/storage/repositories/paymentRepository';
import { resetDocumentFilter } from '@/stores/documentFilterStore';
import { useStores } from '@/stores/StoresProvider';

import type { SaveDraft } from './useDraftSaving';

type DocumentReference = Pick<DocumentSummary, 'id' | 'kind' | 'number'>;

interface DocumentActions {
  /** Resolves with the copy's id, or with null when the Paywall opens or the draft is invalid. */
  requestDuplicate: (document: DocumentReference, saveDraft?: SaveDraft) => Promise<string | null>;
  /** Resolves with whether the user confirmed and the document was deleted. */
  requestDeletion: (document: DocumentReference) => Promise<boolean>;
}

export function useDocumentActions(): DocumentActions {
  const storage = useStorage();
  const { draftStore, documentFilterStore } = useStores();
  const { requestConfirmation } = useDialogs();
  const duplicateRecord = useStorageMutation(duplicateDocument);
  const deleteRecord = useStorageMutation(deleteDocument);

  async function requestDuplicate(
    { id, kind, number }: DocumentReference,
    saveDraft?: SaveDraft,
  ): Promise<string | null> {
    if (!canDuplicate(await readPremiumAccess(storage))) {
      router.navigate('/premium');
      return null;
    }
    if (saveDraft && !(await saveDraft())) return null;
    const copyId = await duplicateRecord(id);
    resetDocumentFilter(documentFilterStore, kind);
    showSuccessToast(`${number} duplicated`);
    return copyId;
  }

  async function requestDeletion({ id, number }: DocumentReference): Promise<boolean> {
    const { length: paymentCount } = await listPayments(storage.database, id);
    const paymentText = paymentCount > 0 ? ` and its ${formatCount(paymentCount, 'payment')}` : '';
    const isConfirmed = await requestConfirmation({
      title: `Delete ${number}${paymentText}?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      tone: 'danger',
    });
    if (!isConfirmed) return false;
    await deleteRecord(id);
    draftStore.getState().discardDraft(id);
    showSuccessToast(`${number} deleted`);
    return true;
  }

  return { requestDuplicate, requestDeletion };
}
