import { parse } from 'papaparse';

import { LIMITS } from '@/domain/limits';

import { createFileError, type CsvError } from '../csvError';
import type { Columns } from './columns';
import { findHeader } from './findHeader';
import { describeMissingColumn, formatLimit } from './messages';
import type { TableSchema } from './tableSchema';

export interface Row<Field extends string> {
  rowNumber: number;
  values: string[];
  columns: Columns<Field>;
}

export interface Table<Field extends string> {
  schema: TableSchema<Field>;
  /** Every cell of the header row, recognised or not. */
  headers: string[];
  columns: Columns<Field>;
  rows: Row<Field>[];
}

/** Tab is first so that a file of one column, where all tie, is not split at a name's comma. */
const DELIMITERS = ['\t', ',', ';', '|'];

/** Excel reads a first line of `sep=;` as the delimiter, and does not show it as a row. */
const DELIMITER_LINE = /^\uFEFF?"?sep=(.).*\n/i;

function isDataRow(values: string[], headers: string[]): boolean {
  const isEmpty = values.every((value) => value.trim() === '');
  const isRepeatedHeader = headers.every((header, index) => header === values[index]);
  return !isEmpty && !isRepeatedHeader;
}

/** Splits `fileText` into the data rows below its header. */
export function parseTable<Field extends string>(
  fileText: string,
  schema: TableSchema<Field>,
): Table<Field> | { error: CsvError } {
  if (fileText.trim() === '') {
    return { error: createFileError('This file is empty. Choose another file.') };
  }

  const normalizedText = fileText.replace(/\r\n?/g, '\n');
  const declaredDelimiter = DELIMITER_LINE.exec(normalizedText)?.[1];
  const text = normalizedText.replace(DELIMITER_LINE, '');

  const header = findHeader(text, declaredDelimiter ? [declaredDelimiter] : DELIMITERS, schema);
  if (!header) return { error: createFileError(describeMissingColumn('Name')) };

  const { delimiter, rowIndex, columns } = header;
  const { data, errors } = parse<string[]>(text, { delimiter, newline: '\n' });
  // An unclosed quote joins the following rows to its cell, so no later row can be trusted.
  const [quoteError] = errors;
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    const message = `Row ${rowNumber} has a cell that starts with a quotation mark (") but does not end with one. Close or remove the quotation mark and try again.`;
    return { error: createFileError(message, rowNumber) };
  }

  const headers = data[rowIndex] ?? [];
  const rows = data
    .map((values, index) => ({ rowNumber: index + 1, values, columns }))
    .slice(rowIndex + 1)
    .filter(({ values }) => isDataRow(values, headers));
  if (rows.length > LIMITS.csvRowCount) {
    const message = `This file has more than ${formatLimit(LIMITS.csvRowCount)} rows. Split it into smaller files and import each one.`;
    return { error: createFileError(message) };
  }
  return { schema, headers, columns, rows };
}
