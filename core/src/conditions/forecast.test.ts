import { HOUR_MS } from '../time/durations';
import { findHourAt, getCompassPoint, type Reading } from './forecast';

describe('findHourAt', () => {
  const hours = [{ time: 0 }, { time: HOUR_MS }] as Reading[];

  it('returns the hour that contains the time', () => {
    expect(findHourAt(hours, 2 * HOUR_MS - 1)).toBe(hours[1]);
  });

  it('returns null after the last hour has ended', () => {
    expect(findHourAt(hours, 2 * HOUR_MS)).toBeNull();
  });
});

describe('getCompassPoint', () => {
  it.each([
    [22, 'N'],
    [23, 'NE'],
    [180, 'S'],
    [337, 'NW'],
    [338, 'N'],
    [360, 'N'],
  ])('maps %d degrees to %s', (bearingDeg, expected) => {
    expect(getCompassPoint(bearingDeg)).toBe(expected);
  });
});
