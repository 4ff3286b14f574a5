export interface CsvError {
  /** A `row` error omits one row from the result. After the other kinds the result is empty. */
  kind: 'file' | 'row' | 'ambiguousNumber';
  /** As a spreadsheet shows it: 1-based, counting title rows and empty rows. */
  rowNumber: number | null;
  /** Complete sentences, shown to the user as they are. */
  message: string;
  /** On `ambiguousNumber`: one such value, reduced to its digits and separator, as in `1.250`. */
  sampleText?: string;
}

export function createFileError(message: string, rowNumber: number | null = null): CsvError {
  return { kind: 'file', rowNumber, message };
}
