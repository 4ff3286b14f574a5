import { calculatePortion } from '@/domain/totals';

import type { ContentSource } from './contentSource';

export interface LabeledValue {
  label: string;
  value: string;
}

export interface TotalsRow extends LabeledValue {
  /** Exactly one row is `primary`: the balance once anything is paid, and otherwise the total. */
  emphasis?: 'bold' | 'primary';
}

export interface TotalsContent {
  /** The subtotal and one row for each tax rate. Empty when the document shows no tax. */
  breakdownRows: TotalsRow[];
  /** The total, then the deposit or the payments. */
  resultRows: TotalsRow[];
  /** Says that prices include tax, and names the currency where its symbol does not. */
  footnote: string;
}

function createBreakdownRows(source: ContentSource): TotalsRow[] {
  const { document, totals, labels, formatter } = source;
  // A registered business states a zero rate. For any other business, 0% means no tax.
  const isRegistered = document.chargesTax && document.businessSnapshot.taxId !== '';
  if (!source.hasTaxedLine && !isRegistered) return [];
  return [
    {
      label: document.pricesIncludeTax ? labels.netAmount : labels.subtotal,
      value: formatter.formatAmount(totals.subtotal),
    },
    ...totals.taxGroups.map(({ taxRate, net, tax }) => ({
      label: labels.formatTaxBase(
        `${source.taxName} ${formatter.formatRate(taxRate)}`,
        formatter.formatAmount(net),
      ),
      value: formatter.formatAmount(tax),
    })),
  ];
}

function createDepositRows({ document, labels, formatter }: ContentSource): TotalsRow[] {
  const { deposit } = document;
  const amount = calculatePortion(document.total, deposit);
  if (amount === 0) return [];
  const rate = deposit.type === 'percent' ? ` (${formatter.formatRate(deposit.rate)})` : '';
  return [
    { label: labels.deposit + rate, value: formatter.formatAmount(amount), emphasis: 'bold' },
  ];
}

/** Returns the amount that the client is asked for, as a header shows it. */
export function createHeadline({ document, labels, formatter }: ContentSource): LabeledValue {
  if (document.paid > 0) {
    const value = formatter.formatAmount(Math.max(document.balance, 0));
    return { label: labels.balanceDue, value };
  }
  const label = document.kind === 'invoice' ? labels.amountDue : labels.total;
  return { label, value: formatter.formatAmount(document.total) };
}

function createResultRows(source: ContentSource): TotalsRow[] {
  const { document, labels, formatter } = source;
  const total = { label: labels.total, value: formatter.formatAmount(document.total) };
  if (document.paid === 0) return [{ ...total, emphasis: 'primary' }, ...createDepositRows(source)];

  const rows: TotalsRow[] = [
    { ...total, emphasis: 'bold' },
    { label: labels.amountPaid, value: formatter.formatAmount(document.paid) },
    { ...createHeadline(source), emphasis: 'primary' },
  ];
  if (document.balance < 0) {
    rows.push({ label: labels.overpayment, value: formatter.formatAmount(-document.balance) });
  }
  return rows;
}

export function createTotalsContent(source: ContentSource): TotalsContent {
  const { document, labels, formatter } = source;
  const footnotes = [
    source.hasTaxedLine && document.pricesIncludeTax && labels.formatTaxIncluded(source.taxName),
    !formatter.identifiesCurrency && labels.formatCurrencyNote(document.currency),
  ];
  return {
    breakdownRows: createBreakdownRows(source),
    resultRows: createResultRows(source),
    footnote: footnotes.filter(Boolean).join(' · '),
  };
}
