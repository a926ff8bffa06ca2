import type { ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import type { ColorScheme } from './colors';
import { THEMES } from './themes';

interface AppThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function AppThemeProvider({ colorScheme, children }: AppThemeProviderProps): ReactElement {
  return <PaperProvider theme={THEMES[colorScheme]}>{children}</PaperProvider>;
}
