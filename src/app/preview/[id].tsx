import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PreviewScreen } from '@/features/pdf/screens/PreviewScreen';

export default function PreviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PreviewScreen documentId={id} />;
}
