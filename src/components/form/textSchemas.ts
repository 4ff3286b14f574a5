import { z } from 'zod';

import { formatCount } from '@/domain/countText';
import { isEmailAddress } from '@/domain/email';
import { LIMITS } from '@/domain/limits';

/** Turns the text of one field into a domain value. */
export type FieldSchema<Output> = z.ZodType<Output, string>;

export function describeLengthLimit(maxLength: number): string {
  return `Use ${formatCount(maxLength, 'character')} or fewer.`;
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, describeLengthLimit(maxLength));
}

/** Gives null for an empty field. */
export function createNullableTextSchema(maxLength: number): FieldSchema<string | null> {
  return createTextSchema(maxLength).transform((text) => text || null);
}

export const emailSchema = createTextSchema(LIMITS.emailLength).refine(
  (text) => text === '' || isEmailAddress(text),
  'Enter an email address like name@example.com.',
);

export const nullableEmailSchema = emailSchema.transform((text) => text || null);
