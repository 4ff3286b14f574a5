import type { ReactNode } from 'react';

import { CsvImportScreen } from '@/features/csv/screens/CsvImportScreen';

export default function ItemImportRoute(): ReactNode {
  return <CsvImportScreen noun="item" />;
}
