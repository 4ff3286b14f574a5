import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { CurrencyField } from '@/components/form/CurrencyField';
import { EditorForm } from '@/components/form/EditorForm';
import { FieldRow } from '@/components/form/FieldRow';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout/Card';
import type { Item } from '@/domain/item';
import { LIMITS } from '@/domain/limits';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { useServices } from '@/services/ServicesContext';
import { deleteItem, saveItem } from '@/storage/repositories/itemRepository';

import { createItemSchema, type ItemFormValues } from '../validation/itemSchema';

interface ItemFormProps {
  defaultValues: ItemFormValues;
  isStored: boolean;
}

export function ItemForm({ defaultValues, isStored }: ItemFormProps): ReactNode {
  const { decimalSeparator } = useServices().locale;
  const saveRecord = useStorageMutation(saveItem);
  const deleteRecord = useStorageMutation(deleteItem);
  const form = useForm<ItemFormValues, unknown, Item>({
    resolver: (values, context, options) =>
      zodResolver(createItemSchema(decimalSeparator, values.currency))(values, context, options),
    defaultValues,
  });
  const { control } = form;

  const deletion = {
    title: `Delete ${defaultValues.name}?`,
    message: 'Invoices and estimates that use it stay exactly as they are.',
    deleteRecord: () => deleteRecord(defaultValues.id),
  };

  return (
    <EditorForm
      form={form}
      subject="Item"
      onSave={saveRecord}
      deletion={isStored ? deletion : null}
    >
      <Card>
        <TextField control={control} name="name" label="Name" lengthLimit={LIMITS.nameLength} />
        <TextField
          control={control}
          name="description"
          label="Description"
          content="paragraph"
          lengthLimit={LIMITS.descriptionLength}
          hint="Prints below the name."
        />
      </Card>
      <Card>
        <FieldRow>
          <TextField control={control} name="unitPrice" label="Unit price" content="decimal" />
          <CurrencyField control={control} name="currency" label="Currency" />
        </FieldRow>
        <FieldRow>
          <TextField
            control={control}
            name="unit"
            label="Unit"
            content="unit"
            placeholder="hour, m²"
            lengthLimit={LIMITS.labelLength}
          />
          <TextField control={control} name="taxRate" label="Tax rate (%)" content="decimal" />
        </FieldRow>
        <SwitchField control={control} name="priceIncludesTax" label="Price includes tax" />
      </Card>
    </EditorForm>
  );
}
