import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ThemeColors } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: keyof ThemeColors;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, color = 'mutedText', size = 20 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
}
