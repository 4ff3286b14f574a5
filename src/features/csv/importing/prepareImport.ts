import { getTimestamp } from '@/domain/clock';
import type { DecimalSeparator } from '@/domain/decimal';
import { getItemDefaults } from '@/domain/item';
import type { SqlExecutor } from '@/storage/database';
import { insertClients, listAllClients } from '@/storage/repositories/clientRepository';
import { insertItems, listAllItems } from '@/storage/repositories/itemRepository';
import { getProfile } from '@/storage/repositories/profileRepository';
import type { StorageContext } from '@/storage/storageContext';

import type { CsvError } from '../csvError';
import { parseClientCsv } from '../parseClientCsv';
import { parseItemCsv } from '../parseItemCsv';
import {
  planClientImport,
  planItemImport,
  type ClientRecord,
  type ImportPlan,
  type ItemRecord,
} from './importPlan';

const BATCH_SIZE = 1000;

type ProgressListener = (writtenCount: number) => void;

/** What a file would add. Nothing is written until `writeRecords` is called. */
export interface PreparedImport extends ImportPlan<ClientRecord | ItemRecord> {
  errors: CsvError[];
  /** Adds `newRecords` in one transaction. */
  writeRecords: (onProgress?: ProgressListener) => Promise<void>;
}

function writeInBatches<Entry>(
  { database, generateId }: StorageContext,
  records: Entry[],
  insertBatch: (transaction: SqlExecutor, batch: (Entry & { id: string })[]) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (let offset = 0; offset < records.length; offset += BATCH_SIZE) {
      onProgress?.(offset);
      const batch = records
        .slice(offset, offset + BATCH_SIZE)
        .map((record) => ({ ...record, id: generateId() }));
      await insertBatch(transaction, batch);
    }
  });
}

export async function prepareClientImport(
  storage: StorageContext,
  text: string,
): Promise<PreparedImport> {
  const { clients, errors } = parseClientCsv(text);
  const plan = planClientImport(clients, await listAllClients(storage.database));
  return {
    ...plan,
    errors,
    writeRecords: (onProgress) =>
      writeInBatches(
        storage,
        plan.newRecords,
        (transaction, batch) => insertClients(transaction, batch, getTimestamp(storage.clock)),
        onProgress,
      ),
  };
}

/** `decimalSeparator` is the user's answer to an `ambiguousNumber` error. */
export async function prepareItemImport(
  storage: StorageContext,
  text: string,
  decimalSeparator?: DecimalSeparator,
): Promise<PreparedImport> {
  const profile = await getProfile(storage.database);
  const { items, errors } = parseItemCsv(text, { ...getItemDefaults(profile), decimalSeparator });
  const plan = planItemImport(items, await listAllItems(storage.database));
  return {
    ...plan,
    errors,
    writeRecords: (onProgress) => writeInBatches(storage, plan.newRecords, insertItems, onProgress),
  };
}
