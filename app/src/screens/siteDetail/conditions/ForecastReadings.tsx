import { findHourAt, getCompassPoint, type Forecast } from '@reefcall/core/conditions/forecast';
import { isWithinDay } from '@reefcall/core/conditions/forecastDays';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../../components/ui/Icon';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useFormatters } from '../../../hooks/useFormatters';
import { RADIUS } from '../../../theme/radius';
import { HourlyChart } from './HourlyChart';
import { METRICS, type MetricField } from './metrics';
import { READING_TILE_GAP, READING_TILE_HEIGHT, ReadingTile, type ReadingTileProps } from './ReadingTile';
import type { TimeSelection } from './useTimeSelection';

interface ForecastReadingsProps {
  /** Undefined while it loads. */
  forecast: Forecast | undefined;
  selection: TimeSelection;
  visibilityTile: ReactElement;
}

type TileCaption = Pick<ReadingTileProps, 'caption' | 'arrowBearingDeg'>;

const CHART_HEIGHT = 116;

function describeCurrent(towardsDeg: number | null = null): TileCaption {
  if (towardsDeg === null) return { caption: 'Direction unknown' };
  return { caption: `Towards ${getCompassPoint(towardsDeg)}`, arrowBearingDeg: towardsDeg };
}

function describeWind(fromDeg: number | null = null): TileCaption {
  if (fromDeg === null) return { caption: 'Direction unknown' };
  return { caption: `From ${getCompassPoint(fromDeg)}`, arrowBearingDeg: fromDeg + 180 };
}

/** The readings of the selected hour or day, over a chart of the waves or of the tile that the user pressed. */
export function ForecastReadings({
  forecast,
  selection,
  visibilityTile,
}: ForecastReadingsProps): ReactElement {
  const { units } = useFormatters();
  const [chartField, setChartField] = useState<MetricField>('waveHeightM');
  const { day, time } = selection;
  const reading =
    time === null
      ? forecast?.daily.find((peaks) => isWithinDay(peaks.time, day))
      : findHourAt(forecast?.hours ?? [], time);

  function renderTile(field: MetricField, icon: IconName, caption: TileCaption): ReactElement {
    if (!forecast) return <Skeleton height={READING_TILE_HEIGHT} radius={RADIUS.card} />;

    const { label, convertValue } = METRICS[field];
    const value = reading?.[field] ?? null;
    const isPeakSpeed = time === null && field !== 'waterTempC';
    return (
      <ReadingTile
        label={isPeakSpeed ? `Max ${label.toLowerCase()}` : label}
        icon={icon}
        measurement={value === null ? null : convertValue(value, units)}
        {...(value === null ? { caption: 'No forecast' } : caption)}
        isSelected={field === chartField}
        onPress={() => setChartField(field === chartField ? 'waveHeightM' : field)}
      />
    );
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.cell}>
          {renderTile('waterTempC', 'thermometer', { caption: 'At the surface' })}
        </View>
        <View style={styles.cell}>{visibilityTile}</View>
      </View>
      <View style={styles.row}>
        <View style={styles.cell}>
          {renderTile('currentSpeedKn', 'waves-arrow-right', describeCurrent(reading?.currentDirDeg))}
        </View>
        <View style={styles.cell}>
          {renderTile('windSpeedKn', 'weather-windy', describeWind(reading?.windDirDeg))}
        </View>
      </View>
      {forecast ? (
        <HourlyChart field={chartField} hours={forecast.hours} selection={selection} />
      ) : (
        <Skeleton height={CHART_HEIGHT} radius={RADIUS.card} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: READING_TILE_GAP },
  cell: { flex: 1 },
});
