import Big from 'big.js';
import * as fc from 'fast-check';

import { formatDecimalInput, parseDecimalInput } from './decimal';

const decimalValue = fc
  .tuple(fc.bigInt(0n, 10n ** 14n), fc.integer({ min: 0, max: 6 }))
  .map(([digits, fractionDigits]) => new Big(`${digits}e-${fractionDigits}`).toFixed());

describe.each(['.', ','])('on a phone whose decimal separator is "%s"', (separator) => {
  it.each([
    ['12.50', '12.5'],
    ['12,50', '12.5'],
    [' 7 ', '7'],
    ['.5', '0.5'],
    ['5,', '5'],
    ['007', '7'],
    ['0,725', '0.725'],
    ['1234.567', '1234.567'],
    ['1,234.50', '1234.5'],
    ['1.234,50', '1234.5'],
    ['1,23,456.50', '123456.5'],
    ['1.234.567', '1234567'],
    ['1 234,50', '1234.5'],
    ['1\u202F234,50', '1234.5'],
    ["1'234.50", '1234.5'],
    ['1’234.50', '1234.5'],
    ['١٢٫٥', '12.5'],
    ['۱٬۲۳۴', '1234'],
    ['１２．５', '12.5'],
  ])('reads %j as %s', (text, expectedValue) => {
    expect(parseDecimalInput(text, separator)).toEqual({ value: expectedValue });
  });

  it.each([
    '',
    '.',
    'abc',
    '-5',
    '1e3',
    '1.2.3',
    '12,34.5',
    '1,234,5',
    '12 50',
    '1.5 h',
    '5²',
    '1½',
  ])('rejects %j', (text) => {
    expect(parseDecimalInput(text, separator)).toEqual({ error: 'invalid' });
  });

  it('reads a prefilled value back unchanged', () => {
    const property = fc.property(
      decimalValue,
      fc.constantFrom(0, 2, 3),
      (value, fractionDigits) => {
        const text = formatDecimalInput(value, separator, fractionDigits);

        expect(parseDecimalInput(text, separator)).toEqual({ value });
      },
    );

    fc.assert(property, { seed: 2, numRuns: 1000 });
  });
});

it.each([
  ['1,250', '.', { error: 'ambiguous' }],
  ['1.250', ',', { error: 'ambiguous' }],
  ['1.250', '.', { value: '1.25' }],
  ['1,250', ',', { value: '1.25' }],
])('reads %s with the separator "%s" as %j', (text, separator, expectedResult) => {
  expect(parseDecimalInput(text, separator)).toEqual(expectedResult);
});

it.each([
  ['en-US', '.'],
  ['en-IN', '.'],
  ['de-DE', ','],
  ['de-CH', '.'],
  ['fr-FR', ','],
  ['ar-EG', '.'],
])('reads any number as %s formats it', (locale, separator) => {
  const formatter = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 6,
  });
  const property = fc.property(decimalValue, (value) => {
    expect(parseDecimalInput(formatter.format(value), separator)).toEqual({ value });
  });

  fc.assert(property, { seed: 3, numRuns: 300 });
});
