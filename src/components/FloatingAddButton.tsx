import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/ThemeProvider';
import { floatingShadow, radii, sizes, spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps): ReactNode {
  const { colors } = useTheme();
  const bottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { bottom, backgroundColor: colors.primary }]}
    >
      <Icon name="add" color="inverseText" size={30} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: floatingShadow,
  },
});
