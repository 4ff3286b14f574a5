import { useWatch } from 'react-hook-form';

import type { LineTotals, PricedLine } from '@/domain/totals';
import { useServices } from '@/services/ServicesContext';
import type { LineDraft } from '@/stores/draftStore';

import type { DocumentForm } from './useDocumentForm';
import { getLineNumberSchema, type DraftPricing } from '../validation/lineSchema';

export interface DraftLine {
  line: LineDraft;
  pricing: DraftPricing;
  /** Undefined while the line's numbers are incomplete or invalid. */
  numbers: (PricedLine & { totals: LineTotals }) | undefined;
}

/** Follows one line of the form. Returns null for the render in which that line is removed. */
export function useDraftLine({ control }: DocumentForm, index: number): DraftLine | null {
  const { decimalSeparator } = useServices().locale;
  // `compute` compares by value, so a change to line 10 does not re-render line 1.
  const line = useWatch({
    control,
    name: `lines.${index}`,
    compute: (value?: LineDraft) => value && { ...value },
  });
  const [currency, chargesTax, pricesIncludeTax] = useWatch({
    control,
    name: ['currency', 'chargesTax', 'pricesIncludeTax'],
  });
  if (!line) return null;

  const pricing = { currency, chargesTax, pricesIncludeTax };
  return {
    line,
    pricing,
    numbers: getLineNumberSchema(decimalSeparator, pricing).safeParse(line).data,
  };
}
