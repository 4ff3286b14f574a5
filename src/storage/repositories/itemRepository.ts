import { getTimestamp } from '@/domain/clock';
import type { Item } from '@/domain/item';
import { createSearchText } from '@/domain/searchText';

import type { SqlExecutor } from '../database';
import { insertRows, upsertRow, type Page, type StoredRow } from '../rows';
import type { StorageContext } from '../storageContext';
import { searchCatalog, suggestFromCatalog } from './catalogQueries';

const ITEMS = {
  table: 'items',
  columns: 'id, name, description, unitPrice, priceIncludesTax, unit, taxRate, currency',
} as const;

function toItem(row: StoredRow<Item>): Item {
  return { ...row, priceIncludesTax: row.priceIncludesTax === 1 };
}

function toItemRow(item: Item): Item & { searchText: string } {
  return { ...item, searchText: createSearchText(item.name, item.description) };
}

export async function getItem(executor: SqlExecutor, id: string): Promise<Item | null> {
  const [row] = await executor.getRows<StoredRow<Item>>(
    `SELECT ${ITEMS.columns} FROM items WHERE id = :id`,
    { id },
  );
  return row ? toItem(row) : null;
}

export async function listAllItems(executor: SqlExecutor): Promise<Item[]> {
  const rows = await executor.getRows<StoredRow<Item>>(
    `SELECT ${ITEMS.columns} FROM items ORDER BY searchText`,
  );
  return rows.map(toItem);
}

export async function searchItems(
  executor: SqlExecutor,
  query: string,
  page: Page,
): Promise<Item[]> {
  const rows = await searchCatalog<StoredRow<Item>>(executor, ITEMS, query, page);
  return rows.map(toItem);
}

export async function suggestItems(executor: SqlExecutor, query: string): Promise<Item[]> {
  const rows = await suggestFromCatalog<StoredRow<Item>>(executor, ITEMS, query);
  return rows.map(toItem);
}

export function insertItems(executor: SqlExecutor, items: Item[]): Promise<void> {
  return insertRows(executor, 'items', items.map(toItemRow));
}

export function saveItem({ database, clock }: StorageContext, item: Item): Promise<void> {
  return upsertRow(database, 'items', { ...toItemRow(item), lastUsedAt: getTimestamp(clock) });
}

/** Lines that were filled from the item keep their values and lose their `itemId`. */
export function deleteItem({ database }: StorageContext, id: string): Promise<void> {
  return database.runStatement('DELETE FROM items WHERE id = :id', { id });
}
