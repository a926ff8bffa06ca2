import { fetchSourceForecast, SOURCE_TIMEOUT_MS } from './fetchSourceForecast';

jest.mock('firebase-functions/logger');

const SITE = { id: 'reef', lat: 28, lng: 34.5, timeZone: 'Africa/Cairo' };
const CURRENT_TIME = Date.parse('2027-03-10T08:00Z');
const INLAND_HOUR = {
  time: CURRENT_TIME,
  waterTempC: 11,
  waveHeightM: null,
  currentSpeedKn: null,
  currentDirDeg: null,
  windSpeedKn: 7,
  windDirDeg: 270,
};

afterEach(() => jest.useRealTimers());

it('keeps the null readings of an inland site', async () => {
  const source = { fetchForecast: async () => ({ hours: [INLAND_HOUR], daily: [] }) };

  const forecast = await fetchSourceForecast(source, SITE, CURRENT_TIME);

  expect(forecast).toEqual({ siteId: 'reef', fetchedAt: CURRENT_TIME, hours: [INLAND_HOUR], daily: [] });
});

it.each([
  ['no hours', []],
  ['a negative wave height', [{ ...INLAND_HOUR, waveHeightM: -999 }]],
  ['a NaN temperature', [{ ...INLAND_HOUR, waterTempC: NaN }]],
])('returns null when the source returns %s', async (_description, hours) => {
  const source = { fetchForecast: async () => ({ hours, daily: [] }) };

  expect(await fetchSourceForecast(source, SITE, CURRENT_TIME)).toBeNull();
});

it('returns null when the source exceeds the timeout', async () => {
  jest.useFakeTimers();
  const source = { fetchForecast: () => new Promise<never>(() => {}) };

  const forecast = fetchSourceForecast(source, SITE, CURRENT_TIME);
  await jest.advanceTimersByTimeAsync(SOURCE_TIMEOUT_MS);

  expect(await forecast).toBeNull();
});
