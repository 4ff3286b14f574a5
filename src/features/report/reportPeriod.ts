import { addMonths } from 'date-fns/addMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';

import {
  addCalendarDays,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from '@/domain/calendarDate';
import type { Period } from '@/domain/report';

export type PeriodUnit = 'month' | 'quarter' | 'year';

const UNITS = {
  month: { getStart: startOfMonth, monthCount: 1 },
  quarter: { getStart: startOfQuarter, monthCount: 3 },
  year: { getStart: startOfYear, monthCount: 12 },
};

const monthFormatter = new Intl.DateTimeFormat('en', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

/** Returns the calendar month, quarter or year that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: CalendarDate): Period {
  const { getStart, monthCount } = UNITS[unit];
  const start = getStart(toLocalDate(date));
  return {
    startDate: toCalendarDate(start),
    endDate: addCalendarDays(toCalendarDate(addMonths(start, monthCount)), -1),
  };
}

/** Returns each month that `period` touches, as `yyyy-MM`. */
export function listMonths({ startDate, endDate }: Period): string[] {
  const months = eachMonthOfInterval({ start: toLocalDate(startDate), end: toLocalDate(endDate) });
  return months.map((month) => toCalendarDate(month).slice(0, 7));
}

/** Formats `yyyy-MM` as "March 2027". */
export function formatMonth(month: string): string {
  return monthFormatter.format(new Date(`${month}-01T00:00:00Z`));
}

export function formatPeriodName(unit: PeriodUnit, { startDate }: Period): string {
  const year = startDate.slice(0, 4);
  switch (unit) {
    case 'month':
      return formatMonth(startDate.slice(0, 7));
    case 'quarter':
      return `Q${toLocalDate(startDate).getMonth() / 3 + 1} ${year}`;
    case 'year':
      return year;
  }
}
