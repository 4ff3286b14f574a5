import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

/** Holds the search field and filters that stay above a list. */
export function ListControls({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
