import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { useAsyncAction, type Action } from './feedback/useAsyncAction';
import { Icon, type IconName } from './Icon';
import { Row } from './layout/Row';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  /** While its promise is pending, the button shows a spinner and ignores presses. */
  onPress: Action;
  /** The title of the dialog that opens when `onPress` rejects. */
  failureTitle?: string;
  variant?: 'filled' | 'tinted' | 'outline' | 'ghost';
  tone?: Tone;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  failureTitle,
  variant = 'filled',
  tone = 'primary',
  icon,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { runAction, isRunning } = useAsyncAction(onPress, failureTitle);
  const contentColor = variant === 'filled' ? 'inverseText' : tone;
  const variantStyles = {
    filled: { backgroundColor: colors[tone] },
    tinted: { backgroundColor: colors[`${tone}Tint`] },
    outline: { borderWidth: 1, borderColor: colors[tone] },
    ghost: null,
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isRunning}
      disabled={isDisabled}
      onPress={runAction}
      style={[styles.button, variantStyles[variant], style]}
    >
      <Row gap="sm" style={isRunning && styles.invisible}>
        {icon && <Icon name={icon} color={contentColor} />}
        <AppText variant="bodyStrong" color={contentColor} style={styles.label}>
          {label}
        </AppText>
      </Row>
      {isRunning && (
        <ActivityIndicator color={colors[contentColor]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  // The content keeps its size, so that nothing moves when the spinner appears.
  invisible: { opacity: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
