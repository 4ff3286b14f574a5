import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { listCurrencies, type CurrencyCode } from '@/domain/currency';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { listCurrenciesInUse } from '@/storage/repositories/documentListRepository';

import type { FieldProps } from './fieldProps';
import { OptionPicker, type OptionPickerProps } from './OptionPicker';
import { PickerButton } from './PickerButton';

function CurrencyPicker(props: Omit<OptionPickerProps<CurrencyCode>, 'options'>): ReactNode {
  const { data: codesInUse = [] } = useStorageQuery(['currenciesInUse'], listCurrenciesInUse);
  const firstCodes = [props.value, ...codesInUse];
  const options = listCurrencies().map(({ code, name }) => ({
    value: code,
    label: code,
    detail: name,
  }));
  const orderedOptions = [
    ...options.filter((option) => firstCodes.includes(option.value)),
    ...options.filter((option) => !firstCodes.includes(option.value)),
  ];
  return <OptionPicker {...props} options={orderedOptions} />;
}

interface CurrencyFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  isDisabled?: boolean;
}

export function CurrencyField<Values extends FieldValues>({
  control,
  name,
  ...buttonProps
}: CurrencyFieldProps<Values>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton {...buttonProps} valueText={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <CurrencyPicker
          title={buttonProps.label}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
