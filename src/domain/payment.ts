import type { CalendarDate } from './calendarDate';
import type { MinorUnits } from './money';

export const PAYMENT_METHODS = ['cash', 'bankTransfer', 'card', 'cheque', 'other'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, string> = {
  cash: 'Cash',
  bankTransfer: 'Bank transfer',
  card: 'Card',
  cheque: 'Cheque',
  other: 'Other',
};

export interface Payment {
  id: string;
  invoiceId: string;
  date: CalendarDate;
  /** In the currency of the invoice. */
  amount: MinorUnits;
  method: PaymentMethod;
  note: string | null;
}
