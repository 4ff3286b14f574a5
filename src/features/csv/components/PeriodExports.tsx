import type { ReactNode } from 'react';

import { MenuCard } from '@/components/layout/MenuCard';
import { Section } from '@/components/layout/Section';
import type { Period } from '@/domain/report';
import { useToday } from '@/hooks/TodayProvider';

import { exportInvoicesCsv, exportPaymentsCsv } from '../exportCsv';
import { CsvExportRow } from './CsvExportRow';

export function PeriodExports({ period }: { period: Period }): ReactNode {
  const today = useToday();
  const suffix = `${period.startDate}-to-${period.endDate}.csv`;
  return (
    <Section title="For your accountant">
      <MenuCard>
        <CsvExportRow
          label="Export invoices"
          fileName={`invoices-${suffix}`}
          buildCsv={(database) => exportInvoicesCsv(database, period, today)}
        />
        <CsvExportRow
          label="Export payments"
          fileName={`payments-${suffix}`}
          buildCsv={(database) => exportPaymentsCsv(database, period)}
        />
      </MenuCard>
    </Section>
  );
}
