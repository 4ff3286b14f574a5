import { z } from 'zod';

import { createAmountSchema } from '@/components/form/numberSchemas';
import { createNullableTextSchema } from '@/components/form/textSchemas';
import type { CurrencyCode } from '@/domain/currency';
import type { DecimalSeparator } from '@/domain/decimal';
import { LIMITS } from '@/domain/limits';
import { formatAmountInput } from '@/domain/money';
import { PAYMENT_METHODS, type Payment } from '@/domain/payment';

interface PaymentFormValues extends Omit<Payment, 'amount' | 'note'> {
  amount: string;
  note: string;
}

export function createPaymentSchema(
  separator: DecimalSeparator,
  currency: CurrencyCode,
): z.ZodType<Payment, PaymentFormValues> {
  return z.object({
    id: z.string(),
    invoiceId: z.string(),
    date: z.string(),
    amount: createAmountSchema(separator, currency).refine(
      (amount) => amount > 0,
      'Enter an amount above 0.',
    ),
    method: z.enum(PAYMENT_METHODS),
    note: createNullableTextSchema(LIMITS.sentenceLength),
  });
}

export function toPaymentFormValues(
  payment: Payment,
  separator: DecimalSeparator,
  currency: CurrencyCode,
): PaymentFormValues {
  const amount = payment.amount > 0 ? formatAmountInput(payment.amount, currency, separator) : '';
  return { ...payment, amount, note: payment.note ?? '' };
}
