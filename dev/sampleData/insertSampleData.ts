import { addCalendarDays, toCalendarDate } from '@/domain/calendarDate';
import { createClientSnapshot } from '@/domain/client';
import { calculateDeadline, createDeadlineFields, type DocumentInput } from '@/domain/document';
import { createLineDescription } from '@/domain/item';
import { calculateDocumentTotals, calculatePortion } from '@/domain/totals';
import { initializeDatabase } from '@/storage/initializeDatabase';
import { saveClient } from '@/storage/repositories/clientRepository';
import { convertEstimate } from '@/storage/repositories/documentCopyRepository';
import { saveDocument } from '@/storage/repositories/documentRepository';
import { saveItem } from '@/storage/repositories/itemRepository';
import { findNextNumber } from '@/storage/repositories/numberingRepository';
import { savePayment } from '@/storage/repositories/paymentRepository';
import { getProfile, updateProfile } from '@/storage/repositories/profileRepository';
import type { StorageContext } from '@/storage/storageContext';

import {
  SAMPLE_CLIENTS,
  SAMPLE_DOCUMENTS,
  SAMPLE_ITEMS,
  SAMPLE_PROFILE,
  type SampleDocument,
} from './sampleRecords';

const PAYMENT_DELAY_DAYS = 12;

async function buildDocument(
  storage: StorageContext,
  sample: SampleDocument,
): Promise<DocumentInput> {
  const { kind } = sample;
  const profile = await getProfile(storage.database);
  const client = SAMPLE_CLIENTS[sample.client];
  const lines = sample.lines.map(([itemKey, quantity]) => ({
    item: SAMPLE_ITEMS[itemKey],
    quantity,
  }));
  const issueDate = addCalendarDays(
    toCalendarDate(storage.clock.getCurrentTime()),
    -sample.ageInDays,
  );
  const deadline = calculateDeadline(
    { kind, issueDate, clientTermsDays: client.defaultTermsDays },
    profile,
  );
  return {
    id: storage.generateId(),
    kind,
    number: (await findNextNumber(storage.database, profile, kind)).number,
    clientId: client.id,
    clientSnapshot: createClientSnapshot(client),
    clientReference: null,
    issueDate,
    ...createDeadlineFields(kind, deadline),
    supplyDate: null,
    currency: lines[0]?.item.currency ?? profile.defaultCurrency,
    language: client.language ?? profile.defaultLanguage,
    chargesTax: true,
    pricesIncludeTax: false,
    templateId: 1,
    notes: profile.defaultNotes,
    deposit: sample.deposit ?? { type: 'none' },
    lines: lines.map(({ item, quantity }) => ({
      itemId: item.id,
      description: createLineDescription(item),
      quantity,
      unit: item.unit,
      unitPrice: item.unitPrice,
      taxRate: item.taxRate,
      discount: { type: 'fixed', amount: 0 },
    })),
  };
}

async function insertSampleDocument(
  storage: StorageContext,
  sample: SampleDocument,
): Promise<void> {
  const document = await buildDocument(storage, sample);
  await saveDocument(storage, document);
  if (sample.isConverted) await convertEstimate(storage, document.id);
  if (!sample.paidPercent) return;

  const { total } = calculateDocumentTotals(document);
  await savePayment(storage, {
    id: storage.generateId(),
    invoiceId: document.id,
    date: addCalendarDays(document.issueDate, Math.min(PAYMENT_DELAY_DAYS, sample.ageInDays)),
    amount: calculatePortion(total, { type: 'percent', rate: sample.paidPercent }),
    method: 'bankTransfer',
    note: null,
  });
}

/** Adds an invented business with every status, unless the database already has documents. */
export async function insertSampleData(storage: StorageContext): Promise<void> {
  await initializeDatabase(storage, { regionCode: 'GB', currencyCode: 'GBP' });
  const documentRows = await storage.database.getRows('SELECT id FROM documents LIMIT 1');
  if (documentRows.length > 0) return;

  await updateProfile(storage, SAMPLE_PROFILE);
  for (const client of Object.values(SAMPLE_CLIENTS)) await saveClient(storage, client);
  for (const item of Object.values(SAMPLE_ITEMS)) await saveItem(storage, item);
  for (const sample of SAMPLE_DOCUMENTS) await insertSampleDocument(storage, sample);
}
