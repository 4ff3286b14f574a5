import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from './colors';

export type ThemeSetting = 'system' | 'light' | 'dark';

interface Theme {
  colorScheme: 'light' | 'dark';
  colors: ThemeColors;
}

const LIGHT_THEME: Theme = { colorScheme: 'light', colors: lightColors };
const DARK_THEME: Theme = { colorScheme: 'dark', colors: darkColors };

const ThemeContext = createContext(LIGHT_THEME);

interface ThemeProviderProps {
  preference: ThemeSetting;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemColorScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemColorScheme : preference) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;

  // Themes the native date picker, keyboard and share sheet.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background).catch(console.warn);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
