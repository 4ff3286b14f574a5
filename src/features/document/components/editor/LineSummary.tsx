import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { TouchableCard } from '@/components/layout/Card';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { splitLineDescription } from '@/domain/item';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import type { DocumentForm } from '../../hooks/useDocumentForm';
import { useDraftLine } from '../../hooks/useDraftLine';

interface LineSummaryProps {
  form: DocumentForm;
  index: number;
  onExpand: (index: number) => void;
}

export function LineSummary({ form, index, onExpand }: LineSummaryProps): ReactNode {
  const { formatAmount, formatPrice, formatQuantity, formatRate } = useFormatters();
  const draftLine = useDraftLine(form, index);
  if (!draftLine) return null;

  const { line, numbers, pricing } = draftLine;
  const { currency } = pricing;
  const { name, description } = splitLineDescription(line.description);
  const title = name || 'No description';
  const amount = numbers ? formatAmount(numbers.totals.amount, currency) : '';

  function describeNumbers(): string {
    if (!numbers) return 'Check this line’s numbers';
    const quantity = `${formatQuantity(numbers.quantity)} ${line.unit}`.trim();
    const parts = [`${quantity} × ${formatPrice(numbers.unitPrice, currency)}`];
    if (numbers.totals.discount > 0)
      parts.push(`${formatAmount(numbers.totals.discount, currency)} off`);
    if (numbers.taxRate !== '0') parts.push(`${formatRate(numbers.taxRate)} tax`);
    return parts.join(' · ');
  }
  const details = describeNumbers();

  return (
    <TouchableCard
      aria-label={`Line ${index + 1}, ${title}, ${details}, ${amount}`}
      onPress={() => onExpand(index)}
      style={styles.card}
    >
      <AppText variant="bodyStrong" color={name ? 'text' : 'danger'} numberOfLines={2}>
        {title}
      </AppText>
      {description ? (
        <AppText variant="small" numberOfLines={1}>
          {description}
        </AppText>
      ) : null}
      <Row wraps>
        <AppText
          variant="small"
          color={numbers ? 'secondaryText' : 'danger'}
          style={styles.details}
        >
          {details}
        </AppText>
        <AppText variant="bodyStrong" style={layoutStyles.alignEnd}>
          {amount}
        </AppText>
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  details: { flexGrow: 1, flexBasis: 140 },
});
