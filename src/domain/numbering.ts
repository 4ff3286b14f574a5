const SEQUENCE_DIGIT_COUNT = 4;

/** The profile fields that number each kind of document. */
export const NUMBERING_FIELDS = {
  invoice: { prefix: 'invoicePrefix', sequence: 'nextInvoiceSeq' },
  estimate: { prefix: 'estimatePrefix', sequence: 'nextEstimateSeq' },
} as const;

export function formatDocumentNumber(prefix: string, sequence: number): string {
  return prefix + String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0');
}

/** Returns the key under which two document numbers count as duplicates. */
export function createNumberKey(documentNumber: string): string {
  return documentNumber.normalize('NFC').trim().toLowerCase();
}
