import Big from 'big.js';

import type { BusinessProfile } from './business';
import type { CurrencyCode } from './currency';
import type { DecimalString } from './decimal';
import { LIMITS } from './limits';

export interface Item {
  id: string;
  name: string;
  description: string | null;
  unitPrice: DecimalString;
  priceIncludesTax: boolean;
  unit: string | null;
  taxRate: DecimalString;
  currency: CurrencyCode;
}

export function getItemDefaults(
  profile: BusinessProfile,
): Pick<Item, 'currency' | 'taxRate' | 'priceIncludesTax'> {
  return {
    currency: profile.defaultCurrency,
    taxRate: profile.chargesTax ? profile.defaultTaxRate : '0',
    priceIncludesTax: profile.chargesTax && profile.defaultPricesIncludeTax,
  };
}

/** Returns the item's unit price for a document whose prices do or do not include tax. */
export function convertItemPrice(item: Item, pricesIncludeTax: boolean): DecimalString {
  if (item.priceIncludesTax === pricesIncludeTax) return item.unitPrice;
  const taxFactor = new Big(item.taxRate).div(100).plus(1);
  const unitPrice = new Big(item.unitPrice);
  const convertedPrice = pricesIncludeTax ? unitPrice.times(taxFactor) : unitPrice.div(taxFactor);
  return convertedPrice.round(LIMITS.fractionDigits, Big.roundHalfUp).toFixed();
}

/** Returns the item's name, followed by its description on a second line. */
export function createLineDescription(item: Pick<Item, 'name' | 'description'>): string {
  return item.description ? `${item.name}\n${item.description}` : item.name;
}

/** The inverse of `createLineDescription`. */
export function splitLineDescription(text: string): Pick<Item, 'name' | 'description'> {
  const [firstLine = '', ...otherLines] = text.trim().split('\n');
  return { name: firstLine.trim(), description: otherLines.join('\n').trim() || null };
}
