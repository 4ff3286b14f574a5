/** @jest-environment ./test/setup/timeZoneEnvironment.js */
import {
  addCalendarDays,
  countDaysBetween,
  formatCalendarDate,
  toCalendarDate,
  toLocalDate,
} from '@/domain/calendarDate';
import { getDocumentSummary } from '@/storage/repositories/documentListRepository';
import { getDocument, saveDocument } from '@/storage/repositories/documentRepository';
import { insertInvoice } from '@test/builders';
import { createTestStorage } from '@test/services/testStorage';

const { setTimeZone } = globalThis;

it('keeps an issue date that is saved three times in Los Angeles and opened in Auckland', async () => {
  setTimeZone('America/Los_Angeles');
  const storage = await createTestStorage();
  const { id } = await insertInvoice(storage, { issueDate: '2027-03-01' });
  for (let saveCount = 0; saveCount < 3; saveCount += 1) {
    const invoice = await getDocument(storage.database, id);
    const pickedDate = toCalendarDate(toLocalDate(invoice.issueDate));
    await saveDocument(storage, { ...invoice, issueDate: pickedDate });
  }

  setTimeZone('Pacific/Auckland');

  const { issueDate } = await getDocument(storage.database, id);
  expect(formatCalendarDate(issueDate, 'en-US')).toBe('Mar 1, 2027');
});

it.each([
  ['2027-06-10T23:30:00-03:00', 'unpaid', 0],
  ['2027-06-11T00:00:00-03:00', 'overdue', 1],
])(
  'shows an invoice due 2027-06-10 at %s in São Paulo as %s',
  async (time, expectedStatus, expectedDayCount) => {
    setTimeZone('America/Sao_Paulo');
    const storage = await createTestStorage();
    const { id, dueDate } = await insertInvoice(storage, { dueDate: '2027-06-10' });
    const today = toCalendarDate(new Date(time));

    const { status } = await getDocumentSummary(storage.database, id, today);

    expect([status, countDaysBetween(dueDate, today)]).toEqual([expectedStatus, expectedDayCount]);
  },
);

it.each([
  ['America/Los_Angeles', '2027-11-07', '2027-11-08'],
  ['America/Santiago', '2027-09-04', '2027-09-05'],
])('adds a day across a clock change in %s', (timeZone, date, expectedDate) => {
  setTimeZone(timeZone);

  expect(addCalendarDays(date, 1)).toBe(expectedDate);
});
