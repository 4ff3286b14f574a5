import { insertEstimate, insertInvoice, insertPayment } from '@test/builders';
import { createTestStorage } from '@test/services/testStorage';

import { convertEstimate } from './documentCopyRepository';
import { getDocumentSummary, listDocuments } from './documentListRepository';

let storage;

beforeEach(async () => {
  storage = await createTestStorage();
});

async function listNumbers(query = '', page = { offset: 0, limit: 10 }) {
  const documents = await listDocuments(
    storage.database,
    { kind: 'invoice', status: 'all', query, today: '2027-03-01' },
    page,
  );
  return documents.map((document) => document.number);
}

it.each([
  [[], '2027-03-31', 'unpaid'],
  [[], '2027-04-01', 'overdue'],
  [[9999], '2027-03-31', 'partPaid'],
  [[9999], '2027-04-01', 'overdue'],
  [[4000, 6000], '2027-04-01', 'paid'],
  [[10001], '2027-04-01', 'paid'],
])(
  'derives the status of 100.00 due 2027-03-31 with payments %j on %s as %s',
  async (amounts, today, expectedStatus) => {
    const invoice = await insertInvoice(storage, { dueDate: '2027-03-31' });
    for (const amount of amounts) await insertPayment(storage, { invoiceId: invoice.id, amount });

    expect((await getDocumentSummary(storage.database, invoice.id, today)).status).toBe(
      expectedStatus,
    );
  },
);

it.each([
  ['2027-03-31', 'open'],
  ['2027-04-01', 'expired'],
])(
  'derives the status of an estimate valid until 2027-03-31 on %s as %s',
  async (today, expectedStatus) => {
    const estimate = await insertEstimate(storage, { validUntil: '2027-03-31' });

    expect((await getDocumentSummary(storage.database, estimate.id, today)).status).toBe(
      expectedStatus,
    );
  },
);

it('does not expire a converted estimate', async () => {
  const estimate = await insertEstimate(storage);
  await convertEstimate(storage, estimate.id);

  expect((await getDocumentSummary(storage.database, estimate.id, '2030-01-01')).status).toBe(
    'converted',
  );
});

it('returns a page of the documents, the latest issue date first', async () => {
  for (const issueDate of ['2027-01-02', '2027-01-04', '2027-01-01', '2027-01-03'])
    await insertInvoice(storage, { issueDate });

  expect(await listNumbers('', { offset: 1, limit: 2 })).toEqual(['INV-0004', 'INV-0001']);
});

it.each([
  ['CAFE', ['INV-0001']],
  [' bor  ca', ['INV-0001']],
  ['0002', ['INV-0002']],
  ['%', ['INV-0002']],
  ['_', []],
  ['0001 harbor', []],
])('finds by the query %j', async (query, expectedNumbers) => {
  await insertInvoice(storage, { clientName: 'Harbor Café' });
  await insertInvoice(storage, { clientName: '100% Juice' });

  expect(await listNumbers(query)).toEqual(expectedNumbers);
});
