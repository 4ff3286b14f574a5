import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useAsyncAction } from '@/components/feedback/useAsyncAction';
import { Icon } from '@/components/Icon';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { ValueRow } from '@/components/layout/ValueRow';
import { Touchable } from '@/components/Touchable';
import type { CurrencyCode } from '@/domain/currency';
import { PAYMENT_METHOD_NAMES, type Payment } from '@/domain/payment';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

interface PaymentRowProps {
  payment: Payment;
  currency: CurrencyCode;
  onPress: () => Promise<void>;
}

export function PaymentRow({ payment, currency, onPress }: PaymentRowProps): ReactNode {
  const { formatAmount, formatDate } = useFormatters();
  const { runAction } = useAsyncAction(onPress);
  const amount = formatAmount(payment.amount, currency);
  const date = formatDate(payment.date);
  const details = [PAYMENT_METHOD_NAMES[payment.method], payment.note].filter(Boolean).join(' · ');
  return (
    <Touchable
      aria-label={`Payment of ${amount}, ${date}, ${details}`}
      onPress={runAction}
      style={styles.row}
    >
      <View aria-hidden style={layoutStyles.fill}>
        <ValueRow label={date} value={amount} color="text" />
        <AppText variant="small" color="mutedText" numberOfLines={2}>
          {details}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
