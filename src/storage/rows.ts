import type { SqlExecutor, SqlParameters } from './database';

/** `Entity` as SQLite returns it: a boolean is 0 or 1. */
export type StoredRow<Entity> = {
  [Column in keyof Entity]: Entity[Column] extends boolean ? number : Entity[Column];
};

export const PAGE_SIZE = 30;

export interface Page {
  offset: number;
  limit: number;
}

export class RecordNotFoundError extends Error {
  constructor(table: string, id: string) {
    super(`Table ${table} has no row with id ${id}`);
  }
}

/** Runs a query that always yields one row, such as an aggregate or a single-row table. */
export async function getSingleRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlParameters,
): Promise<Row> {
  const [row] = await executor.getRows<Row>(sql, parameters);
  if (row === undefined) throw new Error(`Query returned no row: ${sql}`);
  return row;
}

/**
 * Inserts `rows`, whose keys are the column names. They are bound as one JSON array, because each
 * statement costs several calls into native code on a phone.
 */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: object[],
  conflictClause = '',
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  // `input` parses each row once instead of once per column.
  // Without a WHERE clause, SQLite parses ON CONFLICT as the condition of a join.
  await executor.runStatement(
    `WITH input AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(:rows))
     INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${columns.map((column) => `value ->> '${column}'`).join(', ')}
     FROM input WHERE true ${conflictClause}`,
    { rows: JSON.stringify(rows) },
  );
}

/** Inserts `row`, or updates the row that has its `id`. An update keeps `createdAt`. */
export function upsertRow<Row extends { id: string }>(
  executor: SqlExecutor,
  table: string,
  row: Row,
): Promise<void> {
  const assignments = Object.keys(row)
    .filter((column) => column !== 'id' && column !== 'createdAt')
    .map((column) => `${column} = excluded.${column}`);
  return insertRows(executor, table, [row], `ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`);
}
