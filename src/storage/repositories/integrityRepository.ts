import type { SqlExecutor } from '../database';
import { getSingleRow } from '../rows';
import { listCurrenciesInUse } from './documentListRepository';

/** The distinct values of the columns whose rules live in TypeScript, not in the schema. */
export interface UnconstrainedValues {
  currencies: string[];
  languages: string[];
  businessDetails: Record<string, unknown>[];
}

async function listValues(executor: SqlExecutor, sql: string): Promise<string[]> {
  const rows = await executor.getRows<{ value: string }>(sql);
  return rows.map((row) => row.value);
}

export async function getApplicationId(executor: SqlExecutor): Promise<number> {
  const row = await getSingleRow<{ application_id: number }>(executor, 'PRAGMA application_id');
  return row.application_id;
}

/** Returns the file size that the database header declares. */
export async function getDeclaredByteCount(executor: SqlExecutor): Promise<number> {
  const row = await getSingleRow<{ byteCount: number }>(
    executor,
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size',
  );
  return row.byteCount;
}

/** Returns the definition of every table, index, view and trigger. */
export async function getSchemaDefinition(executor: SqlExecutor): Promise<string> {
  const definitions = await listValues(
    executor,
    "SELECT sql AS value FROM sqlite_schema WHERE name NOT LIKE 'sqlite%' ORDER BY name",
  );
  return definitions.join(';\n');
}

/** Describes damaged pages, violated constraints and documents that disagree with their lines. */
export function listIntegrityErrors(executor: SqlExecutor): Promise<string[]> {
  return listValues(
    executor,
    `SELECT integrity_check AS value FROM pragma_integrity_check WHERE integrity_check <> 'ok'
     UNION ALL
     SELECT 'Table ' || "table" || ' violates a foreign key' FROM pragma_foreign_key_check
     UNION ALL
     SELECT 'Document ' || id || ' does not match its lines' FROM documents
     WHERE total IS NOT (SELECT sum(net + tax) FROM tax_groups WHERE documentId = documents.id)
       OR NOT EXISTS (SELECT 1 FROM line_items WHERE documentId = documents.id)
     LIMIT 10`,
  );
}

export async function listUnconstrainedValues(executor: SqlExecutor): Promise<UnconstrainedValues> {
  const currencies = await listCurrenciesInUse(executor);
  const languages = await listValues(
    executor,
    `SELECT defaultLanguage AS value FROM business_profile
     UNION SELECT language FROM documents UNION SELECT language FROM clients WHERE language NOTNULL`,
  );
  const businessDetails = await listValues(
    executor,
    'SELECT DISTINCT businessDetails AS value FROM documents',
  );
  return {
    currencies,
    languages,
    businessDetails: businessDetails.map((json) => JSON.parse(json)),
  };
}
