import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewDocumentScreen } from '@/features/document/screens/DocumentEditorScreen';

export default function NewDocumentRoute(): ReactNode {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return <NewDocumentScreen key={kind} kind={kind === 'estimate' ? 'estimate' : 'invoice'} />;
}
