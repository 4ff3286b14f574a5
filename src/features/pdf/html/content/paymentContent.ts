import { formatIban } from '@/domain/business';

import type { ContentSource } from './contentSource';
import { createQrPayload, getPaymentLink } from './qrPayload';
import { normalizeText } from './userText';

export interface PaymentContent {
  instructions: string;
  /** The account holder, IBAN, BIC and UPI ID, one on each line. */
  account: string;
  link: string | null;
  qrPayload: string | null;
}

function formatAccount({ document, labels }: ContentSource): string {
  const { accountHolder, iban, bic, upiId } = document.businessSnapshot;
  const lines = [
    iban && `IBAN ${formatIban(iban)}`,
    iban && bic && `BIC ${bic}`,
    upiId && document.currency === 'INR' && `UPI ${upiId}`,
  ].filter(Boolean);
  if (lines.length > 0 && accountHolder) lines.unshift(`${labels.accountHolder} ${accountHolder}`);
  return lines.join('\n');
}

/** Returns how to pay, or null for an estimate that asks for no deposit. */
export function createPaymentContent(source: ContentSource): PaymentContent | null {
  const { document } = source;
  if (document.kind === 'estimate' && document.deposit.type === 'none') return null;
  return {
    instructions: normalizeText(document.businessSnapshot.paymentInstructions),
    account: formatAccount(source),
    link: getPaymentLink(document),
    qrPayload: createQrPayload(document),
  };
}
