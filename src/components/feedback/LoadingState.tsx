import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { layoutStyles } from '../layout/layoutStyles';

export function LoadingState({ message }: { message?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message ?? 'Loading'}
      aria-live="polite"
      style={styles.container}
    >
      <ActivityIndicator size="large" color={colors.primary} />
      {message ? (
        <AppText color="secondaryText" style={layoutStyles.centerText}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxxl,
  },
});
