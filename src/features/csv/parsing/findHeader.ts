import { parse } from 'papaparse';

import { createColumnMatcher, type Columns } from './columns';
import type { TableSchema } from './tableSchema';

interface Header<Field extends string> {
  delimiter: string;
  rowIndex: number;
  columns: Columns<Field>;
}

const SEARCHED_ROW_COUNT = 50;
const SEARCHED_CHARACTER_COUNT = 20_000;

/**
 * Returns the delimiter and row that give the most recognised columns; a tie goes to the earlier
 * of each. Papa Parse's own guess compares row lengths, which title rows and decimal commas skew.
 */
export function findHeader<Field extends string>(
  text: string,
  delimiters: string[],
  schema: TableSchema<Field>,
): Header<Field> | null {
  const matchColumns = createColumnMatcher(schema.aliases);
  const candidates = delimiters.flatMap((delimiter) => {
    const { data } = parse<string[]>(text.slice(0, SEARCHED_CHARACTER_COUNT), {
      delimiter,
      newline: '\n',
      preview: SEARCHED_ROW_COUNT,
    });
    return data.map((values, rowIndex) => ({ delimiter, rowIndex, columns: matchColumns(values) }));
  });
  const [bestCandidate] = candidates
    .filter(({ columns }) => schema.nameFields.some((field) => columns.has(field)))
    .sort((first, second) => second.columns.size - first.columns.size);
  return bestCandidate ?? null;
}
