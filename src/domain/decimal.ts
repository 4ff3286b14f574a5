import Big from 'big.js';

/** An exact, non-negative decimal number with a point and no grouping, such as `9.975`. */
export type DecimalString = string;

export type DecimalSeparator = '.' | ',';

export type DecimalParseResult = { value: DecimalString } | { error: 'invalid' | 'ambiguous' };

const ARABIC_DECIMAL_SEPARATOR = '\u066B';
const ARABIC_AND_PERSIAN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const GROUPING_ONLY_CHARACTERS = /[\s'\u2018\u2019\u02BC\u066C]+/g;
const FULL_WIDTH_FORMS = /[\uFF0C-\uFF19]/g;
const DIRECTION_MARKS = /[\u200E\u200F\u061C]/g;
const SINGLE_THOUSANDS_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Ungrouped digits, Western grouping (1,234,567) and Indian grouping (12,34,567). */
const INTEGER_PATTERNS = [
  /^\d*$/,
  /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/,
  /^[1-9]\d?([., ])(\d{2}\1)+\d{3}$/,
];

function normalizeNumberText(text: string, decimalSeparator: DecimalSeparator): string {
  return (
    text
      .replace(FULL_WIDTH_FORMS, (character) => character.normalize('NFKC'))
      .replace(DIRECTION_MARKS, '')
      .trim()
      // Both digit blocks start at a multiple of 16.
      .replace(ARABIC_AND_PERSIAN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(ARABIC_DECIMAL_SEPARATOR, decimalSeparator)
      .replace(GROUPING_ONLY_CHARACTERS, ' ')
  );
}

/** Splits at the last point or comma, unless that character repeats and is therefore grouping. */
function splitAtDecimalSeparator(text: string): [integerPart: string, fractionPart: string] {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (index === -1 || text.indexOf(text.charAt(index)) !== index) return [text, ''];
  return [text.slice(0, index), text.slice(index + 1)];
}

/**
 * Parses a typed, non-negative number without rounding it. Either `.` or `,` may separate the
 * fraction. A lone separator that differs from `decimalSeparator` and could be grouping (`1,250`
 * where `decimalSeparator` is `.`) is ambiguous.
 */
export function parseDecimalInput(
  text: string,
  decimalSeparator: DecimalSeparator,
): DecimalParseResult {
  const normalizedText = normalizeNumberText(text, decimalSeparator);
  if (SINGLE_THOUSANDS_GROUP.test(normalizedText) && !normalizedText.includes(decimalSeparator)) {
    return { error: 'ambiguous' };
  }

  const [integerPart, fractionPart] = splitAtDecimalSeparator(normalizedText);
  const isWellFormed =
    (integerPart !== '' || fractionPart !== '') &&
    INTEGER_PATTERNS.some((pattern) => pattern.test(integerPart)) &&
    /^\d*$/.test(fractionPart);
  if (!isWellFormed) return { error: 'invalid' };

  return { value: new Big(`${integerPart.replace(/\D/g, '')}.${fractionPart}`).toFixed() };
}

export function countFractionDigits(value: DecimalString): number {
  const pointIndex = value.indexOf('.');
  return pointIndex === -1 ? 0 : value.length - pointIndex - 1;
}

/** Returns field text that `parseDecimalInput` reads back as `value`. */
export function formatDecimalInput(
  value: DecimalString,
  decimalSeparator: DecimalSeparator,
  minimumFractionDigits = 0,
): string {
  const fractionDigits = Math.max(minimumFractionDigits, countFractionDigits(value));
  return new Big(value).toFixed(fractionDigits).replace('.', decimalSeparator);
}
