import type { DocumentFormatter } from '@/domain/documentFormatter';
import type { Discount } from '@/domain/totals';

import type { ContentSource } from './contentSource';
import { normalizeText } from './userText';

export interface NumberColumn {
  id: 'quantity' | 'unitPrice' | 'discount' | 'tax' | 'amount';
  label: string;
  /** One for each line. */
  cells: string[];
}

export interface LineContent {
  descriptions: string[];
  /** Only the columns that at least one line uses. */
  columns: NumberColumn[];
}

function formatDiscount(discount: Discount, formatter: DocumentFormatter): string {
  if (discount.type === 'percent') {
    return Number(discount.rate) > 0 ? formatter.formatRate(discount.rate) : '';
  }
  return discount.amount > 0 ? formatter.formatAmount(discount.amount) : '';
}

export function createLineContent(source: ContentSource): LineContent {
  const { labels, formatter } = source;
  const { lines } = source.document;
  const columns: NumberColumn[] = [
    {
      id: 'quantity',
      label: labels.quantity,
      cells: lines.map(({ quantity, unit }) =>
        `${formatter.formatQuantity(quantity)} ${unit ?? ''}`.trim(),
      ),
    },
    {
      id: 'unitPrice',
      label: labels.unitPrice,
      cells: lines.map(({ unitPrice }) => formatter.formatPrice(unitPrice)),
    },
    {
      id: 'discount',
      label: labels.discount,
      cells: lines.map(({ discount }) => formatDiscount(discount, formatter)),
    },
    {
      id: 'tax',
      label: source.taxName,
      cells: source.hasTaxedLine ? lines.map(({ taxRate }) => formatter.formatRate(taxRate)) : [],
    },
    {
      id: 'amount',
      label: labels.amount,
      cells: source.totals.lines.map(({ amount }) => formatter.formatAmount(amount)),
    },
  ];
  return {
    descriptions: lines.map(({ description }) => normalizeText(description)),
    columns: columns.filter(({ cells }) => cells.some((cell) => cell !== '')),
  };
}
