import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { Separator } from '@/components/layout/Separator';
import { ValueRow } from '@/components/layout/ValueRow';
import type { MinorUnits } from '@/domain/money';
import { BalanceRow } from '@/features/payment/components/BalanceRow';
import { useFormatters } from '@/hooks/useFormatters';

import { useDraftTotals } from './DraftTotalsProvider';

export function TotalsCard({ paid, taxName }: { paid: MinorUnits; taxName: string }): ReactNode {
  const { currency, pricesIncludeTax, subtotal, taxGroups, total, deposit } = useDraftTotals();
  const { formatAmount, formatRate } = useFormatters();
  const hasTax = taxGroups.some((group) => group.taxRate !== '0');
  return (
    <Card>
      <ValueRow
        label={hasTax && pricesIncludeTax ? 'Net amount' : 'Subtotal'}
        value={formatAmount(subtotal, currency)}
      />
      {hasTax &&
        taxGroups.map(({ taxRate, tax }) => (
          <ValueRow
            key={taxRate}
            label={`${taxName || 'Tax'} ${formatRate(taxRate)}`}
            value={formatAmount(tax, currency)}
          />
        ))}
      <Separator />
      <ValueRow isStrong label="Total" value={formatAmount(total, currency)} />
      {deposit > 0 && <ValueRow label="Deposit" value={formatAmount(deposit, currency)} />}
      {paid > 0 && (
        <>
          <ValueRow label="Amount paid" value={formatAmount(paid, currency)} />
          <BalanceRow balance={total - paid} currency={currency} />
        </>
      )}
    </Card>
  );
}
