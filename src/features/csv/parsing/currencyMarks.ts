import { listCurrencies, type CurrencyCode } from '@/domain/currency';

const DOLLAR_AND_PESO_CODES = listCurrencies()
  .filter(({ name }) => /dollar|peso/i.test(name))
  .map(({ code }) => code);
const KRONE_CODES = ['DKK', 'ISK', 'NOK', 'SEK'];
const RUPEE_CODES = ['INR', 'LKR', 'MUR', 'NPR', 'PKR', 'SCR'];

const CODES_BY_SYMBOL: Record<string, CurrencyCode[]> = {
  $: [...DOLLAR_AND_PESO_CODES, 'BRL', 'CVE', 'MOP', 'NIO', 'TOP', 'WST'],
  A$: ['AUD'],
  AU$: ['AUD'],
  C$: ['CAD', 'NIO'],
  CA$: ['CAD'],
  HK$: ['HKD'],
  MX$: ['MXN'],
  NT$: ['TWD'],
  NZ$: ['NZD'],
  R$: ['BRL'],
  S$: ['SGD'],
  US$: ['USD'],
  '€': ['EUR'],
  '£': ['EGP', 'FKP', 'GBP', 'GIP', 'LBP', 'SDG', 'SHP', 'SSP', 'SYP'],
  '¥': ['CNY', 'JPY'],
  円: ['JPY'],
  元: ['CNY', 'TWD'],
  '₹': ['INR'],
  '₩': ['KPW', 'KRW'],
  '₪': ['ILS'],
  '₺': ['TRY'],
  '₽': ['RUB'],
  '₴': ['UAH'],
  '₦': ['NGN'],
  '₵': ['GHS'],
  '₱': ['PHP'],
  '₫': ['VND'],
  '฿': ['THB'],
  '৳': ['BDT'],
  Fr: ['CHF'],
  'Fr.': ['CHF'],
  Ft: ['HUF'],
  Kč: ['CZK'],
  kr: KRONE_CODES,
  'kr.': KRONE_CODES,
  KSh: ['KES'],
  lei: ['MDL', 'RON'],
  R: ['ZAR'],
  RM: ['MYR'],
  Rp: ['IDR'],
  Rs: RUPEE_CODES,
  'Rs.': RUPEE_CODES,
  TL: ['TRY'],
  zł: ['PLN'],
};

const CODES_BY_MARK = new Map<string, readonly CurrencyCode[]>([
  ...listCurrencies().map(({ code }) => [code, [code]] as const),
  ...Object.entries(CODES_BY_SYMBOL).map(
    ([symbol, codes]) => [symbol.toUpperCase(), codes] as const,
  ),
]);

/** Returns whether `text` is a currency mark: a symbol or an ISO 4217 code, in any case. */
export function isCurrencyMark(text: string): boolean {
  return CODES_BY_MARK.has(text.toUpperCase());
}

export function isMarkOfCurrency(mark: string, currency: CurrencyCode): boolean {
  return CODES_BY_MARK.get(mark.toUpperCase())?.includes(currency) ?? false;
}
