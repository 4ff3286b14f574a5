import { isValidBIC, isValidIBAN } from 'ibantools';
import { z } from 'zod';

import { createTextSchema, type FieldSchema } from '@/components/form/textSchemas';
import { LIMITS } from '@/domain/limits';

import type { ProfileSchema } from './profileSchemas';

const UPI_ID_PATTERN = /^[\w.-]+@[a-z][a-z\d.]+$/i;
const URL_SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;
const HTTPS_URL_PATTERN = /^https:\/\/[\p{L}\d-]+(\.[\p{L}\d-]+)+(:\d+)?([/?#]\S*)?$/u;

/** Accepts a code as banks print it: in groups, in any case, and after its own name. */
function createBankCodeSchema(
  isValid: (code: string) => boolean,
  message: string,
): FieldSchema<string> {
  return z
    .string()
    .transform((text) =>
      text
        .trim()
        .toUpperCase()
        .replace(/^(IBAN|BIC)\b/, '')
        .replace(/[\s:.-]/g, ''),
    )
    .refine((code) => code === '' || isValid(code), message);
}

/** Adds the scheme that people leave out of a link such as `paypal.me/name`. */
function normalizeLink(text: string): string {
  if (text === '') return '';
  return URL_SCHEME_PATTERN.test(text) ? text.replace(/^https:/i, 'https:') : `https://${text}`;
}

export function createPaymentDetailsSchema(): ProfileSchema {
  return z.object({
    paymentInstructions: createTextSchema(LIMITS.instructionsLength),
    accountHolder: createTextSchema(LIMITS.nameLength),
    iban: createBankCodeSchema(
      isValidIBAN,
      'This IBAN isn’t valid. Check it for a typing mistake.',
    ),
    bic: createBankCodeSchema(
      isValidBIC,
      'This BIC isn’t valid. It has 8 or 11 letters and digits.',
    ),
    upiId: createTextSchema(LIMITS.identifierLength).refine(
      (text) => text === '' || UPI_ID_PATTERN.test(text),
      'Enter a UPI ID like name@bank.',
    ),
    paymentLink: createTextSchema(LIMITS.sentenceLength)
      .transform(normalizeLink)
      .refine(
        (link) => link === '' || HTTPS_URL_PATTERN.test(link),
        'Enter a web address that starts with https://',
      ),
  });
}
