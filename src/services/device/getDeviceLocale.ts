import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '../deviceLocale';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  return {
    languageTag,
    regionCode,
    currencyCode,
    // A phone can also report the Arabic decimal separator, or none.
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
  };
}
