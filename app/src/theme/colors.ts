export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  background: '#0A1118',
  surface: '#121C26',
  surfaceVariant: '#1B2835',
  outline: '#7C90A2',
  outlineVariant: '#263646',
  onSurface: '#F3F8FC',
  onSurfaceVariant: '#9DB0C1',
  primary: '#33C3F0',
  onPrimary: '#04202B',
  beacon: '#FF9147',
  event: '#BB9CFF',
  success: '#43D99A',
  warning: '#FFC857',
  error: '#FF7B7B',
  mapWater: '#071E31',
  mapLand: '#212C37',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type ColorTokens = Record<ColorToken, string>;

const LIGHT_COLORS: ColorTokens = {
  background: '#F3F7FA',
  surface: '#FFFFFF',
  surfaceVariant: '#E7EEF4',
  outline: '#66798B',
  outlineVariant: '#D5DFE8',
  onSurface: '#0B1B28',
  onSurfaceVariant: '#4C6073',
  primary: '#00668F',
  onPrimary: '#FFFFFF',
  beacon: '#A84206',
  event: '#6538C9',
  success: '#086E46',
  warning: '#805300',
  error: '#B42631',
  mapWater: '#C5E3F2',
  mapLand: '#F5F3EE',
};

export const COLORS: Record<ColorScheme, ColorTokens> = { dark: DARK_COLORS, light: LIGHT_COLORS };

/** A cover is dark in both colour schemes. Its gradient needs brighter text than the dark surfaces do. */
export const COVER_COLORS: ColorTokens = {
  ...DARK_COLORS,
  onSurface: '#FFFFFF',
  onSurfaceVariant: '#DCEAF5',
};

/** Behind a full-screen photo, in both appearances. */
export const PHOTO_BACKGROUND_COLOR = '#000000';

/** Avatar backgrounds. `AVATAR_TEXT_COLOR` has a contrast of at least 4.5:1 on each. */
export const AVATAR_COLORS = [
  '#7F4A2F',
  '#652F7F',
  '#2B7545',
  '#2F637F',
  '#3A4A94',
  '#1F6F6B',
  '#8F3A34',
  '#7F2F57',
  '#6E6E26',
  '#4A5F78',
] as const;
export const AVATAR_TEXT_COLOR = '#FFFFFF';
