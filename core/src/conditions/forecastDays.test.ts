import { HOUR_MS } from '../time/durations';
import { getForecastDay, getForecastDays } from './forecastDays';

describe('getForecastDay', () => {
  it.each([
    ['Pacific/Palau', '2027-03-10T16:00Z', '2027-03-11T00:00+09:00'],
    ['Pacific/Honolulu', '2027-03-10T05:00Z', '2027-03-09T00:00-10:00'],
    ['Asia/Colombo', '2027-03-10T12:34:56Z', '2027-03-10T00:00+05:30'],
    ['Pacific/Kiritimati', '2027-03-10T10:00Z', '2027-03-11T00:00+14:00'],
  ])('starts at local midnight in %s', (timeZone, time, expectedStart) => {
    expect(getForecastDay(Date.parse(time), timeZone).startTime).toBe(Date.parse(expectedStart));
  });

  it.each([
    ['Europe/London', '2026-03-29', 23],
    ['Europe/London', '2026-10-25', 25],
    ['Africa/Cairo', '2026-10-29', 25],
  ])('spans the clock change in %s on %s', (timeZone, date, expectedHourCount) => {
    const { startTime, endTime } = getForecastDay(Date.parse(`${date}T12:00Z`), timeZone);

    expect((endTime - startTime) / HOUR_MS).toBe(expectedHourCount);
  });

  it.each([
    ['Africa/Cairo', '2026-04-24T01:00+03:00'],
    ['America/Santiago', '2026-09-06T01:00-03:00'],
  ])('starts at 01:00 when %s skips midnight', (timeZone, expectedStart) => {
    const day = getForecastDay(Date.parse(expectedStart) + 10 * HOUR_MS, timeZone);

    expect(day.startTime).toBe(Date.parse(expectedStart));
  });
});

describe('getForecastDays', () => {
  it('returns today and the next five days', () => {
    const days = getForecastDays(Date.parse('2027-02-26T12:00Z'), 'UTC');

    expect(days.map((day) => new Date(day.startTime).getUTCDate())).toEqual([26, 27, 28, 1, 2, 3]);
  });
});
