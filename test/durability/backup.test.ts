import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { runOnBackupFile } from '@/features/backup/backupContext';
import { createBackup } from '@/features/backup/createBackup';
import { inspectBackup } from '@/features/backup/inspectBackup';
import { restoreBackup } from '@/features/backup/restoreBackup';
import { loadPreview } from '@/features/pdf/loadPreview';
import { deleteDocument } from '@/storage/repositories/documentRepository';
import {
  getEntitlement,
  incrementExportCount,
  storeSubscription,
} from '@/storage/repositories/entitlementRepository';
import { getProfile, updateProfile } from '@/storage/repositories/profileRepository';
import { insertSampleData } from '@dev/sampleData/insertSampleData';
import { insertInvoice } from '@test/builders';
import { dumpRecords } from '@test/databaseDump';
import { toPickedFile } from '@test/services/nodeFileServices';
import { createTestStorage } from '@test/services/testStorage';

let source;
let target;

beforeEach(async () => {
  source = await createTestStorage();
  target = await createTestStorage();
});

async function setLogo(storage, name) {
  const logoPath = `images/${name}.png`;
  await storage.imageStore.writeBytes(logoPath, Buffer.from(`${name} logo`.repeat(2000)));
  await updateProfile(storage, { logoPath });
}

async function listDocumentHtml(storage) {
  const services = { imageStore: storage.imageStore, printer: { loadFonts: async () => [] } };
  const rows = await storage.database.getRows('SELECT id FROM documents ORDER BY id');
  return Promise.all(rows.map(async ({ id }) => (await loadPreview(storage, services, id)).html));
}

describe('a backup restored into a fresh install', () => {
  beforeEach(async () => {
    await setLogo(source, 'old');
    await insertSampleData(source);
    await setLogo(source, 'new');
    await insertInvoice(source);

    await restoreBackup(target, await createBackup(source));
  });

  it('gives identical records', async () => {
    expect(await dumpRecords(target.database)).toEqual(await dumpRecords(source.database));
  });

  it('gives identical PDF HTML, with the old logo on old documents', async () => {
    const restoredHtml = await listDocumentHtml(target);

    expect(restoredHtml).toEqual(await listDocumentHtml(source));
    expect(restoredHtml.join()).toContain(await source.imageStore.readDataUri('images/old.png'));
  });
});

describe('createBackup', () => {
  it('puts the date in the file name', async () => {
    expect(basename(await createBackup(source))).toBe('Billwren-backup-2027-03-01.billwren');
  });

  it('leaves the entitlement out of the bytes', async () => {
    await storeSubscription(source, { plan: 'annual', expiresAt: '2031-07-07T00:00:00.000Z' });
    const { installId } = await getEntitlement(source.database);

    const bytes = readFileSync(await createBackup(source));

    expect([bytes.includes(installId), bytes.includes('2031-07-07')]).toEqual([false, false]);
  });

  it('leaves a deleted record out of the bytes', async () => {
    await insertInvoice(source, { clientName: 'Kept Client' });
    const invoice = await insertInvoice(source, { clientName: 'Deleted Client' });
    await deleteDocument(source, invoice.id);

    const bytes = readFileSync(await createBackup(source));

    expect([bytes.includes('Kept Client'), bytes.includes('Deleted Client')]).toEqual([
      true,
      false,
    ]);
  });

  it('succeeds when an image file has gone missing', async () => {
    await updateProfile(source, { logoPath: 'images/missing.png' });

    expect(await inspectBackup(target, toPickedFile(await createBackup(source)))).toHaveProperty(
      'counts',
    );
  });
});

describe('restoreBackup', () => {
  it('keeps premium and the export count', async () => {
    await storeSubscription(target, { plan: 'annual', expiresAt: '2028-01-01T00:00:00.000Z' });
    await incrementExportCount(target);

    await restoreBackup(target, await createBackup(source));

    expect(await getEntitlement(target.database)).toMatchObject({
      premium: true,
      plan: 'annual',
      exportsUsed: 1,
    });
  });

  it('keeps the higher value of each number sequence', async () => {
    await updateProfile(source, { nextInvoiceSeq: 5, nextEstimateSeq: 9 });
    await updateProfile(target, { nextInvoiceSeq: 8, nextEstimateSeq: 2 });

    await restoreBackup(target, await createBackup(source));

    expect(await getProfile(target.database)).toMatchObject({
      nextInvoiceSeq: 8,
      nextEstimateSeq: 9,
    });
  });

  it('changes no record when an image cannot be written', async () => {
    await setLogo(source, 'new');
    await insertInvoice(target);
    const initialRecords = await dumpRecords(target.database);
    jest.spyOn(target.imageStore, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

    await expect(restoreBackup(target, await createBackup(source))).rejects.toThrow('ENOSPC');

    expect(await dumpRecords(target.database)).toEqual(initialRecords);
  });
});

describe('inspectBackup', () => {
  let backupUri;

  beforeEach(async () => {
    await setLogo(source, 'old');
    await insertInvoice(source);
    backupUri = await createBackup(source);
  });

  it('counts the records of an intact backup', async () => {
    expect(await inspectBackup(target, toPickedFile(backupUri))).toMatchObject({
      counts: { invoiceCount: 1, estimateCount: 0 },
    });
  });

  it('accepts the copy that the start-up failure screen saves', async () => {
    const [copyUri] = await source.databaseFiles.copyAppDatabase('copy.billwren');

    expect(await inspectBackup(target, toPickedFile(copyUri))).toMatchObject({
      counts: { invoiceCount: 1 },
    });
  });

  it.each([0, 200, 20000, -4096, -10])(
    'reports a file that is cut at byte %d as damaged',
    async (endIndex) => {
      const file = target.createUserFile(
        'cut.billwren',
        readFileSync(backupUri).subarray(0, endIndex),
      );

      expect(await inspectBackup(target, file)).toEqual({ defect: 'damaged' });
    },
  );

  it('reports a file that is not a database as foreign', async () => {
    const file = target.createUserFile('photo.jpg', 'JFIF'.repeat(1000));

    expect(await inspectBackup(target, file)).toEqual({ defect: 'foreign' });
  });

  it('reports a file above 500 MB as oversized', async () => {
    expect(
      await inspectBackup(target, { ...toPickedFile(backupUri), byteCount: 500_000_001 }),
    ).toEqual({ defect: 'oversized' });
  });

  it.each([
    ['PRAGMA application_id = 0', 'foreign'],
    ['PRAGMA user_version = 999', 'newerVersion'],
    ['DROP TABLE payments', 'damaged'],
    ['DELETE FROM business_profile', 'damaged'],
    ['DELETE FROM line_items', 'damaged'],
    ['UPDATE documents SET total = 1', 'damaged'],
    ["UPDATE documents SET clientId = 'unknown'", 'damaged'],
    ["UPDATE documents SET currency = 'ZZZ'", 'damaged'],
    ["UPDATE documents SET language = 'xx'", 'damaged'],
    ["UPDATE documents SET businessDetails = '{}'", 'damaged'],
    ["UPDATE documents SET logoPath = 'images/../SQLite/billwren.db'", 'damaged'],
    ["PRAGMA ignore_check_constraints = ON; UPDATE line_items SET quantity = 'x'", 'damaged'],
  ])('reports a backup after "%s" as %s', async (sql, expectedDefect) => {
    await runOnBackupFile(source, backupUri, (backup) => backup.runScript(sql));

    expect(await inspectBackup(target, toPickedFile(backupUri))).toEqual({
      defect: expectedDefect,
    });
  });
});
