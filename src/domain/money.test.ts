import {
  formatCurrencyAmount,
  formatUnitPrice,
  convertToMajorUnits,
  convertToMinorUnits,
} from './money';

it.each([
  [17000, 'USD', 'en-US', '$170.00'],
  [9, 'JPY', 'en-US', '¥9'],
  [123456, 'EUR', 'de-DE', '1.234,56\u00A0€'],
  [1234, 'IQD', 'en-US', 'IQD\u00A01.234'],
  [150, 'IDR', 'en-US', 'IDR\u00A01.50'],
  [99999999999999, 'USD', 'en-US', '$999,999,999,999.99'],
])('formats %d minor units of %s in %s', (amount, currency, locale, expectedText) => {
  expect(formatCurrencyAmount(amount, currency, locale)).toBe(expectedText);
});

it.each([
  ['45', '$45.00'],
  ['0.725', '$0.725'],
])('formats the unit price %s without rounding it', (unitPrice, expectedText) => {
  expect(formatUnitPrice(unitPrice, 'USD', 'en-US')).toBe(expectedText);
});

it('converts major units that have no exact binary form', () => {
  expect(convertToMinorUnits('1.15', 'USD')).toBe(115);
});

it('refuses to round when converting to minor units', () => {
  expect(() => convertToMinorUnits('1.5', 'JPY')).toThrow('at most 0 fraction digits');
});

it('pads major units to the fraction digits of the currency', () => {
  expect(convertToMajorUnits(50, 'KWD')).toBe('0.050');
});
