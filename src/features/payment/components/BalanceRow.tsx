import type { ReactNode } from 'react';

import { ValueRow } from '@/components/layout/ValueRow';
import type { BillingDocument } from '@/domain/document';
import { useFormatters } from '@/hooks/useFormatters';

export function BalanceRow({
  balance,
  currency,
}: Pick<BillingDocument, 'balance' | 'currency'>): ReactNode {
  const { formatAmount } = useFormatters();
  const label = balance < 0 ? 'Overpaid by' : 'Balance due';
  return <ValueRow isStrong label={label} value={formatAmount(Math.abs(balance), currency)} />;
}
