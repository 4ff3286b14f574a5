import Big from 'big.js';

import { getOrCreate } from './cache';
import { getCurrency, type CurrencyCode } from './currency';
import {
  countFractionDigits,
  formatDecimalInput,
  type DecimalSeparator,
  type DecimalString,
} from './decimal';

/** An integer count of a currency's smallest unit, such as cents. */
export type MinorUnits = number;

const numberFormatters = new Map<string, Intl.NumberFormat>();

/** Converts `value` in major units. Throws when it has more fraction digits than `currency`. */
export function convertToMinorUnits(value: DecimalString, currency: CurrencyCode): MinorUnits {
  const { fractionDigits } = getCurrency(currency);
  const amount = new Big(value).times(10 ** fractionDigits);
  if (!amount.eq(amount.round())) {
    throw new RangeError(
      `value must have at most ${fractionDigits} fraction digits in ${currency}, received ${value}`,
    );
  }
  return amount.toNumber();
}

/** Returns `amount` in major units, with all of the currency's fraction digits. */
export function convertToMajorUnits(amount: MinorUnits, currency: CurrencyCode): DecimalString {
  const { fractionDigits } = getCurrency(currency);
  return new Big(`${amount}e-${fractionDigits}`).toFixed(fractionDigits);
}

/**
 * Hermes formats only doubles. Input has at most `LIMITS.significantDigits` digits, which a double
 * preserves, and `fractionDigits` covers all of them, so `Intl` never rounds.
 */
function formatNumber(
  value: number,
  fractionDigits: number,
  locale: string,
  currency?: CurrencyCode,
): string {
  const formatter = getOrCreate(
    numberFormatters,
    `${locale} ${currency} ${fractionDigits}`,
    () =>
      new Intl.NumberFormat(locale, {
        ...(currency && { style: 'currency', currency }),
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
  );
  return formatter.format(value);
}

export function formatCurrencyAmount(
  amount: MinorUnits,
  currency: CurrencyCode,
  locale: string,
): string {
  const { fractionDigits } = getCurrency(currency);
  return formatNumber(amount / 10 ** fractionDigits, fractionDigits, locale, currency);
}

/** Formats `unitPrice` with the currency's fraction digits, or more where it has more. */
export function formatUnitPrice(
  unitPrice: DecimalString,
  currency: CurrencyCode,
  locale: string,
): string {
  const fractionDigits = Math.max(
    getCurrency(currency).fractionDigits,
    countFractionDigits(unitPrice),
  );
  return formatNumber(Number(unitPrice), fractionDigits, locale, currency);
}

/** Formats a quantity or a rate with the grouping and decimal separator of `locale`. */
export function formatDecimal(value: DecimalString, locale: string): string {
  return formatNumber(Number(value), countFractionDigits(value), locale);
}

/** Returns the field text for `amount`. */
export function formatAmountInput(
  amount: MinorUnits,
  currency: CurrencyCode,
  decimalSeparator: DecimalSeparator,
): string {
  return formatDecimalInput(convertToMajorUnits(amount, currency), decimalSeparator);
}

/** Returns the field text for `unitPrice`, with at least the currency's fraction digits. */
export function formatUnitPriceInput(
  unitPrice: DecimalString,
  currency: CurrencyCode,
  decimalSeparator: DecimalSeparator,
): string {
  return formatDecimalInput(unitPrice, decimalSeparator, getCurrency(currency).fractionDigits);
}
