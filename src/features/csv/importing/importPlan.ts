import type { ClientInput } from '@/domain/client';
import type { Item } from '@/domain/item';
import { createSearchText } from '@/domain/searchText';

export type ClientRecord = Omit<ClientInput, 'id'>;
export type ItemRecord = Omit<Item, 'id'>;

export interface ImportPlan<Entry> {
  newRecords: Entry[];
  /** Records that are saved already, or that repeat an earlier row of the file exactly. */
  existingRecords: Entry[];
}

function planImport<Entry>(
  records: Entry[],
  isSaved: (record: Entry) => boolean,
): ImportPlan<Entry> {
  const plan: ImportPlan<Entry> = { newRecords: [], existingRecords: [] };
  const earlierRows = new Set<string>();
  for (const record of records) {
    const row = JSON.stringify(record);
    if (earlierRows.has(row) || isSaved(record)) plan.existingRecords.push(record);
    else plan.newRecords.push(record);
    earlierRows.add(row);
  }
  return plan;
}

/** One key for each detail that identifies the client, or the name alone when there is none. */
function listClientKeys({ name, email, address, taxId }: ClientRecord): string[] {
  const details = [email, address, taxId].filter((detail) => detail !== null);
  if (details.length === 0) return [createSearchText(name)];
  return details.map((detail) => createSearchText(name, detail));
}

/** Two clients of one name are the same when they share a detail, or either has no details. */
export function planClientImport(
  records: ClientRecord[],
  savedClients: ClientRecord[],
): ImportPlan<ClientRecord> {
  const savedKeys = new Set(savedClients.flatMap(listClientKeys));
  const savedNames = new Set(savedClients.map((client) => createSearchText(client.name)));
  return planImport(
    records,
    (record) =>
      savedKeys.has(createSearchText(record.name)) ||
      listClientKeys(record).some((key) => savedKeys.has(key) || savedNames.has(key)),
  );
}

function createItemKey({ name, description, unit, currency }: ItemRecord): string {
  return createSearchText(name, description, unit, currency);
}

/** The price is no part of an item's identity, so an import never changes or doubles an item. */
export function planItemImport(
  records: ItemRecord[],
  savedItems: ItemRecord[],
): ImportPlan<ItemRecord> {
  const savedKeys = new Set(savedItems.map(createItemKey));
  return planImport(records, (record) => savedKeys.has(createItemKey(record)));
}
