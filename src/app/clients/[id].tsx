import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClientEditorScreen } from '@/features/client/screens/ClientEditorScreen';
import { ClientDocuments } from '@/features/document/components/ClientDocuments';

export default function ClientRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClientEditorScreen clientId={id} documentList={<ClientDocuments clientId={id} />} />;
}
