import { formatIban, type BusinessSnapshot } from '@/domain/business';
import type { CalendarDate } from '@/domain/calendarDate';
import { getDocumentLocale, type BillingDocument } from '@/domain/document';
import { createDocumentFormatter } from '@/domain/documentFormatter';

import { REMINDER_TEXTS } from './reminderTexts';

/**
 * Returns a payment reminder in the invoice's language. It takes the payment details from the
 * current `business`, because the invoice's snapshot may name an account that has since closed.
 */
export function createReminderMessage(
  invoice: BillingDocument,
  business: BusinessSnapshot,
  today: CalendarDate,
): { subject: string; message: string } {
  const { number } = invoice;
  const text = REMINDER_TEXTS[invoice.language];
  const formatter = createDocumentFormatter(invoice.currency, getDocumentLocale(invoice));
  const balance = formatter.formatAmount(invoice.balance);
  const dueDate = invoice.dueDate ?? invoice.issueDate;
  const formatRequest = today > dueDate ? text.formatOverdue : text.formatUpcoming;

  const paymentLines = [business.paymentInstructions, business.paymentLink];
  if (business.iban && !business.paymentInstructions.replace(/\s/g, '').includes(business.iban)) {
    paymentLines.push(`IBAN ${formatIban(business.iban)}`);
  }
  if (business.upiId && invoice.currency === 'INR') paymentLines.push(`UPI ${business.upiId}`);

  const paragraphs = [
    text.formatGreeting(invoice.clientSnapshot.name),
    formatRequest({
      number,
      balance: formatter.identifiesCurrency ? balance : `${balance} (${invoice.currency})`,
      dueDate: formatter.formatDate(dueDate),
    }),
    paymentLines.filter(Boolean).join('\n'),
    text.alreadyPaid,
    `${text.closing}\n${business.name}`.trim(),
  ];
  return { subject: text.formatSubject(number), message: paragraphs.filter(Boolean).join('\n\n') };
}
