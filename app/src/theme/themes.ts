import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { blendColors } from './blendColors';
import { COLORS, COVER_COLORS, type ColorScheme, type ColorTokens } from './colors';

export type Accent = 'primary' | 'beacon' | 'event' | 'success' | 'warning' | 'error' | 'neutral';

export interface AccentColors {
  color: string;
  /** The background of a badge or an icon tile. */
  tint: string;
}

export interface AppTheme extends MD3Theme {
  colorScheme: ColorScheme;
  colors: MD3Theme['colors'] & ColorTokens;
  accents: Record<Accent, AccentColors>;
}

const TINT_OPACITY = 0.14;

function createAccentColors(color: string, tokens: ColorTokens): AccentColors {
  return { color, tint: blendColors(color, tokens.surface, TINT_OPACITY) };
}

/** Maps `tokens` to every Material role, so that no Paper component falls back to the default palette. */
function createPaperColors(tokens: ColorTokens, inverseTokens: ColorTokens): AppTheme['colors'] {
  const { surface, surfaceVariant } = tokens;
  const primaryTint = createAccentColors(tokens.primary, tokens).tint;
  return {
    ...tokens,
    primaryContainer: primaryTint,
    onPrimaryContainer: tokens.primary,
    secondary: tokens.primary,
    onSecondary: tokens.onPrimary,
    secondaryContainer: primaryTint,
    onSecondaryContainer: tokens.primary,
    tertiary: tokens.beacon,
    onTertiary: tokens.onPrimary,
    tertiaryContainer: createAccentColors(tokens.beacon, tokens).tint,
    onTertiaryContainer: tokens.beacon,
    onError: tokens.onPrimary,
    errorContainer: createAccentColors(tokens.error, tokens).tint,
    onErrorContainer: tokens.error,
    onBackground: tokens.onSurface,
    surfaceDisabled: surfaceVariant,
    onSurfaceDisabled: tokens.onSurfaceVariant,
    inverseSurface: inverseTokens.surfaceVariant,
    inverseOnSurface: inverseTokens.onSurface,
    inversePrimary: inverseTokens.primary,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: 'rgba(2, 8, 14, 0.6)',
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surfaceVariant,
      level5: surfaceVariant,
    },
  };
}

function createTheme(colorScheme: ColorScheme, tokens: ColorTokens): AppTheme {
  const isDark = colorScheme === 'dark';
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    colorScheme,
    colors: createPaperColors(tokens, isDark ? COLORS.light : COLORS.dark),
    accents: {
      primary: createAccentColors(tokens.primary, tokens),
      beacon: createAccentColors(tokens.beacon, tokens),
      event: createAccentColors(tokens.event, tokens),
      success: createAccentColors(tokens.success, tokens),
      warning: createAccentColors(tokens.warning, tokens),
      error: createAccentColors(tokens.error, tokens),
      neutral: createAccentColors(tokens.onSurfaceVariant, tokens),
    },
  };
}

export const THEMES: Record<ColorScheme, AppTheme> = {
  dark: createTheme('dark', COLORS.dark),
  light: createTheme('light', COLORS.light),
};

/** The theme of everything that is drawn on a cover. */
export const COVER_THEME = createTheme('dark', COVER_COLORS);
