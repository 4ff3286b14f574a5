import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DateInput } from '@/components/form/DateInput';
import { LANGUAGE_OPTIONS } from '@/components/form/languageOptions';
import { SelectField } from '@/components/form/SelectField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { LIMITS } from '@/domain/limits';

import type { DocumentForm } from '../../hooks/useDocumentForm';

export function MoreOptions({ form }: { form: DocumentForm }): ReactNode {
  const { control } = form;
  const [isExpanded, setIsExpanded] = useState(false);
  const [supplyDate, chargesTax] = useWatch({ control, name: ['supplyDate', 'chargesTax'] });
  const { errors } = useFormState({ control, name: 'clientReference' });
  if (!isExpanded && errors.clientReference) setIsExpanded(true);

  if (!isExpanded)
    return (
      <Button
        label="More options"
        icon="chevron-down"
        variant="ghost"
        onPress={() => setIsExpanded(true)}
      />
    );
  return (
    <>
      <TextField
        control={control}
        name="clientReference"
        label="Reference or PO number"
        content="code"
        lengthLimit={LIMITS.identifierLength}
      />
      <DateInput
        label="Date of supply"
        value={supplyDate}
        onChange={(date) => form.setValue('supplyDate', date)}
        onClear={() => form.setValue('supplyDate', null)}
      />
      <SelectField control={control} name="language" label="Language" options={LANGUAGE_OPTIONS} />
      <SwitchField control={control} name="chargesTax" label="Charge tax" />
      {chargesTax && (
        <SwitchField control={control} name="pricesIncludeTax" label="Prices include tax" />
      )}
      <Button
        label="Fewer options"
        icon="chevron-up"
        variant="ghost"
        onPress={() => setIsExpanded(false)}
      />
    </>
  );
}
