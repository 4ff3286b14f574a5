import type { DecimalSeparator } from '@/domain/decimal';

import { createFileError, type CsvError } from '../csvError';
import { getCell, type Cell } from './cell';
import { GROSS_PRICE_ALIASES, NET_PRICE_ALIASES, type ItemField } from './itemSchema';
import { describeCell, describeMissingColumn } from './messages';
import { inferDecimalSeparator, parseNumber } from './numbers';
import type { Row, Table } from './parseTable';
import { splitPriceText } from './priceText';

/** What the price column's header and values say about every price in it. */
export interface PriceFormat {
  decimalSeparator: DecimalSeparator;
  currencyMark: string | null;
  /** Null where the header does not say. */
  includesTax: boolean | null;
}

function createAmbiguityError(cell: Cell, rowNumber: number): CsvError {
  const sampleText = splitPriceText(cell.text).numberText;
  const readings = `${parseNumber(sampleText, ',')} or ${parseNumber(sampleText, '.')}`;
  const message = `In row ${rowNumber}, ${describeCell(cell)} could mean ${readings}.`;
  return { kind: 'ambiguousNumber', rowNumber, message, sampleText };
}

/** The prices decide. `userSeparator` applies only where they imply no separator, or both. */
function chooseDecimalSeparator(
  rows: Row<ItemField>[],
  userSeparator: DecimalSeparator | undefined,
): { separator: DecimalSeparator } | { error: CsvError } {
  const prices = rows.flatMap((row) => {
    const cell = getCell(row, 'price');
    if (!cell) return [];
    const separator = inferDecimalSeparator(splitPriceText(cell.text).numberText);
    return { cell, rowNumber: row.rowNumber, separator };
  });
  const hasDecimalPoint = prices.some(({ separator }) => separator === '.');
  const hasDecimalComma = prices.some(({ separator }) => separator === ',');
  if (hasDecimalPoint !== hasDecimalComma) return { separator: hasDecimalPoint ? '.' : ',' };

  const ambiguousPrice = prices.find(({ separator }) => separator === 'ambiguous');
  if (ambiguousPrice && !userSeparator) {
    return { error: createAmbiguityError(ambiguousPrice.cell, ambiguousPrice.rowNumber) };
  }
  return { separator: userSeparator ?? '.' };
}

function inferIncludesTax(alias: string): boolean | null {
  if (GROSS_PRICE_ALIASES.includes(alias)) return true;
  return NET_PRICE_ALIASES.includes(alias) ? false : null;
}

export function inferPriceFormat(
  table: Table<ItemField>,
  userSeparator: DecimalSeparator | undefined,
): PriceFormat | { error: CsvError } {
  const column = table.columns.get('price');
  if (!column) return { error: createFileError(describeMissingColumn('Price')) };
  const choice = chooseDecimalSeparator(table.rows, userSeparator);
  if ('error' in choice) return choice;
  return {
    decimalSeparator: choice.separator,
    currencyMark: column.currencyMark,
    includesTax: inferIncludesTax(column.alias),
  };
}
