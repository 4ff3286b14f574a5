import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { radii, sizes } from '@/theme/tokens';

import { AppText } from './AppText';

function extractInitials(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

export function InitialsAvatar({ name }: { name: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primaryTint }]}>
      <AppText variant="bodyStrong" color="primary" allowFontScaling={false}>
        {extractInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
