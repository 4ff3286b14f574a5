import type { Timestamp } from '@/domain/clock';
import type { ImagePath } from '@/domain/imagePath';

import { runInTransaction, type Database, type SqlExecutor } from '../database';
import { getSingleRow, insertRows } from '../rows';
import { getProfile } from './profileRepository';

/** The tables that a restore replaces, each after the tables that it refers to. */
const RECORD_TABLES = [
  'business_profile',
  'clients',
  'items',
  'documents',
  'line_items',
  'tax_groups',
  'payments',
];

const RESTORE_POINT_COUNT = 10;

export interface RecordCounts {
  businessName: string;
  /** When a document was last saved or a payment last added. */
  lastChangedAt: Timestamp | null;
  invoiceCount: number;
  estimateCount: number;
  paymentCount: number;
  clientCount: number;
  itemCount: number;
}

/** The backup of the data that a restore replaced. */
export interface RestorePoint {
  id: string;
  createdAt: Timestamp;
}

export function countRecords(executor: SqlExecutor): Promise<RecordCounts> {
  return getSingleRow(
    executor,
    `SELECT name AS businessName,
       (SELECT max(time) FROM (
         SELECT updatedAt AS time FROM documents UNION ALL SELECT createdAt FROM payments
       )) AS lastChangedAt,
       (SELECT count(*) FROM documents WHERE kind = 'invoice') AS invoiceCount,
       (SELECT count(*) FROM documents WHERE kind = 'estimate') AS estimateCount,
       (SELECT count(*) FROM payments) AS paymentCount,
       (SELECT count(*) FROM clients) AS clientCount,
       (SELECT count(*) FROM items) AS itemCount
     FROM business_profile`,
  );
}

/** Writes a consistent copy of the database to the new file at `path`. */
export function copyDatabase(executor: SqlExecutor, path: string): Promise<void> {
  return executor.runStatement('VACUUM INTO :path', { path });
}

/** Deletes the rows that belong to one installation. `secure_delete` zeroes their bytes. */
export function deleteInstallationRows(backup: SqlExecutor): Promise<void> {
  return backup.runScript(
    'PRAGMA secure_delete = ON; DELETE FROM entitlement; DELETE FROM restore_points',
  );
}

export function insertBackupImage(
  backup: SqlExecutor,
  path: ImagePath,
  content: Uint8Array,
): Promise<void> {
  return backup.runStatement('INSERT INTO backup_images VALUES (:path, :content)', {
    path,
    content,
  });
}

export async function getBackupImage(
  backup: SqlExecutor,
  path: ImagePath,
): Promise<Uint8Array | null> {
  const [row] = await backup.getRows<{ content: Uint8Array }>(
    'SELECT content FROM backup_images WHERE path = :path',
    { path },
  );
  return row?.content ?? null;
}

/** Returns the restore points, the latest first. */
export function listRestorePoints(executor: SqlExecutor): Promise<RestorePoint[]> {
  return executor.getRows('SELECT * FROM restore_points ORDER BY rowid DESC');
}

async function addRestorePoint(
  transaction: SqlExecutor,
  restorePoint: RestorePoint,
): Promise<void> {
  await insertRows(transaction, 'main.restore_points', [restorePoint]);
  await transaction.runStatement(
    `DELETE FROM main.restore_points
     WHERE rowid <= (SELECT max(rowid) FROM main.restore_points) - ${RESTORE_POINT_COUNT}`,
  );
}

async function copyAttachedRecords(transaction: SqlExecutor): Promise<void> {
  const { nextInvoiceSeq, nextEstimateSeq } = await getProfile(transaction);
  for (const table of RECORD_TABLES.toReversed()) {
    await transaction.runStatement(`DELETE FROM main.${table}`);
  }
  for (const table of RECORD_TABLES) {
    await transaction.runStatement(`INSERT INTO main.${table} SELECT * FROM backup.${table}`);
  }
  // A number that was issued after the backup must not be issued again.
  await transaction.runStatement(
    `UPDATE main.business_profile SET
       nextInvoiceSeq = max(nextInvoiceSeq, :nextInvoiceSeq),
       nextEstimateSeq = max(nextEstimateSeq, :nextEstimateSeq)`,
    { nextInvoiceSeq, nextEstimateSeq },
  );
}

/**
 * In one transaction, replaces every record with those of the validated, migrated backup at
 * `backupPath`, and stores `restorePoint`. The entitlement stays as it is.
 */
export function replaceRecords(
  database: Database,
  backupPath: string,
  restorePoint: RestorePoint,
): Promise<void> {
  return database.runExclusive(async (executor) => {
    await executor.runStatement('ATTACH :backupPath AS backup', { backupPath });
    try {
      await runInTransaction(executor, async (transaction) => {
        await copyAttachedRecords(transaction);
        await addRestorePoint(transaction, restorePoint);
      });
    } finally {
      // The transaction has decided the outcome, so a failure here must not change the result.
      await Promise.allSettled([executor.runStatement('DETACH backup')]);
    }
  });
}
