import { getLocales, type Locale } from 'expo-localization';

import { getDeviceLocale } from './getDeviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const GERMAN_LOCALE = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
} as Locale;

it('reads the first of the preferred locales', () => {
  jest.mocked(getLocales).mockReturnValue([GERMAN_LOCALE, { languageTag: 'en-US' } as Locale]);

  expect(getDeviceLocale()).toEqual({
    languageTag: 'de-DE',
    regionCode: 'DE',
    currencyCode: 'EUR',
    decimalSeparator: ',',
  });
});

it.each(['.', '٫', null])('uses a point for the decimal separator %p', (decimalSeparator) => {
  jest.mocked(getLocales).mockReturnValue([{ ...GERMAN_LOCALE, decimalSeparator }]);

  expect(getDeviceLocale().decimalSeparator).toBe('.');
});
