import type { ReactNode } from 'react';

import { CsvImportScreen } from '@/features/csv/screens/CsvImportScreen';

export default function ClientImportRoute(): ReactNode {
  return <CsvImportScreen noun="client" />;
}
