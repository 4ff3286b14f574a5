import type { ReactNode } from 'react';

import { PeriodExports } from '@/features/csv/components/PeriodExports';
import { ReportScreen } from '@/features/report/screens/ReportScreen';

export default function ReportRoute(): ReactNode {
  return <ReportScreen renderExports={(period) => <PeriodExports period={period} />} />;
}
