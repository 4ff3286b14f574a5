import type { ColumnAliases } from './columns';

export interface TableSchema<Field extends string> {
  aliases: ColumnAliases<Field>;
  /** A header row has a column for at least one of these. */
  nameFields: Field[];
  /** The fields that a spreadsheet's total row may fill, besides unrecognised columns. */
  summableFields: Field[];
}
