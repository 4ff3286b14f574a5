import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ThemeColors } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { typography } from '@/theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: keyof ThemeColors;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return <Text {...textProps} style={[typography[variant], { color: colors[color] }, style]} />;
}
