import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { showSuccessToast } from '@/components/feedback/ToastOverlay';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { convertEstimate } from '@/storage/repositories/documentCopyRepository';
import { resetDocumentFilter } from '@/stores/documentFilterStore';
import { useStores } from '@/stores/StoresProvider';

import type { EditorActions } from './editorActions';
import type { EditorData } from '../../hooks/useEditorData';

/** "Convert to invoice" on an open estimate, and afterwards the link between the two documents. */
export function ConversionControls({
  data,
  saveDraft,
  leaveScreen,
}: EditorActions & { data: EditorData }): ReactNode {
  const { linkedDocument, unchangedDraft } = data;
  const isEstimate = unchangedDraft.kind === 'estimate';
  const { documentFilterStore } = useStores();
  const convertRecord = useStorageMutation(convertEstimate);

  async function convertToInvoice(): Promise<void> {
    if (!(await saveDraft())) return;
    const invoiceId = await convertRecord(unchangedDraft.id);
    resetDocumentFilter(documentFilterStore, 'invoice');
    showSuccessToast('Invoice created');
    leaveScreen(() => router.replace(`/documents/${invoiceId}`));
  }

  if (linkedDocument) {
    const label = isEstimate ? 'View invoice' : 'View estimate';
    return (
      <Notice
        icon="link-outline"
        message={`Converted ${isEstimate ? 'to invoice' : 'from estimate'} ${linkedDocument.number}.`}
        actions={[{ label, onPress: () => router.replace(`/documents/${linkedDocument.id}`) }]}
      />
    );
  }
  if (!isEstimate) return null;
  return (
    <Button
      label="Convert to invoice"
      icon="swap-horizontal-outline"
      variant="outline"
      failureTitle="Couldn’t convert"
      onPress={convertToInvoice}
    />
  );
}
