import { z } from 'zod';

import { createIntegerSchema, createRateSchema } from '@/components/form/numberSchemas';
import { createTextSchema, describeLengthLimit, emailSchema } from '@/components/form/textSchemas';
import { formatIban, type BusinessProfile } from '@/domain/business';
import { formatDecimalInput, type DecimalSeparator } from '@/domain/decimal';
import { DOCUMENT_LANGUAGES } from '@/domain/language';
import { LIMITS } from '@/domain/limits';
import type { ProfileChanges } from '@/storage/repositories/profileRepository';

type TypedNumber = 'defaultTermsDays' | 'defaultTaxRate' | 'nextInvoiceSeq' | 'nextEstimateSeq';

/** Every profile form holds these values. Its schema passes on only the fields that it shows. */
export interface ProfileFormValues
  extends Omit<BusinessProfile, TypedNumber | 'chargesTax'>, Record<TypedNumber, string> {
  isTaxExempt: boolean;
}

export type ProfileSchema = z.ZodType<ProfileChanges, Partial<ProfileFormValues>>;

export function toProfileFormValues(
  { chargesTax, ...profile }: BusinessProfile,
  separator: DecimalSeparator,
): ProfileFormValues {
  return {
    ...profile,
    isTaxExempt: !chargesTax,
    iban: formatIban(profile.iban),
    defaultTermsDays: String(profile.defaultTermsDays),
    defaultTaxRate: formatDecimalInput(profile.defaultTaxRate, separator),
    nextInvoiceSeq: String(profile.nextInvoiceSeq),
    nextEstimateSeq: String(profile.nextEstimateSeq),
  };
}

export function createBusinessDetailsSchema(): ProfileSchema {
  return z.object({
    name: createTextSchema(LIMITS.nameLength).min(1, 'Enter your business name, or your own.'),
    address: createTextSchema(LIMITS.addressLength),
    regionCode: z.string(),
    email: emailSchema,
    phone: createTextSchema(LIMITS.identifierLength),
    taxId: createTextSchema(LIMITS.identifierLength),
    // The form before the first preview also shows this field.
    paymentInstructions: createTextSchema(LIMITS.instructionsLength),
    logoPath: z.string().nullable(),
    signaturePath: z.string().nullable(),
  });
}

export function createDefaultsSchema(separator: DecimalSeparator): ProfileSchema {
  return z.object({
    defaultCurrency: z.string(),
    defaultTermsDays: createIntegerSchema(separator, 0, LIMITS.termsDays),
    defaultLanguage: z.enum(DOCUMENT_LANGUAGES),
    paperSize: z.enum(['a4', 'letter']),
    defaultNotes: createTextSchema(LIMITS.notesLength),
  });
}

/** Validates only the fields that are visible, so the hidden ones keep their stored values. */
export function createTaxSchema(separator: DecimalSeparator): ProfileSchema {
  const taxIdLabel = createTextSchema(LIMITS.labelLength);
  const taxedSchema = z.object({
    isTaxExempt: z.literal(false),
    taxIdLabel,
    taxName: createTextSchema(LIMITS.labelLength),
    defaultTaxRate: createRateSchema(separator),
    defaultPricesIncludeTax: z.boolean(),
    usesTaxInvoiceTitle: z.boolean(),
  });
  const exemptSchema = z.object({
    isTaxExempt: z.literal(true),
    taxIdLabel,
    taxExemptionNote: createTextSchema(LIMITS.sentenceLength),
  });
  return z
    .discriminatedUnion('isTaxExempt', [taxedSchema, exemptSchema])
    .transform(({ isTaxExempt, ...changes }) => ({ ...changes, chargesTax: !isTaxExempt }));
}

export function createNumberingSchema(separator: DecimalSeparator): ProfileSchema {
  // A trailing space is part of a prefix such as "Invoice ".
  const prefix = z
    .string()
    .max(LIMITS.numberPrefixLength, describeLengthLimit(LIMITS.numberPrefixLength))
    .transform((text) => text.trimStart());
  const sequence = createIntegerSchema(separator, 1, LIMITS.numberSequence);
  return z.object({
    invoicePrefix: prefix,
    nextInvoiceSeq: sequence,
    estimatePrefix: prefix,
    nextEstimateSeq: sequence,
  });
}
