import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors.card, borderColor: colors.cardBorder },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
