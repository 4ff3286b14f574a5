import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldProps, Option } from './fieldProps';
import { OptionPicker } from './OptionPicker';
import { PickerButton } from './PickerButton';

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string | null>[];
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: SelectFieldProps<Values>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerButton
        label={label}
        valueText={selectedOption?.label ?? null}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
