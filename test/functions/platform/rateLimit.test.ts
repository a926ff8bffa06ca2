import { AppError } from '@reefcall/core/errors';
import { DAY_MS } from '@reefcall/core/time/durations';
import {
  consumeRateLimit,
  getRateLimitCollection,
  runWithRateLimit,
} from '@reefcall/functions/platform/rateLimit';

import { createTestServices } from '../../support/testServices';

const START_TIME = Date.UTC(2027, 2, 1);
const USAGE = { limitName: 'beacons', userId: 'user' } as const;
const REFUSAL = new AppError('permission_denied', 'The test refuses this call');
const services = createTestServices({ getCurrentTime: () => START_TIME });

const acceptCall = () => Promise.resolve();
const refuseCall = () => Promise.reject(REFUSAL);

/** Every call has the same `requestId`. */
function runCall(operation, authorize = acceptCall) {
  return runWithRateLimit(services, { ...USAGE, requestId: 'request' }, authorize, operation);
}

async function readRequestCount() {
  const snapshot = await getRateLimitCollection(services).doc('beacons_user').get();
  return snapshot.data()?.requests.length ?? 0;
}

it.each([
  [10, 1],
  [11, 2],
])('counts a call and %d retries as %d requests', async (retryCount, expectedCount) => {
  for (let callIndex = 0; callIndex <= retryCount; callIndex += 1) await runCall(acceptCall);

  expect(await readRequestCount()).toBe(expectedCount);
});

describe('a full window', () => {
  beforeEach(() => consumeRateLimit(services, { ...USAGE, requestCount: 5 }));

  it('rejects the next request', async () => {
    await expect(runCall(acceptCall)).rejects.toMatchObject({ code: 'rate_limit_beacons' });
  });

  it('accepts a request once windowMs has passed', async () => {
    const laterServices = createTestServices({ getCurrentTime: () => START_TIME + DAY_MS });

    await expect(consumeRateLimit(laterServices, USAGE)).resolves.toBeUndefined();
  });

  it('does not limit another user', async () => {
    await expect(consumeRateLimit(services, { ...USAGE, userId: 'other' })).resolves.toBeUndefined();
  });

  it('reports a failed authorization before the limit', async () => {
    await expect(runCall(acceptCall, refuseCall)).rejects.toBe(REFUSAL);
  });
});

it('accepts a retry of the request that filled the window', async () => {
  await consumeRateLimit(services, { ...USAGE, requestCount: 4 });
  await runCall(acceptCall);

  await runCall(acceptCall);

  expect(await readRequestCount()).toBe(5);
});

it('does not count a request that the handler refuses', async () => {
  await expect(runCall(refuseCall)).rejects.toBe(REFUSAL);

  expect(await readRequestCount()).toBe(0);
});

it('does not count an unauthorized request', async () => {
  await expect(runCall(acceptCall, refuseCall)).rejects.toBe(REFUSAL);

  expect(await readRequestCount()).toBe(0);
});

it('counts a refused request whose concurrent retry succeeds', async () => {
  await expect(runCall(() => runCall(acceptCall).then(refuseCall))).rejects.toBe(REFUSAL);

  expect(await readRequestCount()).toBe(1);
});

it('counts a successful request whose retry is refused', async () => {
  await runCall(acceptCall);

  await expect(runCall(refuseCall)).rejects.toBe(REFUSAL);

  expect(await readRequestCount()).toBe(1);
});

it('does not count a refused request whose concurrent retry is refused', async () => {
  await expect(runCall(() => runCall(refuseCall))).rejects.toBe(REFUSAL);

  expect(await readRequestCount()).toBe(0);
});
