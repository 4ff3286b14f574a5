import { getOrCreate } from './cache';
import { formatCalendarDate, type CalendarDate } from './calendarDate';
import type { CurrencyCode } from './currency';
import type { DecimalString } from './decimal';
import { formatCurrencyAmount, formatDecimal, formatUnitPrice, type MinorUnits } from './money';

/** Formats values in the currency and locale of one document. */
export interface DocumentFormatter {
  /** False when several currencies share the printed symbol, as with `$` and `kr`. */
  identifiesCurrency: boolean;
  formatAmount: (amount: MinorUnits) => string;
  formatPrice: (unitPrice: DecimalString) => string;
  formatQuantity: (quantity: DecimalString) => string;
  formatRate: (rate: DecimalString) => string;
  formatDate: (date: CalendarDate | null) => string;
}

const CURRENCIES_KNOWN_BY_SYMBOL = ['EUR', 'GBP', 'INR'];
const BARE_DOLLAR_AMOUNT = /^\$[^A-Z]*$|^[^A-Z]*\$$/;
const LOCALES_WITH_SPACED_PERCENT = /^(de|es|fr)-/;

function getDollarSymbol(currency: CurrencyCode): string {
  // XCD is the only dollar whose code does not start with a country code.
  return currency === 'XCD' ? 'EC$' : `${currency.slice(0, 2)}$`;
}

export function createDocumentFormatter(currency: CurrencyCode, locale: string): DocumentFormatter {
  const zeroAmount = formatCurrencyAmount(0, currency, locale);
  // `Intl` prints a region's own dollar or peso as `$`, which a client abroad reads as USD.
  const hasBareDollar = currency !== 'USD' && BARE_DOLLAR_AMOUNT.test(zeroAmount);
  const qualifyDollar = (text: string): string =>
    hasBareDollar ? text.replace('$', () => getDollarSymbol(currency)) : text;
  const percentSign = LOCALES_WITH_SPACED_PERCENT.test(locale) ? '\u00A0%' : '%';
  // Most lines repeat a few quantities and rates.
  const formattedDecimals = new Map<DecimalString, string>();
  const formatQuantity = (value: DecimalString): string =>
    getOrCreate(formattedDecimals, value, () => formatDecimal(value, locale));
  return {
    identifiesCurrency:
      CURRENCIES_KNOWN_BY_SYMBOL.includes(currency) || zeroAmount.includes(currency),
    formatAmount: (amount) => qualifyDollar(formatCurrencyAmount(amount, currency, locale)),
    formatPrice: (unitPrice) => qualifyDollar(formatUnitPrice(unitPrice, currency, locale)),
    formatQuantity,
    formatRate: (rate) => formatQuantity(rate) + percentSign,
    formatDate: (date) => (date ? formatCalendarDate(date, locale) : ''),
  };
}
