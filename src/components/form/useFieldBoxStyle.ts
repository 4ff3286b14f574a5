import type { TextStyle, ViewStyle } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/theme/tokens';

interface FieldBoxState {
  hasError?: boolean;
  isFocused?: boolean;
}

/** Returns the outline that text fields and picker fields share. */
export function useFieldBoxStyle({ hasError, isFocused }: FieldBoxState = {}): ViewStyle &
  TextStyle {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.primary : colors.fieldBorder;
  const borderColor = hasError ? colors.danger : validColor;
  return {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor,
    outlineStyle: 'solid',
    outlineWidth: isFocused ? 1 : 0,
    outlineColor: borderColor,
    backgroundColor: colors.card,
  };
}
