import { normalizeSearchText } from '@/domain/searchText';

import type { SqlExecutor } from '../database';
import type { Page } from '../rows';

/** The tables of reusable records. In both, `searchText` starts with the normalized name. */
type CatalogTable = 'clients' | 'items';

const SUGGESTION_COUNT = 4;

/** Returns a page of the rows that contain `query`, ordered by name. */
export function searchCatalog<Row>(
  executor: SqlExecutor,
  source: { table: CatalogTable; columns: string },
  query: string,
  page: Page,
): Promise<Row[]> {
  return executor.getRows<Row>(
    `SELECT ${source.columns} FROM ${source.table} WHERE instr(searchText, :query) > 0
     ORDER BY searchText LIMIT :limit OFFSET :offset`,
    { query: normalizeSearchText(query), ...page },
  );
}

/** Returns the best matches: an equal name, names that start with `query`, then recent use. */
export function suggestFromCatalog<Row>(
  executor: SqlExecutor,
  source: { table: CatalogTable; columns: string },
  query: string,
): Promise<Row[]> {
  return executor.getRows<Row>(
    `SELECT ${source.columns} FROM ${source.table} WHERE instr(searchText, :query) > 0
     ORDER BY instr(searchText, :query || char(10)) = 1 DESC, instr(searchText, :query) = 1 DESC,
       lastUsedAt DESC, searchText
     LIMIT ${SUGGESTION_COUNT}`,
    { query: normalizeSearchText(query) },
  );
}

/** Sets `lastUsedAt` on the rows with `ids`, and returns the ids that still exist. */
export async function markAsUsed(
  executor: SqlExecutor,
  table: CatalogTable,
  ids: (string | null)[],
  lastUsedAt: string,
): Promise<Set<string | null>> {
  const rows = await executor.getRows<{ id: string }>(
    `UPDATE ${table} SET lastUsedAt = :lastUsedAt
     WHERE id IN (SELECT value FROM json_each(:ids)) RETURNING id`,
    { ids: JSON.stringify(ids), lastUsedAt },
  );
  return new Set(rows.map((row) => row.id));
}
