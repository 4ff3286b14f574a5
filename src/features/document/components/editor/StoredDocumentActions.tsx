import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import type { BillingDocument } from '@/domain/document';

import type { EditorActions } from './editorActions';
import { useDocumentActions } from '../../hooks/useDocumentActions';

export function StoredDocumentActions({
  document,
  saveDraft,
  leaveScreen,
}: EditorActions & { document: BillingDocument }): ReactNode {
  const { requestDuplicate, requestDeletion } = useDocumentActions();

  async function openDuplicate(): Promise<void> {
    const copyId = await requestDuplicate(document, saveDraft);
    if (copyId) leaveScreen(() => router.replace(`/documents/${copyId}`));
  }

  async function deleteAndClose(): Promise<void> {
    if (await requestDeletion(document)) leaveScreen();
  }

  return (
    <Row wraps>
      <Button
        label="Duplicate"
        icon="copy-outline"
        variant="ghost"
        failureTitle="Couldn’t duplicate"
        onPress={openDuplicate}
        style={layoutStyles.grow}
      />
      <Button
        label="Delete"
        icon="trash-outline"
        variant="ghost"
        tone="danger"
        failureTitle="Couldn’t delete"
        onPress={deleteAndClose}
        style={layoutStyles.grow}
      />
    </Row>
  );
}
