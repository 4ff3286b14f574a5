import { addCalendarDays } from '@/domain/calendarDate';
import { insertEstimate, insertInvoice, insertPayment } from '@test/builders';
import { createTestStorage } from '@test/services/testStorage';

import { listOutstandingInvoices, sumOutstandingBalances } from './outstandingRepository';

const TODAY = '2027-03-01';

let storage;

beforeEach(async () => {
  storage = await createTestStorage({ today: TODAY });
});

it('does not let an overpayment reduce the balance of another invoice', async () => {
  const partPaidInvoice = await insertInvoice(storage, { unitPrice: '50' });
  await insertPayment(storage, { invoiceId: partPaidInvoice.id, amount: 2000 });
  const overpaidInvoice = await insertInvoice(storage, { unitPrice: '70' });
  await insertPayment(storage, { invoiceId: overpaidInvoice.id, amount: 10000 });

  expect(await sumOutstandingBalances(storage.database, TODAY)).toMatchObject([
    { outstanding: 3000 },
  ]);
});

it('leaves out estimates', async () => {
  await insertEstimate(storage);

  expect(await sumOutstandingBalances(storage.database, TODAY)).toEqual([]);
});

it.each([
  [0, 'notDue'],
  [1, 'days1To30'],
  [30, 'days1To30'],
  [31, 'days31To60'],
  [60, 'days31To60'],
  [61, 'days61To90'],
  [90, 'days61To90'],
  [91, 'over90Days'],
])('counts a balance that is %d days overdue only in %s', async (daysOverdue, expectedBucket) => {
  await insertInvoice(storage, { dueDate: addCalendarDays(TODAY, -daysOverdue) });

  expect(await sumOutstandingBalances(storage.database, TODAY)).toMatchObject([
    {
      notDue: 0,
      days1To30: 0,
      days31To60: 0,
      days61To90: 0,
      over90Days: 0,
      [expectedBucket]: 10000,
    },
  ]);
});

it('lists overdue invoices first, then the others by due date', async () => {
  for (const dueDate of ['2027-03-20', '2027-02-26', '2027-03-05', '2027-02-19'])
    await insertInvoice(storage, { dueDate });

  const invoices = await listOutstandingInvoices(storage.database, TODAY, { offset: 0, limit: 10 });

  expect(invoices.map((invoice) => invoice.dueDate)).toEqual([
    '2027-02-19',
    '2027-02-26',
    '2027-03-05',
    '2027-03-20',
  ]);
});
