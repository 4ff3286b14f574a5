import { getTimestamp } from '@/domain/clock';
import type { MinorUnits } from '@/domain/money';
import type { Payment } from '@/domain/payment';
import { calculatePortion } from '@/domain/totals';

import type { SqlExecutor } from '../database';
import { RecordNotFoundError, upsertRow } from '../rows';
import type { StorageContext } from '../storageContext';
import { getDocument } from './documentRepository';

export function listPayments(executor: SqlExecutor, invoiceId: string): Promise<Payment[]> {
  return executor.getRows(
    `SELECT id, invoiceId, date, amount, method, note FROM payments
     WHERE invoiceId = :invoiceId ORDER BY date, createdAt`,
    { invoiceId },
  );
}

/** Returns the deposit of the estimate that the invoice was converted from, or 0. */
export async function getRequestedDeposit(
  executor: SqlExecutor,
  invoiceId: string,
): Promise<MinorUnits> {
  const invoice = await getDocument(executor, invoiceId);
  if (!invoice?.sourceEstimateId) return 0;
  const estimate = await getDocument(executor, invoice.sourceEstimateId);
  // A deposit in another currency is not an amount of this invoice.
  if (estimate?.currency !== invoice.currency) return 0;
  return calculatePortion(estimate.total, estimate.deposit);
}

/** Creates or updates the payment with `payment.id`, so a repeated call never pays twice. */
export function savePayment({ database, clock }: StorageContext, payment: Payment): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const invoiceRows = await transaction.getRows(
      "SELECT id FROM documents WHERE id = :invoiceId AND kind = 'invoice'",
      { invoiceId: payment.invoiceId },
    );
    if (invoiceRows.length === 0) throw new RecordNotFoundError('documents', payment.invoiceId);
    await upsertRow(transaction, 'payments', { ...payment, createdAt: getTimestamp(clock) });
  });
}

export function deletePayment({ database }: StorageContext, id: string): Promise<void> {
  return database.runStatement('DELETE FROM payments WHERE id = :id', { id });
}
