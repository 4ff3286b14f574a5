import { z } from 'zod';

import { formatCount } from '@/domain/countText';
import { getCurrency, type CurrencyCode } from '@/domain/currency';
import {
  countFractionDigits,
  formatDecimalInput,
  parseDecimalInput,
  type DecimalSeparator,
  type DecimalString,
} from '@/domain/decimal';
import { LIMITS } from '@/domain/limits';
import {
  formatCurrencyAmount,
  formatDecimal,
  convertToMajorUnits,
  convertToMinorUnits,
  type MinorUnits,
} from '@/domain/money';

import type { FieldSchema } from './textSchemas';

interface DecimalRules {
  fractionDigits?: number;
  /** The message for an empty field. Without one, an empty field means 0. */
  requiredMessage?: string;
}

function describeAmbiguity(text: string, separator: DecimalSeparator): string {
  const parseResult = parseDecimalInput(text, separator === '.' ? ',' : '.');
  const fraction = 'value' in parseResult ? formatDecimalInput(parseResult.value, separator) : text;
  return `This can be read two ways. Type ${text.replace(/[.,]/, '')} or ${fraction}.`;
}

function parseDecimalField(
  text: string,
  separator: DecimalSeparator,
  { fractionDigits = LIMITS.fractionDigits, requiredMessage }: DecimalRules,
): { value: DecimalString } | { message: string } {
  if (text === '') return requiredMessage ? { message: requiredMessage } : { value: '0' };
  if (/^[-−]/.test(text)) return { message: 'This can’t be negative.' };

  const result = parseDecimalInput(text, separator);
  if ('error' in result) {
    const isAmbiguous = result.error === 'ambiguous';
    return {
      message: isAmbiguous
        ? describeAmbiguity(text, separator)
        : 'Enter just the number, in digits.',
    };
  }
  if (countFractionDigits(result.value) <= fractionDigits) return result;
  if (fractionDigits === 0) return { message: 'Enter a whole number.' };
  return { message: `Use at most ${formatCount(fractionDigits, 'decimal place')}.` };
}

/** `ignoredSigns` matches a sign that users add out of habit, such as `%` after a rate. */
function createDecimalSchema(
  separator: DecimalSeparator,
  rules: DecimalRules,
  ignoredSigns?: RegExp,
): FieldSchema<DecimalString> {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const numberText = ignoredSigns ? text.replace(ignoredSigns, '').trim() : text;
      const result = parseDecimalField(numberText, separator, rules);
      if ('value' in result) return result.value;
      context.addIssue({ code: 'custom', message: result.message, continue: false });
      return z.NEVER;
    });
}

function hasDisplayablePrecision(value: DecimalString): boolean {
  return value.replace('.', '').length <= LIMITS.significantDigits;
}

const PRECISION_MESSAGE = `Use at most ${LIMITS.significantDigits} digits.`;

export function describeAmountLimit(currency: CurrencyCode): string {
  return `This amount is too large. The most is ${formatCurrencyAmount(LIMITS.amount, currency, 'en')}.`;
}

function createMoneySchema(
  separator: DecimalSeparator,
  currency: CurrencyCode,
  rules: DecimalRules,
): FieldSchema<DecimalString> {
  const maximum = Number(convertToMajorUnits(LIMITS.amount, currency));
  return createDecimalSchema(separator, rules, /^\p{Sc}|\p{Sc}$/u).refine(
    (value) => Number(value) <= maximum,
    { error: () => describeAmountLimit(currency) },
  );
}

export function createQuantitySchema(separator: DecimalSeparator): FieldSchema<DecimalString> {
  return createDecimalSchema(separator, { requiredMessage: 'Enter a quantity.' })
    .refine((value) => value !== '0', 'Enter a quantity above 0.')
    .refine(hasDisplayablePrecision, PRECISION_MESSAGE);
}

export function createUnitPriceSchema(
  separator: DecimalSeparator,
  currency: CurrencyCode,
): FieldSchema<DecimalString> {
  return createMoneySchema(separator, currency, { requiredMessage: 'Enter a price.' }).refine(
    hasDisplayablePrecision,
    PRECISION_MESSAGE,
  );
}

/** An empty field means 0. */
export function createAmountSchema(
  separator: DecimalSeparator,
  currency: CurrencyCode,
): FieldSchema<MinorUnits> {
  const { fractionDigits } = getCurrency(currency);
  return createMoneySchema(separator, currency, { fractionDigits }).transform((value) =>
    convertToMinorUnits(value, currency),
  );
}

/** An empty field means 0. */
export function createRateSchema(separator: DecimalSeparator): FieldSchema<DecimalString> {
  return createDecimalSchema(separator, {}, /^%|%$/).refine(
    (value) => Number(value) <= 100,
    'Enter a percentage from 0 to 100.',
  );
}

export function createIntegerSchema(
  separator: DecimalSeparator,
  minimum: number,
  maximum: number,
): FieldSchema<number> {
  const message = `Enter a whole number from ${minimum} to ${formatDecimal(String(maximum), 'en')}.`;
  return createDecimalSchema(separator, { fractionDigits: 0, requiredMessage: message })
    .transform(Number)
    .refine((value) => value >= minimum && value <= maximum, message);
}
