import { createBackup } from '@/features/backup/createBackup';
import { restoreBackup } from '@/features/backup/restoreBackup';
import { prepareClientImport } from '@/features/csv/importing/prepareImport';
import { migrateDatabase } from '@/storage/migrations/migrateDatabase';
import { convertEstimate, duplicateDocument } from '@/storage/repositories/documentCopyRepository';
import { deleteDocument, saveDocument } from '@/storage/repositories/documentRepository';
import {
  buildDocument,
  buildLine,
  insertClient,
  insertEstimate,
  insertInvoice,
  insertPayment,
} from '@test/builders';
import { dumpDatabase } from '@test/databaseDump';
import { createTestStorage } from '@test/services/testStorage';

/**
 * Runs `operation` with its first statement failing, then its second, and so on until it succeeds.
 * Expects each failure to leave the database unchanged, and the success to change it.
 */
async function expectAtomicity(storage, operation) {
  const initialDump = await dumpDatabase(storage.database);
  for (let failingIndex = 0; ; failingIndex += 1) {
    let statementIndex = 0;
    storage.onStatement.mockImplementation(() => {
      if (statementIndex++ === failingIndex) throw new Error('Injected failure');
    });
    const [result] = await Promise.allSettled([operation()]);
    storage.onStatement.mockReset();

    if (result.status === 'fulfilled') {
      expect(failingIndex).toBeGreaterThan(0);
      expect(await dumpDatabase(storage.database)).not.toEqual(initialDump);
      return;
    }
    expect(result.reason.message).toContain('Injected failure');
    expect(await dumpDatabase(storage.database)).toEqual(initialDump);
  }
}

describe('a failure at any statement leaves the data as it was', () => {
  let storage;
  let invoice;

  beforeEach(async () => {
    storage = await createTestStorage();
    invoice = await insertInvoice(storage, { client: await insertClient(storage) });
    await insertPayment(storage, { invoiceId: invoice.id, amount: 100 });
    storage.setCurrentTime('2027-03-02T09:00');
  });

  it('when saving a new document with a new client', async () => {
    const document = await buildDocument(storage, { clientName: 'Maya Okafor' });

    await expectAtomicity(storage, () =>
      saveDocument(storage, { ...document, createsClient: true }),
    );
  });

  it('when saving an edited document', async () => {
    await expectAtomicity(storage, () =>
      saveDocument(storage, { ...invoice, lines: [buildLine({ taxRate: '20' })] }),
    );
  });

  it('when converting', async () => {
    const estimate = await insertEstimate(storage);

    await expectAtomicity(storage, () => convertEstimate(storage, estimate.id));
  });

  it('when duplicating', async () => {
    await expectAtomicity(storage, () => duplicateDocument(storage, invoice.id));
  });

  it('when recording a payment', async () => {
    await expectAtomicity(storage, () =>
      insertPayment(storage, { invoiceId: invoice.id, amount: 500 }),
    );
  });

  it('when deleting', async () => {
    await expectAtomicity(storage, () => deleteDocument(storage, invoice.id));
  });

  it('when importing several batches of clients', async () => {
    const names = Array.from({ length: 2500 }, (_, index) => `Client ${index}`);
    const { writeRecords } = await prepareClientImport(storage, ['Name', ...names].join('\n'));

    await expectAtomicity(storage, writeRecords);
  });

  it('when migrating', async () => {
    const emptyStorage = await createTestStorage({ isInitialized: false });

    await expectAtomicity(emptyStorage, () => migrateDatabase(emptyStorage.database));
  });

  it('when restoring', async () => {
    const otherStorage = await createTestStorage();
    await insertEstimate(otherStorage);
    const backupUri = await createBackup(otherStorage);

    await expectAtomicity(storage, () => restoreBackup(storage, backupUri));
  });
});
