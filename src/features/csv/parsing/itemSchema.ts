import type { TableSchema } from './tableSchema';

function createPriceAliases(qualifiers: string[]): string[] {
  return qualifiers.flatMap((qualifier) =>
    ['tax', 'VAT', 'GST'].map((taxName) => `Price ${qualifier} ${taxName}`),
  );
}

export const NET_PRICE_ALIASES = ['Net price', ...createPriceAliases(['excl', 'ex'])];
export const GROSS_PRICE_ALIASES = ['Gross price', ...createPriceAliases(['incl', 'inc'])];

const ITEM_ALIASES = {
  name: [
    'Item name',
    'Product/Service name',
    'Product name',
    'Service name',
    'Name',
    'Item',
    'Product/Service',
    'Product',
    'Service',
  ],
  description: ['Sales description', 'Description', 'Item description', 'Notes'],
  price: [
    'Unit price',
    'Sales price/Rate',
    'Sales price',
    'Selling price',
    'Price',
    'Rate',
    ...NET_PRICE_ALIASES,
    ...GROSS_PRICE_ALIASES,
    // Last, because beside a price column these hold the purchase cost.
    'Unit cost',
    'Cost',
  ],
  currency: ['Currency', 'Currency code'],
  unit: ['Unit', 'Unit of measure', 'Usage unit'],
  taxRate: ['Tax rate', 'VAT rate', 'GST rate', 'Tax percentage', 'Tax rate 1'],
  taxRateOrAmount: ['Tax', 'VAT', 'GST'],
  priceIncludesTax: ['Price includes tax'],
};

export type ItemField = keyof typeof ITEM_ALIASES;

export const ITEM_SCHEMA: TableSchema<ItemField> = {
  aliases: ITEM_ALIASES,
  nameFields: ['name'],
  summableFields: ['price', 'taxRate', 'taxRateOrAmount'],
};
