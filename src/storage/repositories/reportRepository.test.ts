import * as fc from 'fast-check';

import { addCalendarDays } from '@/domain/calendarDate';
import { buildLine, insertClient, insertInvoice, insertPayment } from '@test/builders';
import { createTestStorage } from '@test/services/testStorage';

import { buildReport, listInvoiceRecords } from './reportRepository';

const PERIOD = { startDate: '2027-01-28', endDate: '2027-02-03' };

const date = fc
  .integer({ min: 0, max: 12 })
  .map((dayCount) => addCalendarDays('2027-01-25', dayCount));
const documentPlan = fc.record({
  kind: fc.constantFrom('invoice', 'invoice', 'estimate'),
  currency: fc.constantFrom('USD', 'EUR'),
  clientName: fc.constantFrom('Alder', 'Birch', 'Cedar'),
  issueDate: date,
  lines: fc.array(
    fc.record({ price: fc.integer({ min: 1, max: 999 }), rate: fc.constantFrom(5, 7, 20) }),
    { minLength: 1, maxLength: 4 },
  ),
  payments: fc.array(fc.record({ date, amount: fc.integer({ min: 1, max: 99999 }) }), {
    maxLength: 3,
  }),
});

function sumByKey(entries) {
  const sums = {};
  for (const [key, amount] of entries) {
    if (amount > 0) sums[key] = (sums[key] ?? 0) + amount;
  }
  return sums;
}

function isInPeriod(day) {
  return day >= PERIOD.startDate && day <= PERIOD.endDate;
}

/** Whole prices and rates need no rounding, so these figures share no code with the app. */
function listExpectedFigures({ kind, currency, clientName, issueDate, lines, payments }) {
  if (kind === 'estimate') return [];
  const invoicedFigures = (isInPeriod(issueDate) ? lines : []).flatMap(({ price, rate }) => [
    [`${currency} net ${rate}`, price * 100],
    [`${currency} tax ${rate}`, price * rate],
    ...['', issueDate.slice(0, 7), clientName].map((group) => [
      `${currency} invoiced ${group}`,
      price * (100 + rate),
    ]),
  ]);
  const receivedFigures = payments
    .filter((payment) => isInPeriod(payment.date))
    .flatMap((payment) =>
      ['', payment.date.slice(0, 7)].map((group) => [
        `${currency} received ${group}`,
        payment.amount,
      ]),
    );
  return [...invoicedFigures, ...receivedFigures];
}

function listReportFigures({ currency, invoiced, received, taxGroups, months, topClients }) {
  return [
    ...[{ month: '', invoiced, received }, ...months].flatMap((totals) => [
      [`${currency} invoiced ${totals.month}`, totals.invoiced],
      [`${currency} received ${totals.month}`, totals.received],
    ]),
    ...taxGroups.flatMap(({ taxRate, net, tax }) => [
      [`${currency} net ${taxRate}`, net],
      [`${currency} tax ${taxRate}`, tax],
    ]),
    ...topClients.map((client) => [`${currency} invoiced ${client.clientName}`, client.invoiced]),
  ];
}

it('equals an independent sum over the documents and payments', async () => {
  const property = fc.asyncProperty(
    fc.array(documentPlan, { maxLength: 20, size: 'max' }),
    async (plans) => {
      const storage = await createTestStorage();
      for (const { lines, payments, ...values } of plans) {
        const { id, kind } = await insertInvoice(storage, {
          ...values,
          lines: lines.map(({ price, rate }) =>
            buildLine({ unitPrice: String(price), taxRate: String(rate) }),
          ),
        });
        for (const payment of kind === 'invoice' ? payments : [])
          await insertPayment(storage, { ...payment, invoiceId: id });
      }

      const reports = await buildReport(storage.database, PERIOD);

      expect(sumByKey(reports.flatMap(listReportFigures))).toEqual(
        sumByKey(plans.flatMap(listExpectedFigures)),
      );
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 40 });
});

it('lists a renamed client once, under the latest name', async () => {
  const storage = await createTestStorage();
  const client = await insertClient(storage, { name: 'Old name' });
  await insertInvoice(storage, { client, issueDate: '2027-01-29' });
  await insertInvoice(storage, {
    client: { ...client, name: 'New name' },
    issueDate: '2027-01-30',
  });

  const [report] = await buildReport(storage.database, PERIOD);

  expect(report.topClients).toEqual([{ clientName: 'New name', invoiced: 20000 }]);
});

it('lists the five clients with the highest totals', async () => {
  const storage = await createTestStorage();
  for (const price of ['3', '6', '1', '5', '2', '4'])
    await insertInvoice(storage, { clientName: price, unitPrice: price, issueDate: '2027-02-01' });

  const [report] = await buildReport(storage.database, PERIOD);

  expect(report.topClients.map((client) => client.clientName)).toEqual(['6', '5', '4', '3', '2']);
});

it('exports an invoice with two rates as one record', async () => {
  const storage = await createTestStorage();
  const invoice = await insertInvoice(storage, {
    issueDate: '2027-02-01',
    lines: [buildLine({ taxRate: '20' }), buildLine({ unitPrice: '50' })],
  });
  await insertPayment(storage, { invoiceId: invoice.id, amount: 7000 });

  expect(await listInvoiceRecords(storage.database, PERIOD, '2027-03-01')).toMatchObject([
    { net: 15000, tax: 2000, total: 17000, paid: 7000, balance: 10000, status: 'partPaid' },
  ]);
});
