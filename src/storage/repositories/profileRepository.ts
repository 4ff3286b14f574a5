import type { BusinessProfile } from '@/domain/business';
import type { ImagePath } from '@/domain/imagePath';

import type { SqlExecutor } from '../database';
import { getSingleRow, upsertRow, type StoredRow } from '../rows';
import type { StorageContext } from '../storageContext';

export type ProfileChanges = Partial<Omit<BusinessProfile, 'id'>>;

export async function getProfile(executor: SqlExecutor): Promise<BusinessProfile> {
  const row = await getSingleRow<StoredRow<BusinessProfile>>(
    executor,
    'SELECT * FROM business_profile',
  );
  return {
    ...row,
    usesTaxInvoiceTitle: row.usesTaxInvoiceTitle === 1,
    defaultPricesIncludeTax: row.defaultPricesIncludeTax === 1,
    chargesTax: row.chargesTax === 1,
  };
}

export function updateProfile(
  { database }: StorageContext,
  changes: ProfileChanges,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const profile = await getProfile(transaction);
    await upsertRow(transaction, 'business_profile', { ...profile, ...changes });
  });
}

/** Returns every image that the profile or any document refers to. */
export async function listReferencedImagePaths(executor: SqlExecutor): Promise<ImagePath[]> {
  const rows = await executor.getRows<Pick<BusinessProfile, 'logoPath' | 'signaturePath'>>(
    `SELECT logoPath, signaturePath FROM business_profile
     UNION ALL SELECT DISTINCT logoPath, signaturePath FROM documents`,
  );
  const paths = rows.flatMap((row) => [row.logoPath, row.signaturePath]);
  return [...new Set(paths)].filter((path) => path !== null);
}
