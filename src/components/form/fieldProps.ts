import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** The control of a form that holds `Values`, whatever its schema turns them into. */
export type FormControl<Values extends FieldValues> = Control<Values, unknown, unknown>;

export interface FieldProps<Values extends FieldValues> {
  control: FormControl<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

/** A control that shows all of its options, of which one is selected. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
