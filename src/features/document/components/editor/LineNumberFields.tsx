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

export function LineNumberFields({
  form: { control },
  index,
  pricing,
}: LineNumberFieldsProps): ReactNode {
  const { currency, chargesTax, pricesIncludeTax } = pricing;
  const { value: discountType, onChange } = useController({
    control,
    name: `lines.${index}.discountType`,
  }).field;
  const discountOptions = [
    { value: 'fixed', label: currency },
    { value: 'percent', label: '%' },
  ];
  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name={`lines.${index}.quantity`}
          label="Quantity"
          content="decimal"
        />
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
        <TextField
          control={control}
          name={`lines.${index}.unitPrice`}
          label={chargesTax && pricesIncludeTax ? 'Price incl. tax' : 'Unit price'}
          content="decimal"
        />
        {chargesTax && (
          <TextField
            control={control}
            name={`lines.${index}.taxRate`}
            label="Tax rate (%)"
            content="decimal"
          />
        )}
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name={`lines.${index}.discountValue`}
          label="Discount"
          content="decimal"
          placeholder="None"
        />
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
