import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase, type Database, type SqlParameters } from '@/storage/database';

/** Adds the colon that expo-sqlite expects in each key. It skips keys that the SQL does not use. */
function toBindParameters(parameters: SqlParameters = {}): SqlParameters {
  return Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => {
      // iOS binds every number as a double, and both platforms read integers back as doubles.
      if (typeof value === 'number' && !Number.isSafeInteger(value)) {
        throw new RangeError(`SQL parameter ${name} must be a safe integer, received ${value}`);
      }
      return [`:${name}`, value];
    }),
  );
}

/** Opens or creates `fileName`, by default in expo-sqlite's `defaultDatabaseDirectory`. */
export async function openExpoDatabase(fileName: string, directoryUri?: string): Promise<Database> {
  // By default expo-sqlite shares one connection per path, which would bypass the Database's queue.
  const connection = await openDatabaseAsync(fileName, { useNewConnection: true }, directoryUri);
  return createDatabase({
    runScript: (sql) => connection.execAsync(sql),
    runStatement: async (sql, parameters) => {
      await connection.runAsync(sql, toBindParameters(parameters));
    },
    getRows: async (sql, parameters) => connection.getAllAsync(sql, toBindParameters(parameters)),
    close: () => connection.closeAsync(),
  });
}
