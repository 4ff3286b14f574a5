import type { Theme } from 'expo-router';

import { useTheme } from '@/theme/ThemeProvider';
import { fontFamilies, typography } from '@/theme/tokens';

export const HEADER_OPTIONS = {
  headerShadowVisible: false,
  headerTitleStyle: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
  },
};

// Each weight is its own font family, so no platform may add weight to it.
const REGULAR_FONT = { fontFamily: fontFamilies.regular, fontWeight: 'normal' } as const;
const SEMIBOLD_FONT = { fontFamily: fontFamilies.semibold, fontWeight: 'normal' } as const;

export function useRouterTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return {
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.cardBorder,
      notification: colors.danger,
    },
    fonts: {
      regular: REGULAR_FONT,
      medium: SEMIBOLD_FONT,
      bold: SEMIBOLD_FONT,
      heavy: SEMIBOLD_FONT,
    },
  };
}
