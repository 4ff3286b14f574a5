import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { LargeAmount } from '@/components/LargeAmount';
import { Card } from '@/components/layout/Card';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { LegendEntry } from '@/components/LegendEntry';
import { formatCount } from '@/domain/countText';
import { AGE_BUCKETS, type AgeBucket, type OutstandingTotals } from '@/domain/outstanding';
import { useFormatters } from '@/hooks/useFormatters';
import { ageBucketColors } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

const AGE_BUCKET_NAMES: Record<AgeBucket, string> = {
  notDue: 'Not due',
  days1To30: '1–30 days',
  days31To60: '31–60 days',
  days61To90: '61–90 days',
  over90Days: 'Over 90 days',
};

export function OutstandingCard({ totals }: { totals: OutstandingTotals }): ReactNode {
  const { formatAmount } = useFormatters();
  const { currency } = totals;
  const outstanding = formatAmount(totals.outstanding, currency);
  const overdue = formatAmount(totals.overdue, currency);
  return (
    <Card>
      <View accessible aria-label={`${currency}, Outstanding ${outstanding}, Overdue ${overdue}`}>
        <Row>
          <AppText variant="small" color="secondaryText" style={layoutStyles.fill}>
            Outstanding · {formatCount(totals.invoiceCount, 'invoice')}
          </AppText>
          <Badge label={currency} tone="primary" />
        </Row>
        <LargeAmount text={outstanding} />
        <AppText variant="smallStrong" color={totals.overdue > 0 ? 'danger' : 'mutedText'}>
          Overdue {overdue}
        </AppText>
      </View>
      <AgeBreakdown totals={totals} />
    </Card>
  );
}

function AgeBreakdown({ totals }: { totals: OutstandingTotals }): ReactNode {
  const { formatAmount } = useFormatters();
  const bucketColors = ageBucketColors[useTheme().colorScheme];
  const buckets = AGE_BUCKETS.filter((bucket) => totals[bucket] > 0).map((bucket) => ({
    name: AGE_BUCKET_NAMES[bucket],
    color: bucketColors[bucket],
    amount: formatAmount(totals[bucket], totals.currency),
    percentage: (100 * totals[bucket]) / totals.outstanding,
  }));
  return (
    <View style={styles.breakdown}>
      <View style={styles.bar}>
        {buckets.map(({ name, color, percentage }) => (
          <View
            key={name}
            style={[styles.segment, { flexGrow: percentage, backgroundColor: color }]}
          />
        ))}
      </View>
      {buckets.map(({ name, color, amount }) => (
        <Row key={name} wraps accessible aria-label={`${name} ${amount}`}>
          <LegendEntry label={name} color={color} />
          <AppText variant="small" style={layoutStyles.alignEnd}>
            {amount}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: spacing.xs },
  bar: {
    flexDirection: 'row',
    gap: 2,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  segment: { minWidth: 4, height: 10 },
});
