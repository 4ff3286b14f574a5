import type { CurrencyCode } from '@/domain/currency';
import type { DecimalSeparator, DecimalString } from '@/domain/decimal';
import type { Item } from '@/domain/item';
import { LIMITS } from '@/domain/limits';

import type { CsvError } from './csvError';
import { createEmptyCellError, getCell, parseSingleLineText } from './parsing/cell';
import {
  parseBoolean,
  parseCurrency,
  parseDescription,
  parseTaxRate,
  parseUnitPrice,
} from './parsing/itemFields';
import { ITEM_SCHEMA, type ItemField } from './parsing/itemSchema';
import { parseRows } from './parsing/parseRows';
import { parseTable, type Row } from './parsing/parseTable';
import { inferPriceFormat, type PriceFormat } from './parsing/priceFormat';

/** `currency`, `taxRate` and `priceIncludesTax` apply where the file gives no such value. */
interface ItemCsvOptions {
  currency: CurrencyCode;
  taxRate: DecimalString;
  priceIncludesTax?: boolean;
  /** The user's answer to an `ambiguousNumber` error. Ignored where the file's prices decide. */
  decimalSeparator?: DecimalSeparator;
}

interface ItemCsvResult {
  items: Omit<Item, 'id'>[];
  errors: CsvError[];
}

function parseItemRow(
  row: Row<ItemField>,
  priceFormat: PriceFormat,
  options: ItemCsvOptions,
): Omit<Item, 'id'> {
  const nameCell = getCell(row, 'name');
  if (!nameCell) throw createEmptyCellError(row, ['name']);
  const priceCell = getCell(row, 'price');
  if (!priceCell) throw createEmptyCellError(row, ['price']);
  const descriptionCell = getCell(row, 'description');
  const currencyCell = getCell(row, 'currency');
  const includesTaxCell = getCell(row, 'priceIncludesTax');
  const unitCell = getCell(row, 'unit');

  const name = parseSingleLineText(nameCell, LIMITS.nameLength);
  const currency = currencyCell ? parseCurrency(currencyCell) : options.currency;
  const includesTaxByDefault = priceFormat.includesTax ?? options.priceIncludesTax ?? false;
  return {
    name,
    description: descriptionCell && parseDescription(descriptionCell, name),
    unitPrice: parseUnitPrice(priceCell, currency, priceFormat),
    priceIncludesTax: includesTaxCell ? parseBoolean(includesTaxCell) : includesTaxByDefault,
    unit: unitCell && parseSingleLineText(unitCell, LIMITS.labelLength),
    taxRate: parseTaxRate(row) ?? options.taxRate,
    currency,
  };
}

/** Returns the valid items in file order, duplicates included, and an error for each bad row. */
export function parseItemCsv(text: string, options: ItemCsvOptions): ItemCsvResult {
  const table = parseTable(text, ITEM_SCHEMA);
  if ('error' in table) return { items: [], errors: [table.error] };
  const priceFormat = inferPriceFormat(table, options.decimalSeparator);
  if ('error' in priceFormat) return { items: [], errors: [priceFormat.error] };
  const { results, errors } = parseRows(table, (row) => parseItemRow(row, priceFormat, options));
  return { items: results, errors };
}
