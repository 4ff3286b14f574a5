import { getCurrency, isCurrencyCode, listCurrencies } from './currency';

it('lists 155 currencies', () => {
  expect(listCurrencies()).toHaveLength(155);
});

it.each([
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
])(
  'keeps the currencies whose stored amounts have %d fraction digits',
  (fractionDigits, expectedCodes) => {
    const currencies = listCurrencies().filter(
      (currency) => currency.fractionDigits === fractionDigits,
    );

    expect(currencies.map(({ code }) => code).join(' ')).toBe(expectedCodes);
  },
);

it('includes the Caribbean guilder', () => {
  expect(getCurrency('XCG').fractionDigits).toBe(2);
});

it.each(['ANG', 'XAU', 'USN', 'usd'])('does not accept %s', (code) => {
  expect(isCurrencyCode(code)).toBe(false);
});
