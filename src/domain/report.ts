import type { CalendarDate } from './calendarDate';
import type { CurrencyCode } from './currency';
import type { InvoiceStatus } from './document';
import type { MinorUnits } from './money';
import type { Payment } from './payment';
import type { TaxGroup } from './totals';

/** Both dates are inside the period. */
export interface Period {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface MonthTotals {
  /** `yyyy-MM`. */
  month: string;
  invoiced: MinorUnits;
  received: MinorUnits;
}

export interface ClientTotal {
  clientName: string;
  invoiced: MinorUnits;
}

/** Invoices count by issue date, and payments by payment date. Estimates never count. */
export interface CurrencyReport {
  currency: CurrencyCode;
  invoiced: MinorUnits;
  received: MinorUnits;
  taxGroups: TaxGroup[];
  topClients: ClientTotal[];
  /** Only the months that have an invoice or a payment, in order. */
  months: MonthTotals[];
}

/** An invoice as the accountant's export lists it. */
export interface InvoiceRecord {
  number: string;
  issueDate: CalendarDate;
  dueDate: CalendarDate;
  clientName: string;
  clientTaxId: string | null;
  clientReference: string | null;
  currency: CurrencyCode;
  net: MinorUnits;
  tax: MinorUnits;
  total: MinorUnits;
  paid: MinorUnits;
  balance: MinorUnits;
  status: InvoiceStatus;
}

/** A payment as the accountant's export lists it. */
export interface PaymentRecord extends Pick<Payment, 'date' | 'amount' | 'method' | 'note'> {
  invoiceNumber: string;
  clientName: string;
  currency: CurrencyCode;
}
