import { addCalendarDays, countDaysBetween, formatCalendarDate } from './calendarDate';

it.each([
  ['2027-01-31', 30, '2027-03-02'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-03-01', 0, '2027-03-01'],
])('adds to %s %d days', (date, dayCount, expectedDate) => {
  expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
});

it.each([
  ['2027-03-01', '2027-04-01', 31],
  ['2027-03-11', '2027-03-01', -10],
])('counts the days from %s to %s', (startDate, endDate, expectedDayCount) => {
  expect(countDaysBetween(startDate, endDate)).toBe(expectedDayCount);
});

it.each([
  ['en-US', 'Jan 31, 2027'],
  ['en-GB', '31 Jan 2027'],
  ['de-DE', '31.01.2027'],
])('formats a date for %s', (locale, expectedText) => {
  expect(formatCalendarDate('2027-01-31', locale)).toBe(expectedText);
});
