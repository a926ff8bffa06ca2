import { findHourAt, type Reading } from '@reefcall/core/conditions/forecast';
import { HOUR_MS } from '@reefcall/core/time/durations';
import { isNotNil, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { useAppTheme } from '../../../theme/useAppTheme';
import { DayChartCard } from './DayChartCard';
import { formatMetric, METRICS, type MetricField } from './metrics';
import type { TimeSelection } from './useTimeSelection';

interface HourlyChartProps {
  field: MetricField;
  hours: Reading[];
  selection: TimeSelection;
}

const MAX_BAR_HEIGHT = 42;
const MIN_BAR_HEIGHT = 3;

export function HourlyChart({ field, hours, selection }: HourlyChartProps): ReactElement {
  const { colors } = useAppTheme();
  const { units, formatTime } = useFormatters();
  const { day, time, timeZone } = selection;
  const selectedHour = time === null ? null : findHourAt(hours, time);
  const bars = range(day.startTime, day.endTime, HOUR_MS).map((startTime) => {
    const hour = findHourAt(hours, startTime);
    return { startTime, value: hour?.[field] ?? null, isSelected: hour === selectedHour };
  });
  const values = bars.map(({ value }) => value).filter(isNotNil);
  const scale = Math.max(METRICS[field].minChartScale, ...values);

  function getValueText(): string {
    if (time === null && values.length > 0) return `Up to ${formatMetric(field, Math.max(...values), units)}`;
    if (selectedHour === null || selectedHour[field] === null) return 'No forecast';
    return `${formatMetric(field, selectedHour[field], units)} at ${formatTime(selectedHour.time, timeZone)}`;
  }

  function getBarHeight(value: number | null): number {
    return value === null ? 0 : Math.max(MIN_BAR_HEIGHT, (value / scale) * MAX_BAR_HEIGHT);
  }

  return (
    <DayChartCard
      label={METRICS[field].label}
      valueText={getValueText()}
      selection={selection}
      renderChart={() => (
        <View style={styles.bars}>
          {bars.map(({ startTime, value, isSelected }) => (
            <View
              key={startTime}
              style={[
                styles.bar,
                !isSelected && styles.unselectedBar,
                { height: getBarHeight(value), backgroundColor: colors.primary },
              ]}
            />
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderRadius: 3 },
  unselectedBar: { opacity: 0.32 },
});
