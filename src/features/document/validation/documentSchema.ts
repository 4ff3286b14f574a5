import { z } from 'zod';

import { describeAmountLimit } from '@/components/form/numberSchemas';
import { createNullableTextSchema, createTextSchema } from '@/components/form/textSchemas';
import type { DecimalSeparator } from '@/domain/decimal';
import { createDeadlineFields } from '@/domain/document';
import { LIMITS } from '@/domain/limits';
import { calculatePortion, sumLineTotals } from '@/domain/totals';
import { clientDetailSchemas } from '@/features/client/validation/clientSchema';
import type { SaveDocumentRequest } from '@/storage/repositories/documentRepository';
import type { DocumentDraft } from '@/stores/draftStore';

import { createDepositSchema } from './depositSchema';
import { getLineNumberSchema } from './lineSchema';

export const lineTextSchema = z.object({
  itemId: z.string().nullable(),
  description: createTextSchema(LIMITS.descriptionLength).min(1, 'Describe the work or item.'),
  unit: createNullableTextSchema(LIMITS.labelLength),
});

/**
 * Returns the schema for `draft`. The fields that the user picks, such as the currency, need no
 * validation, and decide the rules of the fields that the user types.
 */
export function createDocumentSchema(
  separator: DecimalSeparator,
  draft: DocumentDraft,
): z.ZodType<SaveDocumentRequest, DocumentDraft> {
  const typedFields = z.object({
    number: createTextSchema(LIMITS.documentNumberLength).min(1, 'Enter a number.'),
    clientName: clientDetailSchemas.name,
    clientEmail: clientDetailSchemas.email,
    clientAddress: clientDetailSchemas.address,
    clientTaxId: clientDetailSchemas.taxId,
    clientReference: createNullableTextSchema(LIMITS.identifierLength),
    deadline: z
      .string()
      .refine((date) => date >= draft.issueDate, 'This can’t be before the issue date.'),
    notes: createTextSchema(LIMITS.notesLength),
    depositValue: createDepositSchema(separator, draft),
    lines: z
      .array(lineTextSchema.and(getLineNumberSchema(separator, draft)))
      .min(1, 'Add at least one line.'),
  });

  return z
    .preprocess((values: DocumentDraft) => values, typedFields)
    .transform((fields, context): SaveDocumentRequest => {
      const { total } = sumLineTotals(fields.lines.map((line) => line.totals));
      if (total > LIMITS.amount) {
        context.addIssue({
          code: 'custom',
          path: ['lines'],
          message: describeAmountLimit(draft.currency),
        });
      } else if (calculatePortion(total, fields.depositValue) > total) {
        context.addIssue({
          code: 'custom',
          path: ['depositValue'],
          message: 'The deposit can’t be more than the total.',
        });
      }

      return {
        ...draft,
        ...createDeadlineFields(draft.kind, fields.deadline),
        number: fields.number,
        clientSnapshot: {
          name: fields.clientName,
          email: fields.clientEmail,
          address: fields.clientAddress,
          taxId: fields.clientTaxId,
        },
        clientReference: fields.clientReference,
        pricesIncludeTax: draft.chargesTax && draft.pricesIncludeTax,
        notes: fields.notes,
        deposit: fields.depositValue,
        lines: fields.lines.map(({ totals, ...line }) => line),
      };
    });
}
