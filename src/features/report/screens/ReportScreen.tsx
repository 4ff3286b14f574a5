import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { QueryContent } from '@/components/feedback/QueryContent';
import { StateMessage } from '@/components/feedback/StateMessage';
import { ScrollContent } from '@/components/layout/ScrollContent';
import type { Period } from '@/domain/report';
import { useToday } from '@/hooks/TodayProvider';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { buildReport } from '@/storage/repositories/reportRepository';

import { CurrencyReportSection } from '../components/CurrencyReportSection';
import { INITIAL_PERIOD_UNIT, PeriodControls } from '../components/PeriodControls';
import { getPeriod } from '../reportPeriod';

export function ReportScreen({
  renderExports,
}: {
  renderExports: (period: Period) => ReactNode;
}): ReactNode {
  const today = useToday();
  const [period, setPeriod] = useState(() => getPeriod(INITIAL_PERIOD_UNIT, today));
  const reportQuery = useStorageQuery(['report', period], (database) =>
    buildReport(database, period),
  );
  return (
    <ScrollContent>
      <PeriodControls period={period} onChange={setPeriod} />
      <QueryContent query={reportQuery}>
        {(reports) =>
          reports.length === 0 ? (
            <StateMessage
              icon="bar-chart-outline"
              tone="neutral"
              title="Nothing in this period"
              message="No invoice was issued and no payment came in. Try another period."
            />
          ) : (
            <>
              <AppText variant="small" color="mutedText">
                Invoices count by their issue date, and payments by their payment date. Estimates
                don’t count.
              </AppText>
              {reports.map((report) => (
                <CurrencyReportSection key={report.currency} report={report} period={period} />
              ))}
              {renderExports(period)}
            </>
          )
        }
      </QueryContent>
    </ScrollContent>
  );
}
