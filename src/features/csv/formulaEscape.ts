/**
 * Matches the cells that an export prefixes with an apostrophe, so that a spreadsheet does not
 * evaluate them. A plain negative number is exempt. Text that already looks escaped (`'=A1`) is
 * escaped again, which makes `unescapeFormula` an exact inverse.
 */
export const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)['\s]*[-=+@\t\r－＝＋＠]/;

export function unescapeFormula(text: string): string {
  const isEscaped = text.startsWith("'") && FORMULA_PATTERN.test(text.slice(1));
  return isEscaped ? text.slice(1) : text;
}
