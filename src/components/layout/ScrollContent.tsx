import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

/** The scrolling body of a screen that has no text fields. */
export function ScrollContent({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.lg },
});
