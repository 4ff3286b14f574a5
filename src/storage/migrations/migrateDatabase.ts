import type { Database, SqlExecutor } from '../database';
import { initialSchema } from './001-initialSchema';

/** The ASCII bytes "BWRN", which mark a SQLite file as Billwren's. */
export const APPLICATION_ID = 0x4257524e;

/** Entry `n` upgrades schema version `n` to `n + 1`. A released entry never changes. */
const MIGRATIONS = [initialSchema];

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, latestVersion: number) {
    super(`user_version must be at most ${latestVersion}, received ${schemaVersion}`);
  }
}

export async function getSchemaVersion(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.getRows<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(schemaVersion, migrations.length);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await database.runTransaction(async (transaction) => {
      await transaction.runScript(migration);
      await transaction.runScript(
        `PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${index + 1}`,
      );
    });
  }
}
