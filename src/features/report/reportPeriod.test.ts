import { formatPeriodName, getPeriod, listMonths } from './reportPeriod';

it.each([
  ['month', '2028-02-01', '2028-02-29'],
  ['quarter', '2028-01-01', '2028-03-31'],
  ['year', '2028-01-01', '2028-12-31'],
])('returns the %s that contains a date', (unit, startDate, endDate) => {
  expect(getPeriod(unit, '2028-02-15')).toEqual({ startDate, endDate });
});

it('names a quarter', () => {
  expect(formatPeriodName('quarter', getPeriod('quarter', '2027-11-05'))).toBe('Q4 2027');
});

it('lists every month that a period touches', () => {
  expect(listMonths({ startDate: '2026-12-31', endDate: '2027-02-01' })).toEqual([
    '2026-12',
    '2027-01',
    '2027-02',
  ]);
});
