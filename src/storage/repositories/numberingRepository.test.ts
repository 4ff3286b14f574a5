import { insertEstimate, insertInvoice } from '@test/builders';
import { createTestStorage } from '@test/services/testStorage';

import { deleteDocument, getDocument, saveDocument } from './documentRepository';
import { DuplicateNumberError, findNextNumber } from './numberingRepository';
import { getProfile, updateProfile } from './profileRepository';

let storage;

beforeEach(async () => {
  storage = await createTestStorage();
});

async function getOfferedNumber(kind = 'invoice') {
  const { number } = await findNextNumber(
    storage.database,
    await getProfile(storage.database),
    kind,
  );
  return number;
}

it('advances only the sequence of the saved kind', async () => {
  await insertInvoice(storage);

  expect([await getOfferedNumber('invoice'), await getOfferedNumber('estimate')]).toEqual([
    'INV-0002',
    'EST-0001',
  ]);
});

it('skips a number that was typed earlier', async () => {
  await insertInvoice(storage, { number: 'inv-0002' });
  await insertInvoice(storage, { number: 'INV-0001' });

  expect(await getOfferedNumber()).toBe('INV-0003');
});

it('skips a long run of numbers in use after the sequence is reset', async () => {
  for (let count = 0; count < 10; count += 1) await insertInvoice(storage);

  await updateProfile(storage, { nextInvoiceSeq: 1 });

  expect(await getOfferedNumber()).toBe('INV-0011');
});

it('changes neither number nor sequence when a document gets another client', async () => {
  await updateProfile(storage, { nextInvoiceSeq: 3 });
  const invoice = await insertInvoice(storage);

  await saveDocument(storage, {
    ...invoice,
    clientSnapshot: { ...invoice.clientSnapshot, name: 'Another client' },
  });

  expect((await getDocument(storage.database, invoice.id)).number).toBe('INV-0003');
  expect(await getOfferedNumber()).toBe('INV-0004');
});

it('does not offer the number of a deleted invoice again', async () => {
  const invoice = await insertInvoice(storage);

  await deleteDocument(storage, invoice.id);

  expect(await getOfferedNumber()).toBe('INV-0002');
});

it('grows past four digits', async () => {
  await updateProfile(storage, { invoicePrefix: '2027/', nextInvoiceSeq: 10000 });

  expect(await getOfferedNumber()).toBe('2027/10000');
});

it.each(['RÉ-1', 'ré-1', ' RÉ-1 '])('rejects %j as a duplicate of RÉ-1', async (number) => {
  await insertInvoice(storage, { number: 'RÉ-1' });

  await expect(insertInvoice(storage, { number })).rejects.toThrow(DuplicateNumberError);
});

it('allows an estimate to have the number of an invoice', async () => {
  await insertInvoice(storage, { number: '1' });

  await expect(insertEstimate(storage, { number: '1' })).resolves.toMatchObject({ number: '1' });
});
