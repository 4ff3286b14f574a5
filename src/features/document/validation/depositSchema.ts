import { z } from 'zod';

import { createAmountSchema, createRateSchema } from '@/components/form/numberSchemas';
import type { FieldSchema } from '@/components/form/textSchemas';
import type { DecimalSeparator } from '@/domain/decimal';
import type { Deposit } from '@/domain/totals';
import type { DocumentDraft } from '@/stores/draftStore';

const ZERO_DEPOSIT_MESSAGE = 'Enter the deposit, or choose None.';

export function createDepositSchema(
  separator: DecimalSeparator,
  { depositType, currency }: Pick<DocumentDraft, 'depositType' | 'currency'>,
): FieldSchema<Deposit> {
  switch (depositType) {
    case 'none':
      return z.string().transform((): Deposit => ({ type: 'none' }));
    case 'percent':
      return createRateSchema(separator)
        .refine((rate) => rate !== '0', ZERO_DEPOSIT_MESSAGE)
        .transform((rate): Deposit => ({ type: 'percent', rate }));
    case 'fixed':
      return createAmountSchema(separator, currency)
        .refine((amount) => amount > 0, ZERO_DEPOSIT_MESSAGE)
        .transform((amount): Deposit => ({ type: 'fixed', amount }));
  }
}
