export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { card: 24, field: 14, checkbox: 8, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 600;

export const fontFamilies = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

export const typography = {
  figure: { fontFamily: fontFamilies.extraBold, fontSize: 36, lineHeight: 42, letterSpacing: -0.7 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  cardTitle: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.1 },
  body: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof typography;
