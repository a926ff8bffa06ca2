import { MINUTE_MS } from '../time/durations';
import { getDaylight, getMoon } from './daylight';
import { getForecastDay, isWithinDay } from './forecastDays';

const LONDON = { lat: 51.507, lng: -0.128, timeZone: 'Europe/London' };
const SVALBARD = { lat: 78.22, lng: 15.63, timeZone: 'Arctic/Longyearbyen' };
const KIRITIMATI = { lat: 1.87, lng: -157.43, timeZone: 'Pacific/Kiritimati' };

function getDay(date: string, timeZone = 'UTC') {
  return getForecastDay(Date.parse(`${date}T09:00Z`), timeZone);
}

describe('getDaylight', () => {
  it('returns the midsummer sunrise and sunset in London within two minutes', () => {
    const { sunriseTime, sunsetTime } = getDaylight(LONDON, getDay('2026-06-21', LONDON.timeZone));

    expect(Math.abs(sunriseTime - Date.parse('2026-06-21T04:43+01:00'))).toBeLessThan(2 * MINUTE_MS);
    expect(Math.abs(sunsetTime - Date.parse('2026-06-21T21:21+01:00'))).toBeLessThan(2 * MINUTE_MS);
  });

  it('returns no sunrise in polar night', () => {
    const daylight = getDaylight(SVALBARD, getDay('2026-12-21', SVALBARD.timeZone));

    expect(daylight).toEqual({ sunriseTime: null, sunsetTime: null, isPolarNight: true });
  });

  it('returns no sunset under the midnight sun', () => {
    const daylight = getDaylight(SVALBARD, getDay('2026-06-21', SVALBARD.timeZone));

    expect(daylight).toEqual({ sunriseTime: null, sunsetTime: null, isPolarNight: false });
  });

  it('uses the calendar day of a time zone across the date line', () => {
    const day = getDay('2026-06-21', KIRITIMATI.timeZone);

    expect(isWithinDay(getDaylight(KIRITIMATI, day).sunriseTime, day)).toBe(true);
  });
});

describe('getMoon', () => {
  // There was a solar eclipse on 2024-04-08 and a lunar eclipse on 2025-03-14.
  it.each([
    ['2024-04-07', 'waning_crescent'],
    ['2024-04-08', 'new'],
    ['2024-04-09', 'waxing_crescent'],
    ['2025-03-13', 'waxing_gibbous'],
    ['2025-03-14', 'full'],
    ['2025-03-15', 'waning_gibbous'],
  ])('returns the phase on %s as %s', (date, expectedPhase) => {
    expect(getMoon(getDay(date)).phase).toBe(expectedPhase);
  });
});
