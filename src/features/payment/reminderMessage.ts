import type { CalendarDate } from '@/domain/calendarDate';
import { getDocumentLocale, type BillingDocument } from '@/domain/document';
import { createDocumentFormatter } from '@/domain/documentFormatter';

import { REMINDER_TEXTS } from './reminderTexts';

/** Returns a payment reminder in the invoice's language, with the payment details on its PDF. */
export function createReminderMessage(
  invoice: BillingDocument,
  today: CalendarDate,
): { subject: string; message: string } {
  const { number, businessSnapshot: business } = invoice;
  const text = REMINDER_TEXTS[invoice.language];
  const formatter = createDocumentFormatter(invoice.currency, getDocumentLocale(invoice));
  const balance = formatter.formatAmount(invoice.balance);
  const dueDate = invoice.dueDate ?? invoice.issueDate;
  const formatRequest = today > dueDate ? text.formatOverdue : text.formatUpcoming;

  const paymentLines = [business.paymentInstructions, business.paymentLink];
  if (business.iban && !business.paymentInstructions.replace(/\s/g, '').includes(business.iban)) {
    paymentLines.push(`IBAN ${business.iban}`);
  }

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
