import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Moves children that do not fit, as with large text, to the next line. */
  wraps?: boolean;
}

export function Row({ gap = 'md', wraps, style, ...viewProps }: RowProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[styles.row, wraps && styles.wrapping, { columnGap: spacing[gap] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.sm },
});
