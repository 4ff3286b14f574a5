import { getOrCreate } from '@/domain/cache';
import type { CurrencyCode } from '@/domain/currency';
import type { DecimalSeparator } from '@/domain/decimal';
import type { MinorUnits } from '@/domain/money';
import {
  calculatePortion,
  sumLineTotals,
  type DocumentTotals,
  type LineTotals,
} from '@/domain/totals';
import type { DocumentDraft } from '@/stores/draftStore';

import { createDepositSchema } from './validation/depositSchema';
import { getLineNumberSchema } from './validation/lineSchema';

export interface DraftTotals extends Pick<DocumentTotals, 'subtotal' | 'taxGroups' | 'total'> {
  currency: CurrencyCode;
  pricesIncludeTax: boolean;
  deposit: MinorUnits;
}

/**
 * Returns a function that totals a draft, leaving out lines whose numbers are incomplete or
 * invalid. It caches each line's result, so a keystroke parses only the line that changed.
 */
export function createDraftTotalsCalculator(
  separator: DecimalSeparator,
): (draft: DocumentDraft) => DraftTotals {
  const lineCache = new Map<string, LineTotals | null>();

  return (draft) => {
    const { currency, chargesTax, pricesIncludeTax } = draft;
    const lineSchema = getLineNumberSchema(separator, draft);
    const pricingKey = `${currency}\n${chargesTax}\n${pricesIncludeTax}`;
    const lineTotals = draft.lines.map((line) => {
      const key = `${pricingKey}\n${line.quantity}\n${line.unitPrice}\n${line.taxRate}\n${line.discountType}\n${line.discountValue}`;
      return getOrCreate(lineCache, key, () => lineSchema.safeParse(line).data?.totals ?? null);
    });

    const { subtotal, taxGroups, total } = sumLineTotals(
      lineTotals.filter((line) => line !== null),
    );
    const deposit = createDepositSchema(separator, draft).safeParse(draft.depositValue).data;
    return {
      currency,
      pricesIncludeTax,
      subtotal,
      taxGroups,
      total,
      deposit: deposit ? calculatePortion(total, deposit) : 0,
    };
  };
}
