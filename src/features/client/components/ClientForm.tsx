import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { EditorForm } from '@/components/form/EditorForm';
import { LANGUAGE_OPTIONS } from '@/components/form/languageOptions';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout/Card';
import type { Client } from '@/domain/client';
import { LIMITS } from '@/domain/limits';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { useServices } from '@/services/ServicesContext';
import { deleteClient, saveClient } from '@/storage/repositories/clientRepository';

import { createClientSchema, toClientFormValues } from '../validation/clientSchema';

const CLIENT_LANGUAGE_OPTIONS = [
  { value: null, label: 'Your default language' },
  ...LANGUAGE_OPTIONS,
];

/** Edits `client`, or a new client when there is none. `children` follow the fields. */
export function ClientForm({
  client,
  children,
}: {
  client?: Client;
  children?: ReactNode;
}): ReactNode {
  const { generateId, locale } = useServices();
  const saveRecord = useStorageMutation(saveClient);
  const deleteRecord = useStorageMutation(deleteClient);
  const form = useForm({
    resolver: zodResolver(createClientSchema(locale.decimalSeparator)),
    defaultValues: toClientFormValues(client ?? { id: generateId() }),
  });
  const { control } = form;

  const deletion = client && {
    title: `Delete ${client.name}?`,
    message: 'Their invoices and estimates stay exactly as they are.',
    deleteRecord: () => deleteRecord(client.id),
  };

  return (
    <EditorForm form={form} subject="Client" onSave={saveRecord} deletion={deletion}>
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          content="name"
          lengthLimit={LIMITS.nameLength}
        />
        <TextField
          control={control}
          name="email"
          label="Email"
          content="email"
          lengthLimit={LIMITS.emailLength}
        />
        <TextField
          control={control}
          name="address"
          label="Address"
          content="address"
          lengthLimit={LIMITS.addressLength}
        />
        <TextField
          control={control}
          name="taxId"
          label="Tax ID"
          content="code"
          lengthLimit={LIMITS.identifierLength}
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="defaultTermsDays"
          label="Payment terms (days)"
          content="integer"
          placeholder="Your default terms"
        />
        <SelectField
          control={control}
          name="language"
          label="Document language"
          options={CLIENT_LANGUAGE_OPTIONS}
        />
      </Card>
      {children}
    </EditorForm>
  );
}
