import { nearest } from '@neaps/tide-database';
import { minBy } from 'es-toolkit';

import { predictTides } from './predictTides';

const CURRENT_TIME = Date.parse('2027-02-10T20:00Z');
const MONTEREY = { lat: 36.61, lng: -121.89, timeZone: 'America/Los_Angeles' };
const KEY_LARGO = { lat: 25.01, lng: -80.37, timeZone: 'America/New_York' };

it('returns the name, distance and attribution of the nearest station', () => {
  const prediction = predictTides({ lat: 50.6, lng: -1.95, timeZone: 'Europe/London' }, CURRENT_TIME);

  expect(prediction?.station).toEqual({
    name: 'Swanage Pier',
    distanceKm: expect.closeTo(1, 0),
    attribution: expect.stringContaining('CC BY 4.0'),
  });
});

it('covers today and the next five days at the site', () => {
  const { levels } = predictTides(MONTEREY, CURRENT_TIME);

  expect(levels.at(0)?.time).toBe(Date.parse('2027-02-10T00:00-08:00'));
  expect(levels.at(-1)?.time).toBe(Date.parse('2027-02-16T00:00-08:00'));
});

it.each([
  ['reference', MONTEREY],
  ['subordinate', KEY_LARGO],
])('puts each high and low of a %s station on its curve', (_stationType, site) => {
  const { levels, extremes } = predictTides(site, CURRENT_TIME);

  const errorsM = extremes.map(({ time, heightM }) => {
    const nearestLevel = minBy(levels, (level) => Math.abs(level.time - time));
    return Math.abs(nearestLevel.heightM - heightM);
  });

  expect(extremes.length).toBeGreaterThan(20);
  expect(Math.max(...errorsM)).toBeLessThan(0.03);
});

it('returns null when no station is within 25 km', () => {
  expect(predictTides({ lat: 28, lng: 34.47, timeZone: 'Africa/Cairo' }, CURRENT_TIME)).toBeNull();
});

it('ignores a station whose licence forbids commercial use', () => {
  const aigio = { lat: 38.257, lng: 22.077 };

  expect(nearest({ ...aigio, maxDistance: 1 })?.[0].license.commercial_use).toBe(false);
  expect(predictTides({ ...aigio, timeZone: 'Europe/Athens' }, CURRENT_TIME)).toBeNull();
});
