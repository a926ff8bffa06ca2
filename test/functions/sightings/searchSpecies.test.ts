import { RATE_LIMITS } from '@reefcall/core/limits';
import { DAY_MS } from '@reefcall/core/time/durations';
import { consumeRateLimit } from '@reefcall/functions/platform/rateLimit';
import { MAX_DAILY_REQUEST_COUNT } from '@reefcall/functions/sightings/dailyQuota';
import { searchSpecies, SPECIES_CACHE_TTL_MS } from '@reefcall/functions/sightings/searchSpecies';

import { getTestFirestore } from '../../support/testFirebase';
import { createTestServices } from '../../support/testServices';

const NOW = Date.parse('2027-03-12T10:00Z');
const TAXA = [{ taxonId: 47459, taxonName: 'Octopus', commonName: 'octopuses' }];
const searchTaxa = jest.fn();

beforeEach(() => searchTaxa.mockReset().mockResolvedValue(TAXA));

function createServices(time = NOW) {
  return createTestServices({ speciesSource: { searchTaxa }, getCurrentTime: () => time });
}

function runSearch(searchText: string, time?: number) {
  return searchSpecies(createServices(time), { id: 'sofia' }, { searchText });
}

function exhaustLimit(limitName: 'speciesSearches' | 'speciesSource', userId: string | null) {
  return consumeRateLimit(createServices(), {
    limitName,
    userId,
    requestCount: RATE_LIMITS[limitName].maxCount,
  });
}

it('returns a cached result regardless of case and spacing', async () => {
  await runSearch('Day  Octopus');

  expect(await runSearch('day octopus')).toEqual(TAXA);
  expect(searchTaxa.mock.calls).toEqual([['day octopus']]);
});

it('calls the source again at expiresAt', async () => {
  await runSearch('octopus');

  await runSearch('octopus', NOW + SPECIES_CACHE_TTL_MS);

  expect(searchTaxa).toHaveBeenCalledTimes(2);
});

it('stores neither the user nor the text in the cache', async () => {
  await runSearch('octopus');

  const { docs } = await getTestFirestore().collection('speciesCache').get();

  expect(docs.map((document) => Object.keys(document.data()).sort())).toEqual([['expiresAt', 'taxa']]);
});

it('does not cache a failure', async () => {
  searchTaxa.mockRejectedValueOnce(new Error('status=500'));
  await expect(runSearch('octopus')).rejects.toThrow('status=500');

  expect(await runSearch('octopus')).toEqual(TAXA);
});

describe.each([
  ['speciesSearches', 'sofia'],
  ['speciesSource', null],
] as const)('at the %s limit', (limitName, userId) => {
  it('rejects an uncached search without calling the source', async () => {
    await exhaustLimit(limitName, userId);

    await expect(runSearch('octopus')).rejects.toMatchObject({ code: `rate_limit_${limitName}` });
    expect(searchTaxa).not.toHaveBeenCalled();
  });

  it('returns a cached result', async () => {
    await runSearch('octopus', NOW - DAY_MS);
    await exhaustLimit(limitName, userId);

    expect(await runSearch('octopus')).toEqual(TAXA);
  });
});

describe('after the last request of the daily quota', () => {
  beforeEach(async () => {
    await getTestFirestore()
      .doc('rateLimits/speciesSource_2027-03-12')
      .set({ requestCount: MAX_DAILY_REQUEST_COUNT - 1 });
    await runSearch('turtle');
  });

  it('rejects an uncached search', async () => {
    await expect(runSearch('octopus')).rejects.toMatchObject({ code: 'species_unavailable' });
  });

  it('calls the source again on the next day', async () => {
    expect(await runSearch('octopus', NOW + DAY_MS)).toEqual(TAXA);
  });
});
