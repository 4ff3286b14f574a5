import { router } from 'expo-router';

import { useDialogs } from '@/components/feedback/dialogContext';
import type { DocumentSummary } from '@/domain/document';

import { useDocumentActions } from './useDocumentActions';

/** Returns the function that shows a list row's long-press menu and runs the chosen action. */
export function useDocumentMenu(): (document: DocumentSummary) => Promise<void> {
  const { showDialog } = useDialogs();
  const { requestDuplicate, requestDeletion } = useDocumentActions();

  return async (document) => {
    const choice = await showDialog({
      title: document.number,
      message: document.clientName,
      actions: [
        { value: 'duplicate', label: 'Duplicate', icon: 'copy-outline' },
        { value: 'delete', label: 'Delete', icon: 'trash-outline', tone: 'danger' },
      ],
    });
    if (choice === 'delete') await requestDeletion(document);
    if (choice === 'duplicate') {
      const copyId = await requestDuplicate(document);
      if (copyId) router.navigate(`/documents/${copyId}`);
    }
  };
}
