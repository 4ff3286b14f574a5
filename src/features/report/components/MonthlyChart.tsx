import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Separator } from '@/components/layout/Separator';
import { LegendEntry } from '@/components/LegendEntry';
import type { MinorUnits } from '@/domain/money';
import type { CurrencyReport, Period } from '@/domain/report';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import { formatMonth, listMonths } from '../reportPeriod';

const PLOT_HEIGHT = 120;
/** A tax year that starts within a month touches 13 months. */
const FITTING_MONTH_COUNT = 13;

/** A year fits the card with initials. A longer period scrolls, and needs the year in each label. */
function formatAxisLabel(month: string, monthCount: number): string {
  const name = formatMonth(month);
  if (monthCount <= 6) return name.slice(0, 3);
  if (monthCount <= FITTING_MONTH_COUNT) return name.charAt(0);
  return `${name.slice(0, 3)}\n${month.slice(0, 4)}`;
}

/** A period that is too long to fit starts at its first month with a figure. */
function listChartMonths(report: CurrencyReport, period: Period): string[] {
  const months = listMonths(period);
  const firstIndex = months.findIndex((month) => month === report.months[0]?.month);
  return months.slice(Math.max(0, Math.min(firstIndex, months.length - FITTING_MONTH_COUNT)));
}

export function MonthlyChart({
  report,
  period,
}: {
  report: CurrencyReport;
  period: Period;
}): ReactNode {
  const { colors } = useTheme();
  const { formatAmount } = useFormatters();
  const { currency } = report;
  const months = listChartMonths(report, period);
  const totalsByMonth = new Map(report.months.map((totals) => [totals.month, totals]));
  const maximumAmount = Math.max(
    ...report.months.flatMap((totals) => [totals.invoiced, totals.received]),
  );

  function renderBar(amount: MinorUnits, color: string): ReactNode {
    const style =
      amount > 0
        ? { height: (PLOT_HEIGHT * amount) / maximumAmount, backgroundColor: color }
        : { backgroundColor: colors.divider };
    return <View style={[styles.bar, style]} />;
  }

  function renderMonth(month: string): ReactNode {
    const { invoiced, received } = totalsByMonth.get(month) ?? { invoiced: 0, received: 0 };
    return (
      <View
        key={month}
        accessible
        role="img"
        aria-label={`${formatMonth(month)}: invoiced ${formatAmount(invoiced, currency)}, received ${formatAmount(received, currency)}`}
        style={styles.month}
      >
        <View style={styles.bars}>
          {renderBar(invoiced, colors.primary)}
          {renderBar(received, colors.success)}
        </View>
        <AppText variant="caption" color="secondaryText">
          {formatAxisLabel(month, months.length)}
        </AppText>
      </View>
    );
  }

  return (
    <Card>
      <Row wraps gap="lg">
        <LegendEntry label="Invoiced" color={colors.primary} />
        <LegendEntry label="Received" color={colors.success} />
      </Row>
      <View>
        <AppText aria-hidden variant="caption" color="mutedText">
          {formatAmount(maximumAmount, currency)}
        </AppText>
        <Separator />
        <ScrollView horizontal contentContainerStyle={styles.plot}>
          {months.map(renderMonth)}
        </ScrollView>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { flexGrow: 1, gap: spacing.xs },
  month: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  bars: {
    height: PLOT_HEIGHT,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 1,
  },
  bar: {
    flexGrow: 1,
    minWidth: 6,
    maxWidth: 32,
    minHeight: 2,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
