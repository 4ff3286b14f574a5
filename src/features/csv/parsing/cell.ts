import { unescapeFormula } from '../formulaEscape';
import { describeCell, formatLimit } from './messages';
import { RowError } from './parseRows';
import type { Row } from './parseTable';

export interface Cell {
  header: string;
  /** Trimmed, and never empty. */
  text: string;
}

/** Quotes that Papa Parse keeps: after a space, and in `="01970"`, which guards a leading zero. */
const QUOTED_VALUE = /^(?: +|=)"([^"]*)" *$/;

/** Returns null where the file has no column for `field`, or the cell is empty. */
export function getCell<Field extends string>(row: Row<Field>, field: NoInfer<Field>): Cell | null {
  const column = row.columns.get(field);
  if (!column) return null;
  const value = row.values[column.index] ?? '';
  const text = unescapeFormula(value.replace(QUOTED_VALUE, '$1').trim());
  return text === '' ? null : { header: column.header, text };
}

/** Names the first of `fields` that the file has a column for. */
export function createEmptyCellError<Field extends string>(
  row: Row<Field>,
  fields: NoInfer<Field>[],
): RowError {
  const [header] = fields.flatMap((field) => row.columns.get(field)?.header ?? []);
  return new RowError(`${header} is empty.`);
}

/** `cause` continues a sentence whose subject is the cell, as in "is not a number." */
export function createCellError(cell: Cell, cause: string): RowError {
  return new RowError(`${describeCell(cell)} ${cause}`);
}

export function parseMultilineText(cell: Cell, maximumLength: number): string {
  if (cell.text.length > maximumLength) {
    throw createCellError(cell, `is longer than ${formatLimit(maximumLength)} characters.`);
  }
  return cell.text;
}

export function parseSingleLineText(cell: Cell, maximumLength: number): string {
  return parseMultilineText(cell, maximumLength).replaceAll('\n', ' ');
}
