import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ChipGroup } from '@/components/form/ChipGroup';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';

import type { DocumentForm } from '../../hooks/useDocumentForm';

const DEPOSIT_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'percent', label: 'Percent' },
  { value: 'fixed', label: 'Amount' },
] as const;

export function DepositSection({ form: { control } }: { form: DocumentForm }): ReactNode {
  const { value: depositType, onChange } = useController({ control, name: 'depositType' }).field;
  return (
    <Section title="Deposit">
      <Card>
        <ChipGroup
          label="Deposit type"
          options={DEPOSIT_OPTIONS}
          value={depositType}
          onChange={onChange}
        />
        {depositType !== 'none' && (
          <TextField
            control={control}
            name="depositValue"
            label={depositType === 'percent' ? 'Deposit (%)' : 'Deposit amount'}
            content="decimal"
          />
        )}
      </Card>
    </Section>
  );
}
