import type { BusinessSnapshot } from '@/domain/business';
import type { BillingDocument } from '@/domain/document';
import { convertToMajorUnits } from '@/domain/money';

// The limits of EPC069-12. The amount is in cents.
const SEPA_MAX_AMOUNT = 99_999_999_999;
const SEPA_MAX_BYTE_COUNT = 331;
const PAYEE_MAX_LENGTH = 70;

// Forms validate these fields, but a restored backup can hold any text.
const IBAN_PATTERN = /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/;
const BIC_PATTERN = /^[A-Z\d]{8}([A-Z\d]{3})?$/;
const UPI_ID_PATTERN = /^[\w.-]+@[\w.-]+$/;
const HTTPS_URL_PATTERN = /^https:\/\/[^\s\p{Cc}\p{Cs}]+$/iu;

/** Whitespace, control characters and unpaired surrogates, which have no UTF-8 form. */
const SEPARATOR_CHARACTERS = /[\s\p{Cc}\p{Cs}]+/gu;

function toSingleLine(text: string): string {
  return text.replace(SEPARATOR_CHARACTERS, ' ').trim();
}

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Returns the payee's name, cut at a whole character to at most `maxByteCount` bytes. */
function getPayeeName(business: BusinessSnapshot, maxByteCount = Infinity): string {
  const name = toSingleLine(business.accountHolder) || toSingleLine(business.name);
  const characters = [...name].slice(0, PAYEE_MAX_LENGTH);
  while (countUtf8Bytes(characters.join('')) > Math.max(maxByteCount, 0)) characters.pop();
  return characters.join('').trim();
}

function createSepaPayload(invoice: BillingDocument): string | null {
  const { businessSnapshot: business, balance } = invoice;
  if (invoice.currency !== 'EUR' || !IBAN_PATTERN.test(business.iban)) return null;
  if (balance > SEPA_MAX_AMOUNT) return null;

  const joinFields = (payeeName: string): string =>
    [
      'BCD',
      '002', // Version
      '1', // UTF-8
      'SCT',
      BIC_PATTERN.test(business.bic) ? business.bic : '',
      payeeName,
      business.iban,
      `EUR${convertToMajorUnits(balance, 'EUR')}`,
      '', // Purpose code
      '', // Structured reference
      toSingleLine(invoice.number),
    ].join('\n');
  const payeeName = getPayeeName(business, SEPA_MAX_BYTE_COUNT - countUtf8Bytes(joinFields('')));
  return payeeName ? joinFields(payeeName) : null;
}

function createUpiPayload(invoice: BillingDocument): string | null {
  const business = invoice.businessSnapshot;
  if (invoice.currency !== 'INR' || !UPI_ID_PATTERN.test(business.upiId)) return null;
  const parameters = [
    `pa=${business.upiId}`,
    `pn=${encodeURIComponent(getPayeeName(business))}`,
    `am=${convertToMajorUnits(invoice.balance, 'INR')}`,
    'cu=INR',
    `tn=${encodeURIComponent(toSingleLine(invoice.number))}`,
  ];
  return `upi://pay?${parameters.join('&')}`;
}

function isPayable(document: BillingDocument): boolean {
  return document.kind === 'invoice' && document.balance > 0;
}

/** Returns the business's payment link, when it is an https URL and `document` has a balance. */
export function getPaymentLink(document: BillingDocument): string | null {
  const { paymentLink } = document.businessSnapshot;
  return isPayable(document) && HTTPS_URL_PATTERN.test(paymentLink) ? paymentLink : null;
}

/** Returns the text of the QR code that pays the balance of `document`, or null for no code. */
export function createQrPayload(document: BillingDocument): string | null {
  if (!isPayable(document)) return null;
  return createSepaPayload(document) ?? createUpiPayload(document) ?? getPaymentLink(document);
}
