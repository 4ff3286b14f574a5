import type { AgeBucket } from '@/domain/outstanding';

import { palette } from './palette';

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral' | 'premium';

/** Each tone has a strong colour for text and fills, and a tint to put behind that text. */
export interface ThemeColors extends Record<Tone | `${Tone}Tint`, string> {
  background: string;
  card: string;
  cardBorder: string;
  divider: string;
  fieldBorder: string;
  text: string;
  secondaryText: string;
  mutedText: string;
  /** Text on a surface that is filled with a tone. */
  inverseText: string;
  scrim: string;
  paper: string;
}

export const lightColors: ThemeColors = {
  background: palette.slate50,
  card: palette.white,
  cardBorder: palette.slate200,
  divider: palette.slate100,
  fieldBorder: palette.slate400,
  text: palette.slate900,
  secondaryText: palette.slate600,
  mutedText: palette.slate500,
  inverseText: palette.white,
  scrim: `${palette.slate950}8C`,
  paper: palette.white,
  primary: palette.blue700,
  primaryTint: palette.blue50,
  success: palette.green700,
  successTint: palette.green50,
  warning: palette.amber700,
  warningTint: palette.amber50,
  danger: palette.red700,
  dangerTint: palette.red50,
  neutral: palette.slate550,
  neutralTint: palette.slate100,
  premium: palette.violet700,
  premiumTint: palette.violet50,
};

export const darkColors: ThemeColors = {
  background: palette.slate950,
  card: palette.slate800,
  cardBorder: palette.slate700,
  divider: palette.slate700,
  fieldBorder: palette.slate400,
  text: palette.slate50,
  secondaryText: palette.slate300,
  mutedText: palette.slate400,
  inverseText: palette.slate950,
  scrim: `${palette.slate950}CC`,
  paper: palette.white,
  primary: palette.blue400,
  primaryTint: palette.blue950,
  success: palette.green400,
  successTint: palette.green950,
  warning: palette.amber400,
  warningTint: palette.amber950,
  danger: palette.red400,
  dangerTint: palette.red950,
  neutral: palette.slate300,
  neutralTint: palette.slate700,
  premium: palette.violet400,
  premiumTint: palette.violet950,
};

export const ageBucketColors: Record<'light' | 'dark', Record<AgeBucket, string>> = {
  light: {
    notDue: palette.blue700,
    days1To30: palette.amber600,
    days31To60: palette.red500,
    days61To90: palette.red700,
    over90Days: palette.red900,
  },
  dark: {
    notDue: palette.blue400,
    days1To30: palette.amber400,
    days31To60: palette.amber600,
    days61To90: palette.red400,
    over90Days: palette.red500,
  },
};
