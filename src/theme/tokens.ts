export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { control: 12, card: 16, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 48, floatingButton: 56 } as const;

export const floatingShadow = '0 4px 12px rgba(7, 11, 20, 0.25)';

export const fontFamilies = {
  regular: 'IBMPlexSans_400Regular',
  semibold: 'IBMPlexSans_600SemiBold',
  bold: 'IBMPlexSans_700Bold',
} as const;

export const typography = {
  amount: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
} as const;

/** Has no line height, which iOS misaligns in a single-line input. */
export const inputTypography = { fontFamily: fontFamilies.regular, fontSize: 16 } as const;
