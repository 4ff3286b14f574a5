import type { CsvError } from '../csvError';
import { describeCell } from './messages';
import type { Row, Table } from './parseTable';

const TOTAL_LABEL = /^(sub-?|grand )?totals?:?$/i;

/** Rejects one row. `message` is shown to the user, and continues "In row 4, …". */
export class RowError extends Error {}

/** An unquoted delimiter inside a value shifts every later value into the wrong column. */
function assertRowWidth(values: string[], columnCount: number): void {
  const text = values.slice(columnCount).join(' ').trim();
  if (text === '') return;
  throw new RowError(
    `${describeCell({ header: 'the text', text })} comes after the last column. Put quotation marks around any value that contains a comma or semicolon.`,
  );
}

/** A client or item that is named "Total" passes: it has no other value, or one that is no sum. */
function assertNotTotalRow<Field extends string>(row: Row<Field>, summableFields: Field[]): void {
  const labelIndex = row.values.findIndex((value) => value !== '');
  const label = row.values[labelIndex]?.trim() ?? '';
  if (!TOTAL_LABEL.test(label)) return;

  const valueIndexes = row.values.flatMap((value, index) =>
    index > labelIndex && value.trim() !== '' ? index : [],
  );
  const hasDetails = [...row.columns].some(
    ([field, { index }]) => valueIndexes.includes(index) && !summableFields.includes(field),
  );
  if (valueIndexes.length > 0 && !hasDetails) {
    throw new RowError(`“${label}” looks like a sum of other rows.`);
  }
}

/** Returns the result of `parseRow` for each valid row, and one error for each other row. */
export function parseRows<Field extends string, Result>(
  table: Table<Field>,
  parseRow: (row: Row<Field>) => Result,
): { results: Result[]; errors: CsvError[] } {
  const results: Result[] = [];
  const errors: CsvError[] = [];
  for (const row of table.rows) {
    try {
      assertRowWidth(row.values, table.headers.length);
      assertNotTotalRow(row, table.schema.summableFields);
      results.push(parseRow(row));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      const { rowNumber } = row;
      errors.push({ kind: 'row', rowNumber, message: `In row ${rowNumber}, ${error.message}` });
    }
  }
  return { results, errors };
}
