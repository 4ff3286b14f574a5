import { createTaskQueue } from './taskQueue';

type SqlValue = string | number | boolean | null | Uint8Array;

/** Values for a statement's `:name` parameters, keyed without the colon. Booleans bind as 0 or 1. */
export type SqlParameters = Record<string, SqlValue>;

export interface SqlExecutor {
  /** Runs one or more statements that have no parameters. */
  runScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters?: SqlParameters) => Promise<void>;
  getRows: <Row>(sql: string, parameters?: SqlParameters) => Promise<Row[]>;
}

/** One SQLite connection. expo-sqlite implements it on a phone, and better-sqlite3 in Node. */
export interface SqliteDriver extends SqlExecutor {
  close: () => Promise<void>;
}

/** Must use only its `executor`: a call on the `Database` would wait for the task to end. */
type DatabaseTask<Result> = (executor: SqlExecutor) => Promise<Result>;

export interface Database extends SqliteDriver {
  /** Runs `task` in a transaction that commits when it resolves and rolls back when it rejects. */
  runTransaction: <Result>(task: DatabaseTask<Result>) => Promise<Result>;
  /** Gives `task` sole use of the connection, outside a transaction (for ATTACH and VACUUM). */
  runExclusive: <Result>(task: DatabaseTask<Result>) => Promise<Result>;
}

/** Wraps `task` in a transaction. The caller must have sole use of `executor`. */
export async function runInTransaction<Result>(
  executor: SqlExecutor,
  task: DatabaseTask<Result>,
): Promise<Result> {
  await executor.runScript('BEGIN IMMEDIATE');
  try {
    const result = await task(executor);
    await executor.runScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back by itself. ROLLBACK then
    // fails, and that failure must not replace `error`.
    await Promise.allSettled([executor.runScript('ROLLBACK')]);
    throw error;
  }
}

/**
 * Queues every use of `driver`, so that no statement runs inside another caller's transaction.
 * expo-sqlite's own transaction helpers either admit unrelated statements or open a second
 * connection on which foreign keys are off.
 */
export function createDatabase(driver: SqliteDriver): Database {
  const enqueueTask = createTaskQueue();

  function runExclusive<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return enqueueTask(() => task(driver));
  }

  return {
    runExclusive,
    runTransaction: (task) => runExclusive(() => runInTransaction(driver, task)),
    runScript: (sql) => runExclusive(() => driver.runScript(sql)),
    runStatement: (sql, parameters) => runExclusive(() => driver.runStatement(sql, parameters)),
    getRows: (sql, parameters) => runExclusive(() => driver.getRows(sql, parameters)),
    close: () => runExclusive(() => driver.close()),
  };
}
