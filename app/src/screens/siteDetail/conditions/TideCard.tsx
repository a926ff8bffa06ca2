import { isWithinDay } from '@reefcall/core/conditions/forecastDays';
import { getTideState, type TidePrediction } from '@reefcall/core/conditions/tides';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Divider } from '../../../components/ui/Divider';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/spacing';
import { DayChartCard } from './DayChartCard';
import { TideCurve } from './TideCurve';
import type { TimeSelection } from './useTimeSelection';

interface TideCardProps {
  tides: TidePrediction;
  selection: TimeSelection;
}

const EXTREME_LABELS = { high: 'High', low: 'Low' };

/** The tide at the nearest station. It renders nothing when cached `tides` end before the selected day does. */
export function TideCard({
  tides: { station, levels, extremes },
  selection,
}: TideCardProps): ReactElement | null {
  const { formatDistance, formatLength, formatTime } = useFormatters();
  const [isAttributionExpanded, setIsAttributionExpanded] = useState(false);
  const { day, time, timeZone } = selection;
  if (!levels.some((level) => level.time >= day.endTime)) return null;

  const state = time === null ? null : getTideState(levels, time);
  const heightsM = levels.filter((level) => isWithinDay(level.time, day)).map((level) => level.heightM);
  const valueText = state
    ? `${state.isRising ? 'Rising' : 'Falling'}, ${formatLength(state.heightM)} at ${formatTime(state.time, timeZone)}`
    : `Range ${formatLength(Math.max(...heightsM) - Math.min(...heightsM))}`;

  return (
    <DayChartCard
      label="Tide"
      valueText={valueText}
      selection={selection}
      renderChart={(width) => <TideCurve levels={levels} day={day} selectedLevel={state} width={width} />}
    >
      <View style={styles.extremes}>
        {extremes
          .filter((extreme) => isWithinDay(extreme.time, day))
          .map((extreme) => (
            <View key={extreme.time} accessible style={styles.extreme}>
              <AppText variant="label">{EXTREME_LABELS[extreme.kind]}</AppText>
              <AppText variant="button">{formatTime(extreme.time, timeZone)}</AppText>
              <AppText variant="secondary">{formatLength(extreme.heightM)}</AppText>
            </View>
          ))}
      </View>
      <Divider />
      <AppText variant="secondary">
        Predicted for the {station.name} station, {formatDistance(station.distanceKm)} from this site. Heights
        are above chart datum.
      </AppText>
      <Touchable
        aria-expanded={isAttributionExpanded}
        hitSlop={SPACING.sm}
        onPress={() => setIsAttributionExpanded(!isAttributionExpanded)}
      >
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={isAttributionExpanded ? undefined : 2}
          style={styles.attribution}
        >
          {station.attribution}
        </AppText>
      </Touchable>
    </DayChartCard>
  );
}

const styles = StyleSheet.create({
  extremes: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, paddingVertical: SPACING.xs },
  extreme: { minWidth: '25%', gap: 1, paddingRight: SPACING.xs },
  attribution: { fontWeight: '400' },
});
