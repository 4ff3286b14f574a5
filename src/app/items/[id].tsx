import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ItemEditorScreen } from '@/features/item/screens/ItemEditorScreen';

export default function ItemRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ItemEditorScreen itemId={id} />;
}
