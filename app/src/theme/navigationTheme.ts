import { DefaultTheme, type Theme } from '@react-navigation/native';

import type { AppTheme } from './themes';

export function getNavigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
