import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentEditorScreen } from '@/features/document/screens/DocumentEditorScreen';

export default function DocumentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DocumentEditorScreen key={id} documentId={id} />;
}
