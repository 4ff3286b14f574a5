import type { BusinessProfile, BusinessSnapshot } from './business';
import { addCalendarDays, type CalendarDate } from './calendarDate';
import type { ClientSnapshot } from './client';
import type { Timestamp } from './clock';
import type { CurrencyCode } from './currency';
import type { DocumentLanguage } from './language';
import type { MinorUnits } from './money';
import type { Deposit, PricedLine } from './totals';

export type DocumentKind = 'invoice' | 'estimate';
export type InvoiceStatus = 'unpaid' | 'partPaid' | 'paid' | 'overdue';
export type DocumentStatus = InvoiceStatus | 'open' | 'expired' | 'converted';

export const DOCUMENT_KIND_NAMES: Record<DocumentKind, string> = {
  invoice: 'Invoice',
  estimate: 'Estimate',
};

export const DOCUMENT_STATUS_NAMES: Record<DocumentStatus, string> = {
  unpaid: 'Unpaid',
  partPaid: 'Part-paid',
  paid: 'Paid',
  overdue: 'Overdue',
  open: 'Open',
  expired: 'Expired',
  converted: 'Converted',
};

export const TEMPLATE_IDS = [1, 2, 3, 4, 5, 6, 7, 8] as const;

export type TemplateId = (typeof TEMPLATE_IDS)[number];

export const TEMPLATE_NAMES: Record<TemplateId, string> = {
  1: 'Standard',
  2: 'Compact',
  3: 'Banner',
  4: 'Sidebar',
  5: 'Letterhead',
  6: 'Ledger',
  7: 'Editorial',
  8: 'Trade',
};

const ESTIMATE_VALIDITY_DAYS = 30;

export interface LineItem extends PricedLine {
  itemId: string | null;
  description: string;
  unit: string | null;
}

/** The part of a document that the user edits. */
export interface DocumentInput {
  id: string;
  kind: DocumentKind;
  number: string;
  clientId: string | null;
  clientSnapshot: ClientSnapshot;
  /** The client's reference or purchase order number. */
  clientReference: string | null;
  issueDate: CalendarDate;
  /** Set on every invoice, and null on every estimate. */
  dueDate: CalendarDate | null;
  /** Set on every estimate, and null on every invoice. */
  validUntil: CalendarDate | null;
  supplyDate: CalendarDate | null;
  currency: CurrencyCode;
  language: DocumentLanguage;
  /** When false, every line's rate is 0 and the tax exemption note prints instead of tax. */
  chargesTax: boolean;
  pricesIncludeTax: boolean;
  templateId: TemplateId;
  notes: string;
  /** Always `none` on an invoice. */
  deposit: Deposit;
  lines: LineItem[];
}

export interface BillingDocument extends DocumentInput {
  businessSnapshot: BusinessSnapshot;
  total: MinorUnits;
  /** The sum of the payments, derived on read. */
  paid: MinorUnits;
  /** `total − paid`, derived on read. Negative after an overpayment. */
  balance: MinorUnits;
  /** On an invoice, the estimate that it was converted from. */
  sourceEstimateId: string | null;
  /** On an estimate, the invoice that refers to it, derived on read. */
  convertedToId: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** A document as a list row shows it. */
export interface DocumentSummary extends Pick<
  BillingDocument,
  'id' | 'kind' | 'number' | 'issueDate' | 'dueDate' | 'currency' | 'total' | 'paid' | 'balance'
> {
  clientName: string;
  status: DocumentStatus;
}

/** Returns the default due date of an invoice, or the default valid-until date of an estimate. */
export function calculateDeadline(
  document: { kind: DocumentKind; issueDate: CalendarDate; clientTermsDays: number | null },
  profile: Pick<BusinessProfile, 'defaultTermsDays'>,
): CalendarDate {
  const termsDays = document.clientTermsDays ?? profile.defaultTermsDays;
  const dayCount = document.kind === 'invoice' ? termsDays : ESTIMATE_VALIDITY_DAYS;
  return addCalendarDays(document.issueDate, dayCount);
}

/** Assigns `deadline` to the date field that `kind` uses. */
export function createDeadlineFields(
  kind: DocumentKind,
  deadline: CalendarDate,
): Pick<DocumentInput, 'dueDate' | 'validUntil'> {
  return kind === 'invoice'
    ? { dueDate: deadline, validUntil: null }
    : { dueDate: null, validUntil: deadline };
}

/** Returns the BCP 47 tag that formats the document's numbers and dates for the client. */
export function getDocumentLocale(
  document: Pick<BillingDocument, 'language' | 'businessSnapshot'>,
): string {
  return `${document.language}-${document.businessSnapshot.regionCode}`;
}
