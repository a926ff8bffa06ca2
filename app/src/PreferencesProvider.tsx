import { useCalendars, useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { createDateFormatters } from './format/dateFormatters';
import { createUnitFormatters } from './format/unitFormatters';
import { useDeviceTimeZone } from './hooks/useDeviceTimeZone';
import { FormattersContext } from './hooks/useFormatters';
import { useServices } from './services/appServices';
import { usePreferencesStore } from './stores/preferencesStore';
import { AppThemeProvider } from './theme/AppThemeProvider';
import { COLORS } from './theme/colors';

/** Provides the theme and the formatters, from the user's preferences and the phone's settings. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactElement {
  const { setNativeColorScheme } = useServices();
  const preferences = usePreferencesStore();
  const [{ languageTag, measurementSystem }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const deviceTimeZone = useDeviceTimeZone();

  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const systemUnits = measurementSystem === 'us' ? 'imperial' : 'metric';
  const colorScheme = preferences.appearance === 'system' ? systemColorScheme : preferences.appearance;
  const units = preferences.units === 'system' ? systemUnits : preferences.units;

  const formatters = useMemo(
    () => ({
      ...createDateFormatters(languageTag, uses24hourClock, deviceTimeZone),
      ...createUnitFormatters(units),
    }),
    [deviceTimeZone, languageTag, units, uses24hourClock],
  );

  useEffect(() => {
    setNativeColorScheme(preferences.appearance === 'system' ? 'unspecified' : preferences.appearance);
  }, [preferences.appearance, setNativeColorScheme]);

  // The root view is visible before the first screen, during transitions and behind the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(COLORS[colorScheme].background);
  }, [colorScheme]);

  return (
    <FormattersContext value={formatters}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <AppThemeProvider colorScheme={colorScheme}>{children}</AppThemeProvider>
    </FormattersContext>
  );
}
