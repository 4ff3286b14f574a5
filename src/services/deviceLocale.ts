import type { DeviceRegion } from '@/domain/business';
import type { DecimalSeparator } from '@/domain/decimal';

export interface DeviceLocale extends DeviceRegion {
  /** The BCP 47 tag that formats numbers and dates on screen. */
  languageTag: string;
  decimalSeparator: DecimalSeparator;
}
