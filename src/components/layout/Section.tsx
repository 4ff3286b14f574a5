import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="captionStrong" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs, letterSpacing: 0.8, textTransform: 'uppercase' },
});
