/** A foreground color and the tinted background on which it keeps a contrast of 4.5:1. */
export interface ColorPair {
  color: string;
  tint: string;
}

export type Tone = 'accent' | 'neutral' | 'success' | 'danger' | 'notice';

const lightColors = {
  page: '#F4F6FB',
  card: '#FFFFFF',
  inset: '#EDF1F8',
  border: '#E3E8F2',
  outline: '#C5CDDC',
  text: '#0F172A',
  secondary: '#5B6980',
  accent: '#2456E6',
  accentTint: '#E1EAFF',
  onAccent: '#FFFFFF',
  success: '#0C7750',
  successTint: '#DDF5EA',
  danger: '#C22B37',
  dangerTint: '#FDE7E8',
  notice: '#9A5B00',
  noticeTint: '#FFF1D6',
  gradientStart: '#1B3FBF',
  gradientEnd: '#2F6BF0',
  onGradient: '#FFFFFF',
  gradientControl: 'rgba(255, 255, 255, 0.18)',
  successOnGradient: '#7CF2BF',
  scrim: 'rgba(11, 18, 32, 0.5)',
};

export type ColorName = keyof typeof lightColors;
type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  page: '#0B1220',
  card: '#141D31',
  inset: '#1C2740',
  border: '#26324D',
  outline: '#3B4A6B',
  text: '#F1F5F9',
  secondary: '#9AA8BF',
  accent: '#7FA8FF',
  accentTint: '#1D2E56',
  onAccent: '#0B1220',
  success: '#4ADE9B',
  successTint: '#12352E',
  danger: '#FF8A90',
  dangerTint: '#3D1F2A',
  notice: '#FBC55A',
  noticeTint: '#382D18',
  gradientStart: '#12277A',
  gradientEnd: '#1E45B8',
  onGradient: '#FFFFFF',
  gradientControl: 'rgba(255, 255, 255, 0.18)',
  successOnGradient: '#7CF2BF',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ColorPair>;
  /** Six categorical colors, starting with the accent. */
  series: readonly [ColorPair, ColorPair, ColorPair, ColorPair, ColorPair, ColorPair];
  /** Separates a card from the page: a shadow in the light theme, a border in the dark theme. */
  elevation: { boxShadow: string };
}

function createTones(colors: Colors): Theme['tones'] {
  return {
    accent: { color: colors.accent, tint: colors.accentTint },
    neutral: { color: colors.secondary, tint: colors.inset },
    success: { color: colors.success, tint: colors.successTint },
    danger: { color: colors.danger, tint: colors.dangerTint },
    notice: { color: colors.notice, tint: colors.noticeTint },
  };
}

export const THEMES: Record<'light' | 'dark', Theme> = {
  light: {
    isDark: false,
    colors: lightColors,
    tones: createTones(lightColors),
    series: [
      { color: lightColors.accent, tint: lightColors.accentTint },
      { color: '#7C3AED', tint: '#EFE7FE' },
      { color: '#0B7285', tint: '#DAF3F6' },
      { color: '#BE185D', tint: '#FCE7F3' },
      { color: '#B4470B', tint: '#FFEBDD' },
      { color: '#4A730C', tint: '#EAF5D6' },
    ],
    elevation: { boxShadow: '0 6px 16px rgba(30, 58, 138, 0.07)' },
  },
  dark: {
    isDark: true,
    colors: darkColors,
    tones: createTones(darkColors),
    series: [
      { color: darkColors.accent, tint: darkColors.accentTint },
      { color: '#B79BFF', tint: '#2C2552' },
      { color: '#5ED4E4', tint: '#123441' },
      { color: '#F9A1CB', tint: '#3D1F3A' },
      { color: '#FDAE78', tint: '#3B281F' },
      { color: '#B5DD6B', tint: '#25341F' },
    ],
    elevation: { boxShadow: `0 0 0 1px ${darkColors.border}` },
  },
};
