import { data as isoCurrencies } from 'currency-codes';

/** An ISO 4217 alphabetic code, such as `EUR`. */
export type CurrencyCode = string;

export interface Currency {
  code: CurrencyCode;
  name: string;
  /** The ISO 4217 minor unit. `Intl` reports other values for IDR, HUF, IQD and more. */
  fractionDigits: number;
}

const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW'];
const METAL_CODES = ['XAG', 'XAU', 'XPD', 'XPT'];
const ACCOUNTING_CODES = ['XBA', 'XBB', 'XBC', 'XBD', 'XDR', 'XSU', 'XTS', 'XUA', 'XXX'];
// currency-codes predates the withdrawal of these codes and the introduction of XCG.
const WITHDRAWN_CODES = ['ANG', 'BGN', 'CUC'];
const ADDED_CURRENCIES: Currency[] = [
  { code: 'XCG', name: 'Caribbean Guilder', fractionDigits: 2 },
];

const EXCLUDED_CODES = [...FUND_CODES, ...METAL_CODES, ...ACCOUNTING_CODES, ...WITHDRAWN_CODES];

// Stored amounts are minor units: a released code must stay listed with the same fractionDigits.
const CURRENCIES = isoCurrencies
  .filter(({ code }) => !EXCLUDED_CODES.includes(code))
  .map(({ code, currency, digits }): Currency => ({ code, name: currency, fractionDigits: digits }))
  .concat(ADDED_CURRENCIES)
  .sort((first, second) => (first.code < second.code ? -1 : 1));

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

/** Returns the circulating ISO 4217 currencies, ordered by code. */
export function listCurrencies(): Currency[] {
  return [...CURRENCIES];
}

export function isCurrencyCode(code: string): boolean {
  return CURRENCIES_BY_CODE.has(code);
}

export function getCurrency(code: CurrencyCode): Currency {
  const currency = CURRENCIES_BY_CODE.get(code);
  if (!currency) throw new RangeError(`code must be an ISO 4217 currency, received ${code}`);
  return currency;
}
