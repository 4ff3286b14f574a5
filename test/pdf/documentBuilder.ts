import {
  createBusinessSnapshot,
  createInitialProfile,
  type BusinessSnapshot,
} from '@/domain/business';
import type { ClientSnapshot } from '@/domain/client';
import type { BillingDocument, LineItem } from '@/domain/document';
import { calculateDocumentTotals } from '@/domain/totals';
import type { DocumentHtmlRequest } from '@/features/pdf/html/buildDocumentHtml';
import { createSampleDocument } from '@/features/pdf/sampleDocument';

import { readPdfFonts } from './pdfFonts';

export interface DocumentOverrides extends Partial<Omit<BillingDocument, 'total' | 'balance'>> {
  business?: Partial<BusinessSnapshot>;
  client?: Partial<ClientSnapshot>;
}

const PROFILE = createInitialProfile('profile', { regionCode: 'US', currencyCode: 'USD' });
const FONTS = readPdfFonts();

export const ESTIMATE_FIELDS: DocumentOverrides = {
  kind: 'estimate',
  number: 'EST-0001',
  dueDate: null,
  validUntil: '2027-03-02',
};

/** Returns an untaxed line of 1 × 100. */
export function buildLine(overrides: Partial<LineItem> = {}): LineItem {
  return {
    itemId: null,
    description: 'Labour',
    quantity: '1',
    unit: null,
    unitPrice: '100',
    taxRate: '0',
    discount: { type: 'fixed', amount: 0 },
    ...overrides,
  };
}

/** Returns INV-0001, an unpaid US invoice with one line, issued on 2027-01-31. */
export function buildDocument(overrides: DocumentOverrides = {}): BillingDocument {
  const { business, client, ...fields } = overrides;
  const document = {
    ...createSampleDocument(PROFILE, '2027-01-31'),
    businessSnapshot: createBusinessSnapshot({ ...PROFILE, name: 'Alder Works', ...business }),
    clientSnapshot: { name: 'Maya Reed', email: null, address: null, taxId: null, ...client },
    lines: [buildLine()],
    notes: '',
    ...fields,
  };
  const { total } = calculateDocumentTotals(document);
  return { ...document, total, balance: total - document.paid };
}

/** Returns a free user's request for `document` in the Standard template on A4. */
export function buildRequest(
  document: BillingDocument,
  overrides: Partial<DocumentHtmlRequest> = {},
): DocumentHtmlRequest {
  return {
    document,
    templateId: 1,
    paperSize: 'a4',
    showsBranding: true,
    logoDataUri: null,
    signatureDataUri: null,
    fonts: FONTS,
    ...overrides,
  };
}
