import { z } from 'zod';

import { createRateSchema, createUnitPriceSchema } from '@/components/form/numberSchemas';
import { createNullableTextSchema, createTextSchema } from '@/components/form/textSchemas';
import type { BusinessProfile } from '@/domain/business';
import { formatCount } from '@/domain/countText';
import type { CurrencyCode } from '@/domain/currency';
import { formatDecimalInput, type DecimalSeparator } from '@/domain/decimal';
import { createLineDescription, getItemDefaults, type Item } from '@/domain/item';
import { LIMITS } from '@/domain/limits';
import { formatUnitPriceInput } from '@/domain/money';

export interface ItemFormValues extends Omit<Item, 'description' | 'unit'> {
  description: string;
  unit: string;
}

export function createItemSchema(
  separator: DecimalSeparator,
  currency: CurrencyCode,
): z.ZodType<Item, ItemFormValues> {
  return z
    .object({
      id: z.string(),
      name: createTextSchema(LIMITS.nameLength).min(1, 'Enter the item’s name.'),
      description: createNullableTextSchema(LIMITS.descriptionLength),
      unitPrice: createUnitPriceSchema(separator, currency),
      priceIncludesTax: z.boolean(),
      unit: createNullableTextSchema(LIMITS.labelLength),
      taxRate: createRateSchema(separator),
      currency: z.string(),
    })
    .refine((item) => createLineDescription(item).length <= LIMITS.descriptionLength, {
      path: ['description'],
      error: `Use ${formatCount(LIMITS.descriptionLength, 'character')} or fewer for the name and description together.`,
    });
}

export function toItemFormValues(item: Item, separator: DecimalSeparator): ItemFormValues {
  return {
    ...item,
    description: item.description ?? '',
    unit: item.unit ?? '',
    unitPrice: formatUnitPriceInput(item.unitPrice, item.currency, separator),
    taxRate: formatDecimalInput(item.taxRate, separator),
  };
}

export function createNewItemValues(
  id: string,
  profile: BusinessProfile,
  separator: DecimalSeparator,
): ItemFormValues {
  const emptyItem = {
    id,
    name: '',
    description: null,
    unit: null,
    unitPrice: '0',
    ...getItemDefaults(profile),
  };
  return { ...toItemFormValues(emptyItem, separator), unitPrice: '' };
}
