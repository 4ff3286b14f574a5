import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { getOrCreate } from './cache';

/** A date without a time zone, as `yyyy-MM-dd`. String order equals date order. */
export type CalendarDate = string;

const dateFormatters = new Map<string, Intl.DateTimeFormat>();

/** Returns the date of `instant` in the local time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the first instant of `date` in the local time zone. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Returns `endDate − startDate` in days, which is negative when `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

/**
 * Formats `date` with a month name, so that day and month cannot be confused. German is the
 * exception: its numeric form (31.01.2027) is unambiguous and customary on invoices.
 */
export function formatCalendarDate(date: CalendarDate, locale: string): string {
  const formatter = getOrCreate(dateFormatters, locale, () => {
    const isNumeric = locale.split('-')[0] === 'de';
    return new Intl.DateTimeFormat(locale, {
      // Some regions default to another calendar, such as the Buddhist one in Thailand.
      calendar: 'gregory',
      day: isNumeric ? '2-digit' : 'numeric',
      month: isNumeric ? '2-digit' : 'short',
      year: 'numeric',
      // A cached formatter keeps its time zone when the phone's changes, so both sides use UTC.
      timeZone: 'UTC',
    });
  });
  return formatter.format(new Date(`${date}T00:00:00Z`));
}
