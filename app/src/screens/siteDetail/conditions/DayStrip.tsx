import { findHourAt, type Forecast } from '@reefcall/core/conditions/forecast';
import { isWithinDay, type ForecastDay } from '@reefcall/core/conditions/forecastDays';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { RADIUS } from '../../../theme/radius';
import { useAppTheme } from '../../../theme/useAppTheme';
import type { TimeSelection } from './useTimeSelection';

interface DayStripProps {
  forecast: Forecast | undefined;
  selection: TimeSelection;
  currentTime: number;
}

export const DAY_TAB_HEIGHT = 46;
const TAB_GAP = 6;
/** Six tabs share the width of the screen. */
const MAX_FONT_SCALE = 1.15;

/** One tab for each forecast day, with its wave height or, without a forecast, its date. */
export function DayStrip({ forecast, selection, currentTime }: DayStripProps): ReactElement {
  const { colors } = useAppTheme();
  const { formatDate, formatLength } = useFormatters();
  const { hours = [], daily = [] } = forecast ?? {};
  const currentHour = findHourAt(hours, currentTime);

  function getTitle(day: ForecastDay, isSelected: boolean): string {
    if (!isWithinDay(currentTime, day)) return formatDate(day.startTime, 'weekday', selection.timeZone);
    const shownHour = isSelected ? findHourAt(hours, selection.time ?? currentTime) : currentHour;
    return currentHour !== null && shownHour === currentHour ? 'Now' : 'Today';
  }

  function getDetail(day: ForecastDay): string {
    const reading = isWithinDay(currentTime, day)
      ? currentHour
      : daily.find(({ time }) => isWithinDay(time, day));
    const waveHeightM = reading?.waveHeightM ?? null;
    return waveHeightM === null
      ? formatDate(day.startTime, 'dayMonth', selection.timeZone)
      : formatLength(waveHeightM);
  }

  return (
    <View accessibilityRole="tablist" style={styles.strip}>
      {selection.days.map((day) => {
        const isSelected = day.startTime === selection.day.startTime;
        const textProps = {
          color: isSelected ? 'onPrimary' : 'onSurface',
          numberOfLines: 1,
          adjustsFontSizeToFit: true,
          maxFontSizeMultiplier: MAX_FONT_SCALE,
        } as const;
        const tabColors = isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

        return (
          <Touchable
            key={day.startTime}
            accessibilityRole="tab"
            aria-selected={isSelected}
            hitSlop={TAB_GAP / 2}
            onPress={() => selection.selectDay(day)}
            style={[styles.tab, tabColors]}
          >
            <AppText variant="secondary" style={styles.title} {...textProps}>
              {getTitle(day, isSelected)}
            </AppText>
            <AppText variant="caption" style={styles.detail} {...textProps}>
              {getDetail(day)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: TAB_GAP },
  tab: {
    flex: 1,
    minHeight: DAY_TAB_HEIGHT,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  title: { fontWeight: '700' },
  detail: { fontWeight: '400' },
});
