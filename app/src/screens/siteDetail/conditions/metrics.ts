import type { Reading } from '@reefcall/core/conditions/forecast';
import {
  convertLength,
  convertTemperature,
  type Measurement,
  type UnitSystem,
} from '@reefcall/core/units/units';
import { round } from 'es-toolkit';

import { formatMeasurement } from '../../../format/unitFormatters';

/** A field of `Reading` that the hourly chart can show. */
export type MetricField = keyof Pick<
  Reading,
  'waveHeightM' | 'waterTempC' | 'currentSpeedKn' | 'windSpeedKn'
>;

interface Metric {
  label: string;
  /** The least value at the top of the chart, so a calm day has short bars. */
  minChartScale: number;
  convertValue: (value: number, units: UnitSystem) => Measurement;
}

export const METRICS: Record<MetricField, Metric> = {
  waveHeightM: { label: 'Waves', minChartScale: 0.8, convertValue: convertLength },
  waterTempC: { label: 'Water', minChartScale: 30, convertValue: convertTemperature },
  currentSpeedKn: {
    label: 'Current',
    minChartScale: 1,
    convertValue: (knots) => ({ value: round(knots, 1), unit: 'kn' }),
  },
  windSpeedKn: {
    label: 'Wind',
    minChartScale: 15,
    convertValue: (knots) => ({ value: round(knots), unit: 'kn' }),
  },
};

/** "0.4 m" or "11 kn". */
export function formatMetric(field: MetricField, metricValue: number, units: UnitSystem): string {
  return formatMeasurement(METRICS[field].convertValue(metricValue, units));
}
