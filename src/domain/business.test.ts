import { createInitialProfile } from './business';

it.each([
  ['DE', 'EUR', { defaultCurrency: 'EUR', paperSize: 'a4' }],
  ['CA', 'CAD', { defaultCurrency: 'CAD', paperSize: 'letter' }],
  ['AQ', 'XXX', { defaultCurrency: 'USD', paperSize: 'a4' }],
  ['Global', 'EUR', { regionCode: 'US' }],
  [null, null, { defaultCurrency: 'USD', paperSize: 'letter' }],
])('suggests defaults for the region %s', (regionCode, currencyCode, expectedDefaults) => {
  expect(createInitialProfile('id', { regionCode, currencyCode })).toMatchObject(expectedDefaults);
});
