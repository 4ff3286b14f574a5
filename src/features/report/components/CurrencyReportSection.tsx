import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { LargeAmount } from '@/components/LargeAmount';
import { Card } from '@/components/layout/Card';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import { Separator } from '@/components/layout/Separator';
import { ValueRow } from '@/components/layout/ValueRow';
import { getCurrency } from '@/domain/currency';
import type { CurrencyReport, Period } from '@/domain/report';
import { useFormatters } from '@/hooks/useFormatters';

import { MonthlyChart } from './MonthlyChart';

const FIGURE_ICONS = {
  Invoiced: { name: 'document-text-outline', tone: 'primary' },
  Received: { name: 'wallet-outline', tone: 'success' },
} as const;

function Figure({
  label,
  amount,
}: {
  label: keyof typeof FIGURE_ICONS;
  amount: string;
}): ReactNode {
  return (
    <View accessible aria-label={`${label} ${amount}`}>
      <Row gap="sm">
        <IconTile {...FIGURE_ICONS[label]} size={28} />
        <AppText variant="small" color="secondaryText" style={layoutStyles.fill}>
          {label}
        </AppText>
      </Row>
      <LargeAmount text={amount} />
    </View>
  );
}

function TaxCard({
  report: { currency, invoiced, taxGroups },
}: {
  report: CurrencyReport;
}): ReactNode {
  const { formatAmount, formatRate } = useFormatters();
  const totalTax = taxGroups.reduce((sum, group) => sum + group.tax, 0);
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        Net and tax by rate
      </AppText>
      {taxGroups.map(({ taxRate, net, tax }) => (
        <View key={taxRate}>
          <ValueRow label={`Net at ${formatRate(taxRate)}`} value={formatAmount(net, currency)} />
          <ValueRow label={`Tax at ${formatRate(taxRate)}`} value={formatAmount(tax, currency)} />
        </View>
      ))}
      <Separator />
      <View>
        <ValueRow isStrong label="Total net" value={formatAmount(invoiced - totalTax, currency)} />
        <ValueRow isStrong label="Total tax" value={formatAmount(totalTax, currency)} />
      </View>
    </Card>
  );
}

function TopClientsCard({
  report: { currency, topClients },
}: {
  report: CurrencyReport;
}): ReactNode {
  const { formatAmount } = useFormatters();
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        Top clients
      </AppText>
      {topClients.map(({ clientName, invoiced }, index) => (
        <ValueRow key={index} label={clientName} value={formatAmount(invoiced, currency)} />
      ))}
    </Card>
  );
}

export function CurrencyReportSection({
  report,
  period,
}: {
  report: CurrencyReport;
  period: Period;
}): ReactNode {
  const { formatAmount } = useFormatters();
  const { currency } = report;
  return (
    <Section title={`${currency} · ${getCurrency(currency).name}`}>
      <Card>
        <Figure label="Invoiced" amount={formatAmount(report.invoiced, currency)} />
        <Separator />
        <Figure label="Received" amount={formatAmount(report.received, currency)} />
      </Card>
      <MonthlyChart report={report} period={period} />
      {report.taxGroups.length > 0 && <TaxCard report={report} />}
      {report.topClients.length > 0 && <TopClientsCard report={report} />}
    </Section>
  );
}
