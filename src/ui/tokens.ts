// palettes.css declares the same colors for class names; tokens.test.ts keeps the two equal.

const lightColors = {
  background: '#EEEAE4',
  surface: '#FDFCFA',
  feature: '#1C1917',
  inset: '#E3DED6',
  foreground: '#1C1917',
  muted: '#645E56',
  border: '#1C191714',
  outline: '#8C857B',
  accent: '#C93F12',
  accentForeground: '#FFFFFF',
  accentText: '#B0360E',
  accentTint: '#F9E4DA',
  highlight: '#F5B83D',
  highlightForeground: '#1C1917',
  danger: '#B3261E',
  dangerForeground: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string>;

const darkColors: Palette = {
  background: '#141210',
  surface: '#211E1B',
  feature: '#211E1B',
  inset: '#2E2A26',
  foreground: '#F6F2EC',
  muted: '#A8A199',
  border: '#F6F2EC17',
  outline: '#756E66',
  accent: '#FF7A3D',
  accentForeground: '#1C1917',
  accentText: '#FF9463',
  accentTint: '#3A2418',
  highlight: '#F5B83D',
  highlightForeground: '#1C1917',
  danger: '#FF8A80',
  dangerForeground: '#1C1917',
};

export const palettes: Record<'light' | 'dark', Palette> = { light: lightColors, dark: darkColors };

export const fireColors = {
  outer: '#D2380F',
  middle: darkColors.accent,
  inner: darkColors.highlight,
  ring: '#FFD98A',
  glow: '#E8501A',
};

export const fontFamilies = {
  medium: 'Manrope-Medium',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
};

export const iconSizes = { small: 14, medium: 18, large: 22, display: 28 };

export const sheetRadius = 34;

export const durationsMs = { fast: 120, medium: 240, slow: 400 };
