import type { ClientSnapshot } from '@/domain/client';
import type { BillingDocument } from '@/domain/document';

import { createContentSource, type ContentSource } from './contentSource';
import { createLineContent, type LineContent } from './lineContent';
import { createPaymentContent, type PaymentContent } from './paymentContent';
import {
  createHeadline,
  createTotalsContent,
  type LabeledValue,
  type TotalsContent,
} from './totalsContent';
import { isolateDirection, normalizeText } from './userText';
import type { Labels } from '../labels/labels';

export interface Party {
  heading: string;
  name: string;
  address: string;
  /** The email address, phone number and tax ID, where set. */
  contactLines: string[];
}

interface DocumentImages {
  logoDataUri: string | null;
  signatureDataUri: string | null;
}

/** Everything that prints, translated and formatted. Text that does not print is empty. */
export interface DocumentContent extends DocumentImages {
  labels: Labels;
  title: string;
  number: string;
  isPaid: boolean;
  business: Party;
  client: Party;
  /** The dates and the client's reference, where set. */
  details: LabeledValue[];
  headline: LabeledValue;
  lines: LineContent;
  totals: TotalsContent;
  taxExemptionNote: string;
  payment: PaymentContent | null;
  notes: string;
}

function getTitle({ document, labels }: ContentSource): string {
  if (document.kind === 'estimate') return labels.estimate;
  const isTaxInvoice = document.chargesTax && document.businessSnapshot.usesTaxInvoiceTitle;
  return isTaxInvoice ? labels.taxInvoice : labels.invoice;
}

function createPartyContent(
  heading: string,
  party: ClientSnapshot & { phone?: string },
  taxIdLabel: string,
): Party {
  const taxId = party.taxId && `${taxIdLabel} ${party.taxId}`;
  return {
    heading,
    name: normalizeText(party.name),
    address: normalizeText(party.address),
    contactLines: [party.email, party.phone ?? null, taxId].map(normalizeText).filter(Boolean),
  };
}

function createDetails({ document, labels, formatter }: ContentSource): LabeledValue[] {
  return [
    { label: labels.issueDate, value: formatter.formatDate(document.issueDate) },
    { label: labels.supplyDate, value: formatter.formatDate(document.supplyDate) },
    { label: labels.dueDate, value: formatter.formatDate(document.dueDate) },
    { label: labels.validUntil, value: formatter.formatDate(document.validUntil) },
    { label: labels.clientReference, value: normalizeText(document.clientReference) },
  ].filter(({ value }) => value !== '');
}

export function createDocumentContent(
  document: BillingDocument,
  images: DocumentImages,
): DocumentContent {
  const source = createContentSource(document);
  const { labels } = source;
  const business = document.businessSnapshot;
  const taxIdLabel = isolateDirection(business.taxIdLabel || labels.taxId);
  const clientHeading =
    document.kind === 'invoice' ? labels.invoiceRecipient : labels.estimateRecipient;
  return {
    logoDataUri: images.logoDataUri,
    signatureDataUri: images.signatureDataUri,
    labels,
    title: getTitle(source),
    number: document.number,
    isPaid: document.paid > 0 && document.balance <= 0,
    business: createPartyContent(labels.sender, business, taxIdLabel),
    client: createPartyContent(clientHeading, document.clientSnapshot, taxIdLabel),
    details: createDetails(source),
    headline: createHeadline(source),
    lines: createLineContent(source),
    totals: createTotalsContent(source),
    taxExemptionNote: document.chargesTax ? '' : normalizeText(business.taxExemptionNote),
    payment: createPaymentContent(source),
    notes: normalizeText(document.notes),
  };
}
