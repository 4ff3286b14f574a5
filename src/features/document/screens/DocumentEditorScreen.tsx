import { useState, type ReactNode } from 'react';

import { QueryContent } from '@/components/feedback/QueryContent';
import type { DocumentKind } from '@/domain/document';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/stores/StoresProvider';

import { DocumentEditor } from '../components/editor/DocumentEditor';
import { useEditorData } from '../hooks/useEditorData';

/** Opens a stored document, or the recovered draft of one that was never saved. */
export function DocumentEditorScreen({ documentId }: { documentId: string }): ReactNode {
  const { draftStore } = useStores();
  const [draftKind] = useState(() => draftStore.getState().drafts[documentId]?.kind ?? null);
  return <EditorLoader documentId={documentId} newKind={draftKind} />;
}

export function NewDocumentScreen({ kind }: { kind: DocumentKind }): ReactNode {
  const [documentId] = useState(useServices().generateId);
  return <EditorLoader documentId={documentId} newKind={kind} />;
}

function EditorLoader({
  documentId,
  newKind,
}: {
  documentId: string;
  newKind: DocumentKind | null;
}): ReactNode {
  const editorQuery = useEditorData(documentId, newKind);
  return (
    <QueryContent query={editorQuery} subject="Document">
      {(data) => <DocumentEditor data={data} />}
    </QueryContent>
  );
}
