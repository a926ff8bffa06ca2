import { useCalendars, useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { createDateFormatters } from './format/dateFormatters';
import { createUnitFormatters } from './format/unitFormatters';
import { FormattersContext } from './hooks/useFormatters';
import { usePreferencesStore } from './stores/preferencesStore';
import { AppThemeProvider } from './theme/AppThemeProvider';

/** Provides the theme and the formatters, from the user's preferences and the phone's settings. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactElement {
  const preferences = usePreferencesStore();
  const [{ languageTag, measurementSystem }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();

  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const systemUnits = measurementSystem === 'us' ? 'imperial' : 'metric';
  const colorScheme = preferences.appearance === 'system' ? systemColorScheme : preferences.appearance;
  const units = preferences.units === 'system' ? systemUnits : preferences.units;

  const formatters = useMemo(
    () => ({ ...createDateFormatters(languageTag, uses24hourClock), ...createUnitFormatters(units) }),
    [languageTag, units, uses24hourClock],
  );

  return (
    <FormattersContext value={formatters}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <AppThemeProvider colorScheme={colorScheme}>{children}</AppThemeProvider>
    </FormattersContext>
  );
}
