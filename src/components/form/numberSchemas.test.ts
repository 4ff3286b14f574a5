import {
  createAmountSchema,
  createIntegerSchema,
  createQuantitySchema,
  createRateSchema,
  createUnitPriceSchema,
} from './numberSchemas';

const SCHEMAS = {
  quantity: createQuantitySchema('.'),
  price: createUnitPriceSchema('.', 'USD'),
  dollars: createAmountSchema('.', 'USD'),
  yen: createAmountSchema('.', 'JPY'),
  rate: createRateSchema('.'),
  terms: createIntegerSchema('.', 0, 3650),
};

it.each([
  ['quantity', '1,5', '1.5'],
  ['price', '$1,200.00', '1200'],
  ['price', '12,50 €', '12.5'],
  ['price', '0', '0'],
  ['dollars', '35.00', 3500],
  ['dollars', '', 0],
  ['dollars', '999999999999.99', 99999999999999],
  ['rate', '9.975 %', '9.975'],
  ['rate', '', '0'],
  ['terms', '0', 0],
])('the %s field reads %j', (field, text, expectedValue) => {
  expect(SCHEMAS[field].parse(text)).toBe(expectedValue);
});

it.each([
  ['quantity', '', 'Enter a quantity.'],
  ['quantity', '0.0', 'Enter a quantity above 0.'],
  ['quantity', '1234567890.123456', 'Use at most 15 digits.'],
  ['price', '-5', 'This can’t be negative.'],
  ['price', 'ten', 'Enter just the number, in digits.'],
  ['price', '1,250', 'This can be read two ways. Type 1250 or 1.25.'],
  ['price', '0.1234567', 'Use at most 6 decimal places.'],
  ['dollars', '1.005', 'Use at most 2 decimal places.'],
  ['dollars', '1000000000000', 'This amount is too large. The most is $999,999,999,999.99.'],
  ['yen', '1.5', 'Enter a whole number.'],
  ['rate', '100.1', 'Enter a percentage from 0 to 100.'],
  ['terms', '3651', 'Enter a whole number from 0 to 3,650.'],
])('the %s field rejects %j with its cause', (field, text, expectedMessage) => {
  expect(SCHEMAS[field].safeParse(text).error.issues[0].message).toBe(expectedMessage);
});
