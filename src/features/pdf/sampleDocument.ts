import { createBusinessSnapshot, type BusinessProfile } from '@/domain/business';
import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import type { BillingDocument, LineItem } from '@/domain/document';
import { formatDocumentNumber } from '@/domain/numbering';
import { calculateDocumentTotals } from '@/domain/totals';

const SAMPLE_LINES = [
  { description: 'Consultation', quantity: '2', unitPrice: '90' },
  { description: 'Project work', quantity: '12', unitPrice: '65' },
  { description: 'Materials', quantity: '4', unitPrice: '35' },
  { description: 'Delivery', quantity: '1', unitPrice: '40' },
  { description: 'Follow-up visit', quantity: '1', unitPrice: '60' },
];

/** Returns a one-page invoice from the business in `profile`, for the template thumbnails. */
export function createSampleDocument(
  profile: BusinessProfile,
  today: CalendarDate,
): BillingDocument {
  const pricing = {
    currency: profile.defaultCurrency,
    pricesIncludeTax: profile.defaultPricesIncludeTax,
    lines: SAMPLE_LINES.map((line): LineItem => ({
      ...line,
      itemId: null,
      unit: null,
      taxRate: profile.chargesTax ? profile.defaultTaxRate : '0',
      discount: { type: 'fixed', amount: 0 },
    })),
  };
  const { total } = calculateDocumentTotals(pricing);
  const timestamp = `${today}T00:00:00.000Z`;
  return {
    ...pricing,
    id: 'sample',
    kind: 'invoice',
    number: formatDocumentNumber(profile.invoicePrefix, profile.nextInvoiceSeq),
    businessSnapshot: {
      ...createBusinessSnapshot(profile),
      name: profile.name || 'Your business',
      // A sample must fit one page, and must not carry a QR code that someone could pay.
      paymentInstructions: '',
      iban: '',
      bic: '',
      upiId: '',
      paymentLink: '',
    },
    clientId: null,
    clientSnapshot: { name: 'Client name', address: 'Street\nCity', email: null, taxId: null },
    clientReference: null,
    issueDate: today,
    dueDate: addCalendarDays(today, profile.defaultTermsDays),
    validUntil: null,
    supplyDate: null,
    language: profile.defaultLanguage,
    chargesTax: profile.chargesTax,
    templateId: 1,
    notes: 'Thank you for your business.',
    deposit: { type: 'none' },
    total,
    paid: 0,
    balance: total,
    sourceEstimateId: null,
    convertedToId: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
