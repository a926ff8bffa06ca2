import { DAY_MS } from '@reefcall/core/time/durations';
import { range } from 'es-toolkit';

import { serializeCache } from './cacheSerialization';

const CURRENT_TIME = Date.UTC(2027, 2, 1);
const ANDROID_ENTRY_LIMIT_BYTES = 2 * 1024 * 1024;
const LARGE_DATA = 'x'.repeat(800_000);

function buildQuery(
  queryHash: string,
  { ageMs = 0, data = LARGE_DATA, isUserData = false, status = 'success' },
) {
  return {
    queryHash,
    queryKey: [queryHash],
    meta: { isUserData },
    state: { data, status, dataUpdatedAt: CURRENT_TIME - ageMs },
  };
}

function serializeQueries(queries) {
  return serializeCache({ buster: '', timestamp: CURRENT_TIME, clientState: { mutations: [], queries } });
}

function getSavedHashes(queries) {
  return JSON.parse(serializeQueries(queries)).clientState.queries.map(({ queryHash }) => queryHash);
}

it("stays within Android's entry limit with multi-byte text", () => {
  const queries = range(3000).map((index) => buildQuery(String(index), { data: '海'.repeat(500) }));

  expect(Buffer.byteLength(serializeQueries(queries))).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
});

it('evicts the oldest query first', () => {
  const queries = [
    buildQuery('oldest', { ageMs: 3 }),
    buildQuery('newest', { ageMs: 1 }),
    buildQuery('middle', { ageMs: 2 }),
  ];

  expect(getSavedHashes(queries)).toEqual(['newest', 'middle']);
});

it("evicts browsing data before the user's older data", () => {
  const queries = [
    buildQuery('newest', { ageMs: 1 }),
    buildQuery('middle', { ageMs: 2 }),
    buildQuery('logbook', { ageMs: 3, isUserData: true }),
  ];

  expect(getSavedHashes(queries)).toEqual(['logbook', 'newest']);
});

it('keeps a query for 14 days', () => {
  const queries = [
    buildQuery('day 13', { ageMs: 13 * DAY_MS }),
    buildQuery('day 14', { ageMs: 14 * DAY_MS }),
  ];

  expect(getSavedHashes(queries)).toEqual(['day 13']);
});

it('saves the data of a query whose refetch failed', () => {
  const { clientState } = JSON.parse(
    serializeQueries([buildQuery('events', { status: 'error', data: 'list' })]),
  );

  expect(clientState.queries).toMatchObject([{ state: { status: 'success', data: 'list' } }]);
});

it.each([{ data: 'new list' }, { dataUpdatedAt: CURRENT_TIME - 1 }, { isInvalidated: true }])(
  'saves a change of %j to a query that was saved before',
  (change) => {
    const query = buildQuery('events', { data: 'list' });
    serializeQueries([query]);

    const { clientState } = JSON.parse(
      serializeQueries([{ ...query, state: { ...query.state, ...change } }]),
    );

    expect(clientState.queries).toMatchObject([{ state: change }]);
  },
);
