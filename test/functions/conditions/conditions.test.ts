import { RATE_LIMITS } from '@reefcall/core/limits';
import { MINUTE_MS } from '@reefcall/core/time/durations';
import { getConditions } from '@reefcall/functions/conditions/getConditions';
import { getCurrentConditions } from '@reefcall/functions/conditions/getCurrentConditions';
import { getTides } from '@reefcall/functions/conditions/getTides';
import { consumeRateLimit } from '@reefcall/functions/platform/rateLimit';
import { range } from 'es-toolkit';

import { createFakeConditionsSource } from '../../../dev/fakes/fakeConditionsSource';
import { invokeCallable } from '../../support/invokeCallable';
import { seedSite } from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

jest.mock('firebase-functions/logger');

const START_TIME = Date.parse('2027-03-10T08:20Z');

function createContext() {
  const fetchForecast = jest.fn(createFakeConditionsSource().fetchForecast);
  const getCurrentTime = jest.fn(() => START_TIME);
  const services = createTestServices({ conditionsSource: { fetchForecast }, getCurrentTime });
  return { services, fetchForecast, getCurrentTime };
}

function callAsGuest(name: string, data: unknown) {
  return invokeCallable(createContext().services, name, null, data);
}

function exhaustSourceLimit({ services }: ReturnType<typeof createContext>) {
  const requestCount = RATE_LIMITS.conditionsSource.maxCount;
  return consumeRateLimit(services, { limitName: 'conditionsSource', userId: null, requestCount });
}

describe('getConditions', () => {
  it('returns to a guest six days of hours from midnight at the site, and five daily values', async () => {
    const site = await seedSite({ timeZone: 'Africa/Cairo' });

    const { hours, daily } = await callAsGuest('getConditions', { siteId: site.id });

    expect(hours[0].time).toBe(Date.parse('2027-03-10T00:00+02:00'));
    expect([hours.length, daily.length]).toEqual([6 * 24, 5]);
  });

  it.each([
    [29, 1],
    [30, 2],
  ])('has called the source after %d minutes %d time(s)', async (minuteCount, expectedCallCount) => {
    const { services, fetchForecast, getCurrentTime } = createContext();
    const site = await seedSite();
    await getConditions(services, null, { siteId: site.id });

    getCurrentTime.mockReturnValue(START_TIME + minuteCount * MINUTE_MS);
    await getConditions(services, null, { siteId: site.id });

    expect(fetchForecast).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('bypasses the cache after the site moves', async () => {
    const { services, fetchForecast } = createContext();
    const site = await seedSite();
    await getConditions(services, null, { siteId: site.id });

    await seedSite({ id: site.id, lat: 36, lng: 14.3 });
    await getConditions(services, null, { siteId: site.id });

    expect(fetchForecast.mock.lastCall[0].position).toEqual({ lat: 36, lng: 14.3 });
  });

  it.each([
    ['fails', () => Promise.reject(new Error('HTTP 503'))],
    ['never responds', () => new Promise<never>(() => {})],
  ])('rejects and caches nothing when the source %s', async (_description, respond) => {
    const { services, fetchForecast } = createContext();
    const input = { siteId: (await seedSite()).id };
    fetchForecast.mockImplementationOnce(respond);

    await expect(getConditions(services, null, input)).rejects.toMatchObject({
      code: 'conditions_unavailable',
    });
    await expect(getConditions(services, null, input)).resolves.toMatchObject(input);
  });

  it('rejects when the deployment has no source', async () => {
    const site = await seedSite();

    const result = getConditions(createTestServices({ conditionsSource: null }), null, { siteId: site.id });

    await expect(result).rejects.toMatchObject({ code: 'conditions_unavailable' });
  });

  it('does not call the source past the rate limit for all users', async () => {
    const context = createContext();
    const site = await seedSite();
    await exhaustSourceLimit(context);

    const result = getConditions(context.services, null, { siteId: site.id });

    await expect(result).rejects.toMatchObject({ code: 'conditions_unavailable' });
    expect(context.fetchForecast).not.toHaveBeenCalled();
  });
});

describe('getCurrentConditions', () => {
  it('returns the current hour and the next', async () => {
    const site = await seedSite();

    const [{ hours }] = await callAsGuest('getCurrentConditions', { siteIds: [site.id] });

    expect(hours.map(({ time }) => time)).toEqual([
      Date.parse('2027-03-10T08:00Z'),
      Date.parse('2027-03-10T09:00Z'),
    ]);
  });

  it('omits missing, hidden and repeated sites', async () => {
    const [site, hiddenSite] = await Promise.all([seedSite(), seedSite({ hidden: true })]);

    const conditions = await callAsGuest('getCurrentConditions', {
      siteIds: [site.id, 'missing', hiddenSite.id, site.id],
    });

    expect(conditions).toMatchObject([{ siteId: site.id }]);
  });

  it('returns the other sites when the source fails for one', async () => {
    const { services, fetchForecast } = createContext();
    const sites = await Promise.all(range(3).map(() => seedSite()));
    fetchForecast.mockRejectedValueOnce(new Error('HTTP 503'));

    const conditions = await getCurrentConditions(services, null, { siteIds: sites.map(({ id }) => id) });

    expect(conditions).toHaveLength(2);
  });

  it('returns cached sites past the rate limit', async () => {
    const context = createContext();
    const [cachedSite, otherSite] = await Promise.all([seedSite(), seedSite()]);
    await getConditions(context.services, null, { siteId: cachedSite.id });
    context.getCurrentTime.mockReturnValue(START_TIME + MINUTE_MS);
    await exhaustSourceLimit(context);

    const conditions = await getCurrentConditions(context.services, null, {
      siteIds: [cachedSite.id, otherSite.id],
    });

    expect(conditions).toMatchObject([{ siteId: cachedSite.id }]);
  });

  it.each([0, 11])('rejects a request for %d sites', async (siteCount) => {
    const result = callAsGuest('getCurrentConditions', { siteIds: range(siteCount).map(String) });

    await expect(result).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

describe('getTides', () => {
  it('returns the nearest station without a conditions source', async () => {
    const site = await seedSite({ lat: 36.61, lng: -121.89, timeZone: 'America/Los_Angeles' });

    const tides = await getTides(createTestServices({ conditionsSource: null }), null, { siteId: site.id });

    expect(tides?.station.name).toBe('Monterey');
  });
});

describe.each(['getConditions', 'getTides'])('%s', (name) => {
  it('rejects a hidden site', async () => {
    const site = await seedSite({ hidden: true });

    await expect(callAsGuest(name, { siteId: site.id })).rejects.toMatchObject({ code: 'not_found' });
  });
});
