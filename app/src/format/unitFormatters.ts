import {
  convertDistance,
  convertLength,
  convertTemperature,
  type Measurement,
  type UnitSystem,
} from '@reefcall/core/units/units';

import { formatNumber } from './text';

export interface UnitFormatters {
  units: UnitSystem;
  /** "18 m" or "59 ft". */
  formatLength: (metres: number) => string;
  /** "8 km", "5 mi" or "<0.1 km". */
  formatDistance: (kilometres: number) => string;
  /** "24 °C" or "75 °F". */
  formatTemperature: (celsius: number) => string;
}

export function formatMeasurement({ value, unit }: Measurement): string {
  // Adding 0 converts -0, which rounding produces, to 0.
  return `${formatNumber(value + 0)} ${unit}`;
}

function formatDistance(kilometres: number, units: UnitSystem): string {
  const distance = convertDistance(kilometres, units);
  return distance.value === 0 ? `<0.1 ${distance.unit}` : formatMeasurement(distance);
}

export function createUnitFormatters(units: UnitSystem): UnitFormatters {
  return {
    units,
    formatLength: (metres) => formatMeasurement(convertLength(metres, units)),
    formatDistance: (kilometres) => formatDistance(kilometres, units),
    formatTemperature: (celsius) => formatMeasurement(convertTemperature(celsius, units)),
  };
}
