import type { CalendarDate } from './calendarDate';
import type { CurrencyCode } from './currency';
import type { DocumentSummary } from './document';
import type { MinorUnits } from './money';

/** Ranges of days overdue. */
export const AGE_BUCKETS = [
  'notDue',
  'days1To30',
  'days31To60',
  'days61To90',
  'over90Days',
] as const;

export type AgeBucket = (typeof AGE_BUCKETS)[number];

/** The positive balances in one currency. The age buckets sum to `outstanding`. */
export interface OutstandingTotals extends Record<AgeBucket, MinorUnits> {
  currency: CurrencyCode;
  outstanding: MinorUnits;
  overdue: MinorUnits;
  invoiceCount: number;
  overdueCount: number;
}

export interface OutstandingInvoice extends DocumentSummary {
  dueDate: CalendarDate;
}
