import { createBusinessSnapshot, isRegionCode } from '@/domain/business';
import { isCurrencyCode } from '@/domain/currency';
import { isImagePath } from '@/domain/imagePath';
import { DOCUMENT_LANGUAGES } from '@/domain/language';
import { LIMITS } from '@/domain/limits';
import type { PickedFile } from '@/services/filePicker';
import type { Database, SqlExecutor } from '@/storage/database';
import {
  APPLICATION_ID,
  migrateDatabase,
  NewerSchemaError,
} from '@/storage/migrations/migrateDatabase';
import { countRecords, type RecordCounts } from '@/storage/repositories/backupRepository';
import {
  getApplicationId,
  getDeclaredByteCount,
  getSchemaDefinition,
  listIntegrityErrors,
  listUnconstrainedValues,
} from '@/storage/repositories/integrityRepository';
import { getProfile, listReferencedImagePaths } from '@/storage/repositories/profileRepository';
import { isDiskFullError, isNotDatabaseError } from '@/storage/storageErrors';

import { runOnBackupFile, type BackupContext } from './backupContext';

export type BackupDefect = 'oversized' | 'foreign' | 'damaged' | 'newerVersion';

export type BackupInspection = { counts: RecordCounts } | { defect: BackupDefect };

async function hasValidValues(backup: SqlExecutor): Promise<boolean> {
  const { currencies, languages, businessDetails } = await listUnconstrainedValues(backup);
  const imagePaths = await listReferencedImagePaths(backup);
  // The profile's columns are typed by the schema, so they are the reference for the JSON copies.
  const { logoPath, signaturePath, ...profileDetails } = createBusinessSnapshot(
    await getProfile(backup),
  );

  function isValidBusiness(details: Record<string, unknown>): boolean {
    return (
      Object.entries(profileDetails).every(
        ([key, value]) => typeof details[key] === typeof value,
      ) && isRegionCode(details.regionCode)
    );
  }

  return (
    currencies.every(isCurrencyCode) &&
    languages.every((language) =>
      DOCUMENT_LANGUAGES.some((knownLanguage) => knownLanguage === language),
    ) &&
    imagePaths.every(isImagePath) &&
    [profileDetails, ...businessDetails].every(isValidBusiness)
  );
}

async function inspectDatabase(
  backup: Database,
  byteCount: number,
  expectedSchema: string,
): Promise<BackupInspection> {
  if ((await getApplicationId(backup)) !== APPLICATION_ID) return { defect: 'foreign' };
  // SQLite reads the missing end of a truncated last page as zeros, without an error.
  if ((await getDeclaredByteCount(backup)) > byteCount) return { defect: 'damaged' };

  await migrateDatabase(backup);
  const isIntact =
    (await getSchemaDefinition(backup)) === expectedSchema &&
    (await listIntegrityErrors(backup)).length === 0 &&
    (await hasValidValues(backup));
  return isIntact ? { counts: await countRecords(backup) } : { defect: 'damaged' };
}

/** Validates all of `file` and migrates it in place. It changes nothing in the app's own data. */
export async function inspectBackup(
  context: BackupContext,
  file: PickedFile,
): Promise<BackupInspection> {
  if (file.byteCount > LIMITS.backupByteCount) return { defect: 'oversized' };
  if (file.byteCount === 0) return { defect: 'damaged' };

  const expectedSchema = await getSchemaDefinition(context.database);
  try {
    return await runOnBackupFile(context, file.uri, (backup) =>
      inspectDatabase(backup, file.byteCount, expectedSchema),
    );
  } catch (error) {
    if (isDiskFullError(error)) throw error;
    if (error instanceof NewerSchemaError) return { defect: 'newerVersion' };
    return { defect: isNotDatabaseError(error) ? 'foreign' : 'damaged' };
  }
}
