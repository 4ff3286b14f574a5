import { z } from 'zod';

import { createIntegerSchema } from '@/components/form/numberSchemas';
import {
  createNullableTextSchema,
  createTextSchema,
  nullableEmailSchema,
} from '@/components/form/textSchemas';
import type { ClientInput, ClientSnapshot } from '@/domain/client';
import type { DecimalSeparator } from '@/domain/decimal';
import { DOCUMENT_LANGUAGES } from '@/domain/language';
import { LIMITS } from '@/domain/limits';

type ClientFormValues = Pick<ClientInput, 'id' | 'language'> &
  Record<keyof ClientSnapshot | 'defaultTermsDays', string>;

/** The document editor applies the same rules to a document's client details. */
export const clientDetailSchemas = {
  name: createTextSchema(LIMITS.nameLength).min(1, 'Enter the client’s name.'),
  email: nullableEmailSchema,
  address: createNullableTextSchema(LIMITS.addressLength),
  taxId: createNullableTextSchema(LIMITS.identifierLength),
};

export function createClientSchema(
  separator: DecimalSeparator,
): z.ZodType<ClientInput, ClientFormValues> {
  return z.object({
    ...clientDetailSchemas,
    id: z.string(),
    defaultTermsDays: createNullableTextSchema(LIMITS.labelLength).pipe(
      createIntegerSchema(separator, 0, LIMITS.termsDays).nullable(),
    ),
    language: z.enum(DOCUMENT_LANGUAGES).nullable(),
  });
}

export function toClientFormValues(
  client: Partial<ClientInput> & { id: string },
): ClientFormValues {
  return {
    id: client.id,
    name: client.name ?? '',
    email: client.email ?? '',
    address: client.address ?? '',
    taxId: client.taxId ?? '',
    defaultTermsDays: String(client.defaultTermsDays ?? ''),
    language: client.language ?? null,
  };
}
