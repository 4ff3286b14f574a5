import { formatCalendarDate, toCalendarDate, type CalendarDate } from '@/domain/calendarDate';
import type { Timestamp } from '@/domain/clock';
import type { CurrencyCode } from '@/domain/currency';
import type { DecimalString } from '@/domain/decimal';
import {
  formatCurrencyAmount,
  formatDecimal,
  formatUnitPrice,
  type MinorUnits,
} from '@/domain/money';
import { useServices } from '@/services/ServicesContext';

interface Formatters {
  formatAmount: (amount: MinorUnits, currency: CurrencyCode) => string;
  formatPrice: (unitPrice: DecimalString, currency: CurrencyCode) => string;
  formatQuantity: (quantity: DecimalString) => string;
  formatRate: (rate: DecimalString) => string;
  formatDate: (date: CalendarDate) => string;
  /** Formats the local date of `timestamp`. */
  formatTimestamp: (timestamp: Timestamp) => string;
}

/** Returns formatters for the phone's locale. PDFs use the document's locale instead. */
export function useFormatters(): Formatters {
  const { languageTag } = useServices().locale;
  return {
    formatAmount: (amount, currency) => formatCurrencyAmount(amount, currency, languageTag),
    formatPrice: (unitPrice, currency) => formatUnitPrice(unitPrice, currency, languageTag),
    formatQuantity: (quantity) => formatDecimal(quantity, languageTag),
    formatRate: (rate) => `${formatDecimal(rate, languageTag)}%`,
    formatDate: (date) => formatCalendarDate(date, languageTag),
    formatTimestamp: (timestamp) =>
      formatCalendarDate(toCalendarDate(new Date(timestamp)), languageTag),
  };
}
