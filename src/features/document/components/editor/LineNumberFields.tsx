import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldRow } from '@/components/form/FieldRow';
import { SegmentedTabs } from '@/components/form/SegmentedTabs';
import { TextField } from '@/components/form/TextField';
import { LIMITS } from '@/domain/limits';

import type { DocumentForm } from '../../hooks/useDocumentForm';
import type { DraftPricing } from '../../validation/lineSchema';

interface LineNumberFieldsProps {
  form: DocumentForm;
  index: number;
  pricing: DraftPricing;
}

export function LineNumberFields({ form, index, pricing }: LineNumberFieldsProps): ReactNode {
  const { control } = form;
  const { currency, chargesTax, pricesIncludeTax } = pricing;
  const { value: discountType, onChange } = useController({
    control,
    name: `lines.${index}.discountType`,
  }).field;
  const discountOptions = [
    { value: 'fixed', label: currency },
    { value: 'percent', label: '%' },
  ];

  function renderNumberField(
    field: 'quantity' | 'unitPrice' | 'taxRate' | 'discountValue',
    label: string,
  ): ReactNode {
    const name = `lines.${index}.${field}` as const;
    // An invalid number drops its line from the live total, so its error must not wait for Save.
    function validateOnBlur(isFocused: boolean): void {
      if (!isFocused && form.getValues(name)) void form.trigger(name);
    }
    return (
      <TextField
        control={control}
        name={name}
        label={label}
        content="decimal"
        onFocusChange={validateOnBlur}
      />
    );
  }

  return (
    <>
      <FieldRow>
        {renderNumberField('quantity', 'Quantity')}
        <TextField
          control={control}
          name={`lines.${index}.unit`}
          label="Unit"
          content="unit"
          placeholder="hour, m²"
          lengthLimit={LIMITS.labelLength}
        />
      </FieldRow>
      <FieldRow>
        {renderNumberField(
          'unitPrice',
          chargesTax && pricesIncludeTax ? 'Price incl. tax' : 'Unit price',
        )}
        {chargesTax && renderNumberField('taxRate', 'Tax rate (%)')}
      </FieldRow>
      <FieldRow>
        {renderNumberField('discountValue', 'Discount')}
        <FieldFrame label="Discount type">
          <SegmentedTabs
            label="Discount type"
            options={discountOptions}
            value={discountType}
            onChange={onChange}
          />
        </FieldFrame>
      </FieldRow>
    </>
  );
}
