import { createBusinessSnapshot } from '@/domain/business';
import { toCalendarDate } from '@/domain/calendarDate';
import { createClientSnapshot } from '@/domain/client';
import { calculateDeadline, createDeadlineFields } from '@/domain/document';

import type { SqlExecutor } from '../database';
import type { StorageContext } from '../storageContext';
import { getClient } from './clientRepository';
import { requireDocument, writeDocument } from './documentRepository';
import type { DocumentRecord } from './documentRows';
import { findNextNumber } from './numberingRepository';
import { getProfile } from './profileRepository';

/** Stores `source` as a new document: dated today, with the next number and today's profile. */
async function insertCopy(
  transaction: SqlExecutor,
  context: StorageContext,
  source: DocumentRecord,
): Promise<string> {
  const { kind } = source;
  const profile = await getProfile(transaction);
  const client = await getClient(transaction, source.clientId);
  const { number } = await findNextNumber(transaction, profile, kind);
  const issueDate = toCalendarDate(context.clock.getCurrentTime());
  const clientTermsDays = client?.defaultTermsDays ?? null;
  const deadline = calculateDeadline({ kind, issueDate, clientTermsDays }, profile);

  const businessSnapshot = createBusinessSnapshot(profile);
  // A copy that charges no tax still needs its exemption sentence when the profile has none.
  if (!source.chargesTax)
    businessSnapshot.taxExemptionNote ||= source.businessSnapshot.taxExemptionNote;

  const id = context.generateId();
  await writeDocument(transaction, context, profile, {
    ...source,
    ...createDeadlineFields(kind, deadline),
    id,
    number,
    issueDate,
    businessSnapshot,
  });
  return id;
}

/** Resolves with the id of the estimate's invoice, creating that invoice only once. */
export function convertEstimate(context: StorageContext, estimateId: string): Promise<string> {
  return context.database.runTransaction(async (transaction) => {
    const estimate = await requireDocument(transaction, estimateId);
    if (estimate.kind !== 'estimate') {
      throw new RangeError(`estimateId must refer to an estimate, received ${estimateId}`);
    }
    if (estimate.convertedToId !== null) return estimate.convertedToId;
    return insertCopy(transaction, context, {
      ...estimate,
      kind: 'invoice',
      deposit: { type: 'none' },
      sourceEstimateId: estimateId,
    });
  });
}

/** Resolves with the id of a copy that has no payments and the client's current details. */
export function duplicateDocument(context: StorageContext, id: string): Promise<string> {
  return context.database.runTransaction(async (transaction) => {
    const source = await requireDocument(transaction, id);
    const client = await getClient(transaction, source.clientId);
    return insertCopy(transaction, context, {
      ...source,
      clientSnapshot: client ? createClientSnapshot(client) : source.clientSnapshot,
      clientReference: null,
      supplyDate: null,
      sourceEstimateId: null,
    });
  });
}
