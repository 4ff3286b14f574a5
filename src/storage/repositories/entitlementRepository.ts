import { getTimestamp } from '@/domain/clock';
import type { Entitlement } from '@/domain/entitlement';

import type { SqlExecutor } from '../database';
import { getSingleRow, type StoredRow } from '../rows';
import type { StorageContext } from '../storageContext';

export async function getEntitlement(executor: SqlExecutor): Promise<Entitlement> {
  const row = await getSingleRow<StoredRow<Entitlement>>(executor, 'SELECT * FROM entitlement');
  return { ...row, premium: row.premium === 1 };
}

/** Stores a successful answer of the subscription service. Null ends premium. */
export function storeSubscription(
  { database, clock }: StorageContext,
  subscription: Pick<Entitlement, 'plan' | 'expiresAt'> | null,
): Promise<void> {
  return database.runStatement(
    `UPDATE entitlement
     SET premium = :premium, plan = :plan, expiresAt = :expiresAt, lastCheckedAt = :lastCheckedAt`,
    {
      premium: subscription !== null,
      plan: subscription?.plan ?? null,
      expiresAt: subscription?.expiresAt ?? null,
      lastCheckedAt: getTimestamp(clock),
    },
  );
}

export function incrementExportCount({ database }: StorageContext): Promise<void> {
  return database.runStatement('UPDATE entitlement SET exportsUsed = exportsUsed + 1');
}
