import { range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/spacing';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';
import { ScrubArea } from './ScrubArea';
import type { TimeSelection } from './useTimeSelection';

interface DayChartCardProps {
  label: string;
  /** The value at the selected time, such as "0.4 m at 10:00". */
  valueText: string;
  selection: TimeSelection;
  renderChart: (width: number) => ReactNode;
  /** The content under the time axis. */
  children?: ReactNode;
}

const AXIS_INTERVAL_COUNT = 4;

/** A card with a chart of the selected day that the user can scrub. */
export function DayChartCard({
  label,
  valueText,
  selection,
  renderChart,
  children,
}: DayChartCardProps): ReactElement {
  const { formatTime } = useFormatters();
  const { day, timeZone } = selection;
  const axisTimes = range(AXIS_INTERVAL_COUNT + 1).map(
    (index) => day.startTime + ((day.endTime - day.startTime) * index) / AXIS_INTERVAL_COUNT,
  );

  function formatAxisLabel(time: number): string {
    const hourText = formatTime(time, timeZone).replace(/[:.]00/, '');
    return time === day.endTime && hourText === '00' ? '24' : hourText;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="button" align="right" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <ScrubArea selection={selection} accessibilityLabel={`${label} by hour`} valueText={valueText}>
        {(width) => (
          <View style={styles.chart}>
            {renderChart(width)}
            <View style={styles.axis}>
              {axisTimes.map((time) => (
                <AppText
                  key={time}
                  variant="caption"
                  color="onSurfaceVariant"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  style={styles.axisLabel}
                >
                  {formatAxisLabel(time)}
                </AppText>
              ))}
            </View>
          </View>
        )}
      </ScrubArea>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  value: { flex: 1, fontVariant: ['tabular-nums'] },
  chart: { gap: 6 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  axisLabel: { fontWeight: '400' },
});
