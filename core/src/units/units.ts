import { round } from 'es-toolkit';

export type UnitSystem = 'metric' | 'imperial';

/** A value in the user's units, rounded for display. */
export interface Measurement {
  value: number;
  unit: string;
}

const METRES_PER_FOOT = 0.3048;
const KILOMETRES_PER_MILE = 1.609344;

export const LENGTH_UNITS: Record<UnitSystem, string> = { metric: 'm', imperial: 'ft' };

export function convertToMetres(length: number, units: UnitSystem): number {
  return units === 'metric' ? length : round(length * METRES_PER_FOOT, 3);
}

export function convertFromMetres(metres: number, units: UnitSystem): number {
  return units === 'metric' ? metres : metres / METRES_PER_FOOT;
}

/** Converts a depth, height or visibility. Feet keep a decimal only below 10 ft, as for waves and tides. */
export function convertLength(metres: number, units: UnitSystem): Measurement {
  const length = convertFromMetres(metres, units);
  const precision = units === 'imperial' && Math.abs(length) >= 10 ? 0 : 1;
  return { value: round(length, precision), unit: LENGTH_UNITS[units] };
}

export function convertDistance(kilometres: number, units: UnitSystem): Measurement {
  const distance = units === 'metric' ? kilometres : kilometres / KILOMETRES_PER_MILE;
  return { value: round(distance, distance < 1 ? 1 : 0), unit: units === 'metric' ? 'km' : 'mi' };
}

export function convertTemperature(celsius: number, units: UnitSystem): Measurement {
  return units === 'metric'
    ? { value: Math.round(celsius), unit: '°C' }
    : { value: Math.round((celsius * 9) / 5 + 32), unit: '°F' };
}
