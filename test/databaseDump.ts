import type { SqlExecutor } from '@/storage/database';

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
  const { entitlement, restore_point, ...records } = await dumpDatabase(database);
  return records;
}
