import { useRef, type ReactNode } from 'react';

import { DatePickerSheet } from '@/services/device/DatePickerSheet';
import type { DatePickerProps } from '@/services/nativeViews';
import { useTheme } from '@/theme/ThemeProvider';
import { fontFamilies, radii, spacing, typography } from '@/theme/tokens';

export function BrowserDatePicker({
  title,
  value,
  minimumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { colorScheme, colors } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function submitDate(): void {
    if (inputRef.current?.reportValidity()) onSelect(inputRef.current.value);
  }

  return (
    <DatePickerSheet title={title} onCancel={onDismiss} onDone={submitDate}>
      <input
        ref={inputRef}
        type="date"
        required
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        max="9999-12-31"
        style={{
          colorScheme,
          margin: spacing.lg,
          padding: spacing.md,
          border: `1px solid ${colors.fieldBorder}`,
          borderRadius: radii.control,
          background: colors.card,
          fontFamily: fontFamilies.regular,
          fontSize: typography.body.fontSize,
        }}
      />
    </DatePickerSheet>
  );
}
