import { useState, type ComponentType, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { inputTypography } from '@/theme/tokens';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { describeLengthLimit } from './textSchemas';
import { useFieldBoxStyle } from './useFieldBoxStyle';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, returnKeyType: 'done' } as const;

/** The keyboard for each kind of content. On iOS, `done` also adds a Done bar to number pads. */
const KEYBOARD_PROPS = {
  text: { returnKeyType: 'done' },
  name: { ...VERBATIM, autoCapitalize: 'words' },
  code: { ...VERBATIM, autoCapitalize: 'characters' },
  unit: VERBATIM,
  email: { ...VERBATIM, inputMode: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  phone: { ...VERBATIM, inputMode: 'tel' },
  decimal: { ...VERBATIM, inputMode: 'decimal', selectTextOnFocus: true },
  integer: { ...VERBATIM, inputMode: 'numeric', selectTextOnFocus: true },
  address: { multiline: true, autoCapitalize: 'words', autoCorrect: false },
  paragraph: { multiline: true },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Pick<TextInputProps, 'placeholder' | 'onChangeText' | 'autoFocus'> {
  content?: keyof typeof KEYBOARD_PROPS;
  /** Longer text shows an error at once. It is never cut off, so pasted text is not lost. */
  lengthLimit?: number;
  onFocusChange?: (isFocused: boolean) => void;
  /** A bottom sheet needs its own input component to avoid the keyboard. */
  InputComponent?: ComponentType<TextInputProps>;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  content = 'text',
  lengthLimit = Infinity,
  onChangeText,
  onFocusChange,
  InputComponent = TextInput,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const value: string = field.value;
  const error =
    value.trim().length > lengthLimit
      ? describeLengthLimit(lengthLimit)
      : fieldState.error?.message;
  const boxStyle = useFieldBoxStyle({ hasError: error !== undefined, isFocused });
  const keyboardProps: TextInputProps = KEYBOARD_PROPS[content];

  function handleChangeText(text: string): void {
    field.onChange(text);
    onChangeText?.(text);
  }

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputComponent
        {...keyboardProps}
        {...inputProps}
        aria-label={label}
        accessibilityHint={error}
        value={value}
        onChangeText={handleChangeText}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.mutedText}
        style={[
          boxStyle,
          inputTypography,
          { color: colors.text },
          keyboardProps.multiline && styles.multiline,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 70, maxHeight: 200, textAlignVertical: 'top' },
});
