import {
  buildLine,
  insertClient,
  insertEstimate,
  insertInvoice,
  insertPayment,
} from '@test/builders';
import { createTestStorage } from '@test/services/testStorage';

import { saveClient } from './clientRepository';
import { convertEstimate, duplicateDocument } from './documentCopyRepository';
import { deleteDocument, getDocument } from './documentRepository';
import { updateProfile } from './profileRepository';

let storage;

beforeEach(async () => {
  storage = await createTestStorage({ today: '2027-02-10' });
});

async function createCopy(copyDocument, source) {
  return getDocument(storage.database, await copyDocument(storage, source.id));
}

describe('convertEstimate', () => {
  it('dates the invoice today and applies the terms of the client', async () => {
    const client = await insertClient(storage, { defaultTermsDays: 14 });
    const estimate = await insertEstimate(storage, { client, issueDate: '2027-01-05' });

    expect(await createCopy(convertEstimate, estimate)).toMatchObject({
      number: 'INV-0001',
      issueDate: '2027-02-10',
      dueDate: '2027-02-24',
    });
  });

  it('keeps the client snapshot of the estimate', async () => {
    const client = await insertClient(storage, { address: 'Old address' });
    const estimate = await insertEstimate(storage, { client });
    await saveClient(storage, { ...client, address: 'New address' });

    expect((await createCopy(convertEstimate, estimate)).clientSnapshot.address).toBe(
      'Old address',
    );
  });

  it('creates one invoice when it is called twice', async () => {
    const estimate = await insertEstimate(storage);

    const [firstId, secondId] = await Promise.all([
      convertEstimate(storage, estimate.id),
      convertEstimate(storage, estimate.id),
    ]);

    expect(secondId).toBe(firstId);
  });

  it('reopens the estimate when its invoice is deleted', async () => {
    const estimate = await insertEstimate(storage);

    await deleteDocument(storage, await convertEstimate(storage, estimate.id));

    expect((await getDocument(storage.database, estimate.id)).convertedToId).toBeNull();
  });

  it('keeps the invoice when its estimate is deleted', async () => {
    const estimate = await insertEstimate(storage);
    const invoice = await createCopy(convertEstimate, estimate);

    await deleteDocument(storage, estimate.id);

    expect(await getDocument(storage.database, invoice.id)).toEqual({
      ...invoice,
      sourceEstimateId: null,
    });
  });
});

describe('duplicateDocument', () => {
  it('gives the copy a new number, new dates and no payments', async () => {
    const invoice = await insertInvoice(storage, { issueDate: '2026-11-01' });
    await insertPayment(storage, { invoiceId: invoice.id, amount: 100 });

    expect(await createCopy(duplicateDocument, invoice)).toMatchObject({
      number: 'INV-0002',
      issueDate: '2027-02-10',
      dueDate: '2027-03-12',
      paid: 0,
    });
  });

  it('takes the current details of the client', async () => {
    const client = await insertClient(storage, { address: 'Old address' });
    const invoice = await insertInvoice(storage, { client });
    await saveClient(storage, { ...client, address: 'New address' });

    expect((await createCopy(duplicateDocument, invoice)).clientSnapshot.address).toBe(
      'New address',
    );
  });

  it('clears the PO number and the date of supply', async () => {
    const invoice = await insertInvoice(storage, {
      clientReference: 'PO-7',
      supplyDate: '2027-02-01',
    });

    expect(await createCopy(duplicateDocument, invoice)).toMatchObject({
      clientReference: null,
      supplyDate: null,
    });
  });
});

describe.each([
  ['a converted', convertEstimate],
  ['a duplicated', duplicateDocument],
])('%s document', (_description, copyDocument) => {
  it('keeps the lines, currency, notes, template, language and tax treatment', async () => {
    const keptFields = {
      lines: [buildLine({ taxRate: '19' })],
      currency: 'EUR',
      notes: 'Danke',
      templateId: 4,
      language: 'de',
      pricesIncludeTax: true,
    };
    const estimate = await insertEstimate(storage, keptFields);

    expect(await createCopy(copyDocument, estimate)).toMatchObject(keptFields);
  });

  it('takes the current IBAN', async () => {
    await updateProfile(storage, { name: 'Reed', iban: 'DE89370400440532013000' });
    const estimate = await insertEstimate(storage);
    await updateProfile(storage, { iban: 'NL91ABNA0417164300' });

    expect((await createCopy(copyDocument, estimate)).businessSnapshot.iban).toBe(
      'NL91ABNA0417164300',
    );
  });

  it('keeps an exemption sentence that the profile no longer has', async () => {
    await updateProfile(storage, { name: 'Reed', taxExemptionNote: 'Not VAT registered' });
    const estimate = await insertEstimate(storage, { chargesTax: false });
    await updateProfile(storage, { taxExemptionNote: '' });

    expect(await createCopy(copyDocument, estimate)).toMatchObject({
      chargesTax: false,
      businessSnapshot: { taxExemptionNote: 'Not VAT registered' },
    });
  });
});
