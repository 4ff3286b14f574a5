import {
  buildDocument,
  buildLine,
  insertClient,
  insertInvoice,
  insertItem,
  insertPayment,
} from '@test/builders';
import { createTestStorage } from '@test/services/testStorage';

import { deleteClient, listAllClients } from './clientRepository';
import { deleteDocument, getDocument, saveDocument } from './documentRepository';
import { deleteItem, saveItem } from './itemRepository';
import { listPayments } from './paymentRepository';
import { updateProfile } from './profileRepository';

let storage;

beforeEach(async () => {
  storage = await createTestStorage();
});

it('reads back every field as it was saved', async () => {
  const text = `'); DROP TABLE documents; -- "é" \\ 日本 😀\n:id {"a":1}`;
  const document = await buildDocument(storage, {
    kind: 'estimate',
    number: '007',
    clientSnapshot: { name: text, email: 'a@b.example', address: '[1]', taxId: 'null' },
    clientReference: '1e3',
    supplyDate: '2027-02-27',
    currency: 'KWD',
    language: 'de',
    pricesIncludeTax: true,
    templateId: 8,
    notes: text,
    deposit: { type: 'percent', rate: '12.5' },
    lines: [
      buildLine({
        description: text,
        quantity: '0.000001',
        unit: 'm²',
        discount: { type: 'percent', rate: '10' },
      }),
      buildLine({
        unitPrice: '99999999999.999',
        taxRate: '9.975',
        discount: { type: 'fixed', amount: 5 },
      }),
    ],
  });

  await saveDocument(storage, document);

  expect(await getDocument(storage.database, document.id)).toMatchObject({
    ...document,
    total: 99999999999994,
  });
});

it('replaces the lines when a document is saved again', async () => {
  const invoice = await insertInvoice(storage, { lines: [buildLine(), buildLine()] });

  await saveDocument(storage, { ...invoice, lines: [buildLine({ unitPrice: '5' })] });

  expect(await getDocument(storage.database, invoice.id)).toMatchObject({
    total: 500,
    lines: [{ unitPrice: '5' }],
  });
});

it('creates and links an inline client', async () => {
  const document = await buildDocument(storage, { clientName: 'Maya Okafor' });

  const { clientId } = await saveDocument(storage, { ...document, createsClient: true });

  expect(await listAllClients(storage.database)).toMatchObject([
    { id: clientId, name: 'Maya Okafor' },
  ]);
});

it('drops references to a client and an item that no longer exist', async () => {
  const invoice = await insertInvoice(storage, {
    clientId: 'deleted',
    lines: [buildLine({ itemId: 'deleted' })],
  });

  expect(invoice).toMatchObject({ clientId: null, lines: [{ itemId: null }] });
});

it('deletes the payments of a deleted invoice', async () => {
  const invoice = await insertInvoice(storage);
  await insertPayment(storage, { invoiceId: invoice.id, amount: 100 });

  await deleteDocument(storage, invoice.id);

  expect(await listPayments(storage.database, invoice.id)).toEqual([]);
});

it('refuses to change the currency once a payment exists', async () => {
  const invoice = await insertInvoice(storage);
  await insertPayment(storage, { invoiceId: invoice.id, amount: 100 });

  await expect(saveDocument(storage, { ...invoice, currency: 'JPY' })).rejects.toThrow(
    'currency must stay USD',
  );
});

it.each([
  ['no line', { lines: [] }, 'lines must not be empty'],
  ['a quantity of 0', { lines: [buildLine({ quantity: '0' })] }, 'CHECK'],
  ['a tax rate above 100', { lines: [buildLine({ taxRate: '101' })] }, 'CHECK'],
  [
    'a discount above the amount',
    { lines: [buildLine({ discount: { type: 'fixed', amount: 10001 } })] },
    'discount',
  ],
  ['a due date before the issue date', { issueDate: '2027-03-02', dueDate: '2027-03-01' }, 'CHECK'],
  ['a date that does not exist', { supplyDate: '2027-02-30' }, 'CHECK'],
  ['an empty client name', { clientName: ' ' }, 'CHECK'],
  [
    'a deposit above the total',
    { kind: 'estimate', deposit: { type: 'fixed', amount: 10001 } },
    'CHECK',
  ],
])('rejects a document with %s', async (_description, values, expectedMessage) => {
  await expect(insertInvoice(storage, values)).rejects.toThrow(expectedMessage);
});

describe('snapshots', () => {
  it('keeps the business details of the first save', async () => {
    await updateProfile(storage, { name: 'Old name' });
    const invoice = await insertInvoice(storage);
    await updateProfile(storage, { name: 'New name' });

    await saveDocument(storage, invoice);

    expect((await getDocument(storage.database, invoice.id)).businessSnapshot.name).toBe(
      'Old name',
    );
  });

  it('takes the whole current profile when the snapshot has no name', async () => {
    const invoice = await insertInvoice(storage);
    await updateProfile(storage, { name: 'Reed Plumbing', taxId: 'GB1' });

    await saveDocument(storage, invoice);

    expect((await getDocument(storage.database, invoice.id)).businessSnapshot).toMatchObject({
      name: 'Reed Plumbing',
      taxId: 'GB1',
    });
  });

  it('changes only the reference when the client is deleted', async () => {
    const client = await insertClient(storage, { address: '4 Quay Street' });
    const invoice = await insertInvoice(storage, { client });

    await deleteClient(storage, client.id);

    expect(await getDocument(storage.database, invoice.id)).toEqual({ ...invoice, clientId: null });
  });

  it('changes nothing when an item is edited', async () => {
    const item = await insertItem(storage);
    const invoice = await insertInvoice(storage, { lines: [buildLine({ itemId: item.id })] });

    await saveItem(storage, { ...item, name: 'Renamed', unitPrice: '999' });

    expect(await getDocument(storage.database, invoice.id)).toEqual(invoice);
  });

  it('changes only the reference when an item is deleted', async () => {
    const item = await insertItem(storage);
    const invoice = await insertInvoice(storage, { lines: [buildLine({ itemId: item.id })] });

    await deleteItem(storage, item.id);

    expect(await getDocument(storage.database, invoice.id)).toEqual({
      ...invoice,
      lines: [buildLine()],
    });
  });
});
