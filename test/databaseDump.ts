import type { SqlExecutor } from '@/storage/database';
import { listAllClients } from '@/storage/repositories/clientRepository';
import { getDocument } from '@/storage/repositories/documentRepository';
import { listAllItems } from '@/storage/repositories/itemRepository';
import { listPayments } from '@/storage/repositories/paymentRepository';
import { getProfile } from '@/storage/repositories/profileRepository';

type TableRows = Record<string, unknown[]>;

/** Returns the rows of every table, the schema and its version, in a stable order. */
export async function dumpDatabase(database: SqlExecutor): Promise<TableRows> {
  const dump: TableRows = {
    version: await database.getRows('PRAGMA user_version'),
    schema: await database.getRows('SELECT sql FROM sqlite_schema ORDER BY name'),
  };
  const tables = await database.getRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  for (const { name } of tables)
    dump[name] = await database.getRows(`SELECT * FROM ${name} ORDER BY 1, 2`);
  return dump;
}

/** Returns `dumpDatabase` without the tables that belong to one installation. */
export async function dumpRecords(database: SqlExecutor): Promise<TableRows> {
  const { entitlement, restore_points, ...records } = await dumpDatabase(database);
  return records;
}

/** Returns every record as the repositories read it, which no schema change may alter. */
export async function readAllRecords(database: SqlExecutor): Promise<object> {
  const documentRows = await database.getRows<{ id: string }>(
    'SELECT id FROM documents ORDER BY number',
  );
  const documents = [];
  for (const { id } of documentRows) {
    documents.push({
      ...(await getDocument(database, id)),
      payments: await listPayments(database, id),
    });
  }
  return {
    profile: await getProfile(database),
    clients: await listAllClients(database),
    items: await listAllItems(database),
    documents,
  };
}
