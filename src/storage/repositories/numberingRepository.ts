import type { BusinessProfile } from '@/domain/business';
import type { DocumentInput, DocumentKind } from '@/domain/document';
import { createNumberKey, formatDocumentNumber, NUMBERING_FIELDS } from '@/domain/numbering';

import type { SqlExecutor } from '../database';

export class DuplicateNumberError extends Error {
  constructor(
    kind: DocumentKind,
    documentNumber: string,
    readonly nextNumber: string,
  ) {
    super(`number must be unique for kind ${kind}, received ${documentNumber}`);
  }
}

/** Returns the first number from the profile's sequence that no document of `kind` has. */
export async function findNextNumber(
  executor: SqlExecutor,
  profile: BusinessProfile,
  kind: DocumentKind,
): Promise<{ number: string; sequence: number }> {
  const prefix = profile[NUMBERING_FIELDS[kind].prefix];
  let firstSequence = profile[NUMBERING_FIELDS[kind].sequence];

  // The batch doubles, so a long run of numbers in use takes few queries.
  for (let batchSize = 1; ; batchSize *= 2) {
    const numberKeys = Array.from({ length: batchSize }, (_, index) =>
      createNumberKey(formatDocumentNumber(prefix, firstSequence + index)),
    );
    const [unusedKey] = await executor.getRows<{ keyIndex: number }>(
      `SELECT key AS keyIndex FROM json_each(:numberKeys)
       WHERE NOT EXISTS (SELECT 1 FROM documents WHERE numberKey = value AND kind = :kind)
       ORDER BY key LIMIT 1`,
      { numberKeys: JSON.stringify(numberKeys), kind },
    );
    if (unusedKey) {
      const sequence = firstSequence + unusedKey.keyIndex;
      return { number: formatDocumentNumber(prefix, sequence), sequence };
    }
    firstSequence += batchSize;
  }
}

/**
 * Rejects with `DuplicateNumberError` when another document has the number. When the number is the
 * next one of the sequence, advances the sequence. Call it in the transaction that saves `document`.
 */
export async function reserveNumber(
  transaction: SqlExecutor,
  profile: BusinessProfile,
  { id, kind, number }: DocumentInput,
): Promise<void> {
  const numberKey = createNumberKey(number);
  const [owner] = await transaction.getRows<{ id: string }>(
    'SELECT id FROM documents WHERE numberKey = :numberKey AND kind = :kind',
    { numberKey, kind },
  );
  if (owner?.id === id) return;

  const nextNumber = await findNextNumber(transaction, profile, kind);
  if (owner) throw new DuplicateNumberError(kind, number, nextNumber.number);
  if (createNumberKey(nextNumber.number) !== numberKey) return;
  await transaction.runStatement(
    `UPDATE business_profile SET ${NUMBERING_FIELDS[kind].sequence} = :sequence`,
    { sequence: nextNumber.sequence + 1 },
  );
}
