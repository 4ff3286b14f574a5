import BetterSqlite from 'better-sqlite3';

import type { SqliteDriver, SqlParameters } from '@/storage/database';

/** Applies the phone's rules: booleans bind as 0 or 1, and a number must be a safe integer. */
function toBindParameters(parameters: SqlParameters = {}): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => {
      const isNumeric = typeof value === 'number' || typeof value === 'bigint';
      if (isNumeric && !Number.isSafeInteger(value)) {
        throw new RangeError(`SQL parameter ${name} must be a safe integer, received ${value}`);
      }
      return [name, typeof value === 'boolean' ? Number(value) : value];
    }),
  );
}

/** Rejects as expo-sqlite does: with a plain `Error` that has only SQLite's message. */
async function callSqlite<Result>(call: () => Result): Promise<Result> {
  try {
    return call();
  } catch (cause) {
    throw new Error(String(cause), { cause });
  }
}

/** `onStatement` runs before each statement, and fails that statement by throwing. */
export function openNodeDriver(path: string, onStatement?: (sql: string) => void): SqliteDriver {
  const connection = new BetterSqlite(path);
  // better-sqlite3 turns foreign keys on by default, and expo-sqlite does not.
  connection.pragma('foreign_keys = OFF');

  function executeSql<Result>(sql: string, call: () => Result): Promise<Result> {
    return callSqlite(() => {
      onStatement?.(sql);
      return call();
    });
  }

  return {
    runScript: (sql) => executeSql(sql, () => void connection.exec(sql)),
    runStatement: (sql, parameters) =>
      executeSql(sql, () => void connection.prepare(sql).run(toBindParameters(parameters))),
    getRows: <Row>(sql: string, parameters?: SqlParameters) =>
      executeSql(sql, () => connection.prepare(sql).all(toBindParameters(parameters)) as Row[]),
    close: () => callSqlite(() => void connection.close()),
  };
}
