import Big from 'big.js';

import { isCurrencyCode, type CurrencyCode } from '@/domain/currency';
import type { DecimalString } from '@/domain/decimal';
import { createLineDescription } from '@/domain/item';
import { LIMITS } from '@/domain/limits';
import { convertToMajorUnits } from '@/domain/money';

import { createCellError, getCell, type Cell } from './cell';
import { isCurrencyMark, isMarkOfCurrency } from './currencyMarks';
import type { ItemField } from './itemSchema';
import { formatLimit } from './messages';
import { getLastSeparator, parseNumber } from './numbers';
import type { Row } from './parseTable';
import type { PriceFormat } from './priceFormat';
import { splitPriceText } from './priceText';

const MAXIMUM_TAX_RATE = 100;

export function parseDescription(cell: Cell, name: string): string {
  if (createLineDescription({ name, description: cell.text }).length > LIMITS.descriptionLength) {
    throw createCellError(
      cell,
      `is too long. The name and description together can have ${formatLimit(LIMITS.descriptionLength)} characters.`,
    );
  }
  return cell.text;
}

export function parseCurrency(cell: Cell): CurrencyCode {
  const code = cell.text.normalize('NFKC').toUpperCase();
  if (!isCurrencyCode(code)) {
    throw createCellError(cell, 'is not a currency code, such as USD or EUR.');
  }
  return code;
}

export function parseUnitPrice(
  cell: Cell,
  currency: CurrencyCode,
  format: PriceFormat,
): DecimalString {
  const { numberText, affixes, isNegative } = splitPriceText(cell.text);
  const unitPrice = parseNumber(numberText, format.decimalSeparator);
  if (unitPrice === null || !affixes.every(isCurrencyMark)) {
    throw createCellError(cell, 'is not a number.');
  }
  if (isNegative) throw createCellError(cell, 'is negative. A price must be 0 or more.');

  const marks = format.currencyMark ? [...affixes, format.currencyMark] : affixes;
  if (!marks.every((mark) => isMarkOfCurrency(mark, currency))) {
    throw createCellError(
      cell,
      `is not in ${currency}. Put the code of its currency in a column headed “Currency”.`,
    );
  }
  const maximumPrice = convertToMajorUnits(LIMITS.amount, currency);
  if (new Big(unitPrice).gt(maximumPrice)) {
    throw createCellError(cell, `is more than the limit of ${maximumPrice}.`);
  }
  if (unitPrice.replace('.', '').length > LIMITS.significantDigits) {
    throw createCellError(cell, `has more than ${LIMITS.significantDigits} digits.`);
  }
  return unitPrice;
}

function parsePercentage(cell: Cell): DecimalString {
  const text = cell.text.replace(/^%|%$/, '');
  // No valid rate has a thousands group, so `9.975` and `9,975` are not ambiguous.
  const rate = parseNumber(text, getLastSeparator(text));
  if (rate === null || Number(rate) > MAXIMUM_TAX_RATE) {
    throw createCellError(cell, `is not a percentage from 0 to ${MAXIMUM_TAX_RATE}.`);
  }
  return rate;
}

/** Returns null where the row has no rate. */
export function parseTaxRate(row: Row<ItemField>): DecimalString | null {
  const rateCell = getCell(row, 'taxRate');
  if (rateCell) return parsePercentage(rateCell);

  const cell = getCell(row, 'taxRateOrAmount');
  if (!cell || row.columns.has('taxRate')) return null;
  if (!cell.header.includes('%') && !cell.text.includes('%')) {
    throw createCellError(
      cell,
      'could be a rate or an amount. Change the heading to “Tax rate” or “Tax amount”.',
    );
  }
  return parsePercentage(cell);
}

export function parseBoolean(cell: Cell): boolean {
  if (/^(yes|y|true|1)$/i.test(cell.text)) return true;
  if (/^(no|n|false|0)$/i.test(cell.text)) return false;
  throw createCellError(cell, 'is not Yes or No.');
}
