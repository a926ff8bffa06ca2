import { AppError } from '@reefcall/core/errors';
import { DAY_MS } from '@reefcall/core/time/durations';
import { consumeRateLimit, runWithRateLimit } from '@reefcall/functions/platform/rateLimit';

import { createTestServices } from '../../support/testServices';

const START_TIME = Date.UTC(2027, 2, 1);
const USAGE = { limitName: 'beacons', userId: 'user' } as const;
const services = createTestServices({ getCurrentTime: () => START_TIME });

it('rejects the request after maxCount', async () => {
  await consumeRateLimit(services, { ...USAGE, requestCount: 5 });

  await expect(consumeRateLimit(services, USAGE)).rejects.toMatchObject({ code: 'rate_limit_beacons' });
});

it('accepts a request once windowMs has passed', async () => {
  await consumeRateLimit(services, { ...USAGE, requestCount: 5 });
  const laterServices = createTestServices({ getCurrentTime: () => START_TIME + DAY_MS });

  await expect(consumeRateLimit(laterServices, USAGE)).resolves.toHaveLength(1);
});

it('counts each user separately', async () => {
  await consumeRateLimit(services, { ...USAGE, requestCount: 5 });

  await expect(consumeRateLimit(services, { ...USAGE, userId: 'other' })).resolves.toHaveLength(1);
});

it('does not count a retry with the same requestId', async () => {
  await consumeRateLimit(services, { ...USAGE, requestId: 'request' });

  await expect(consumeRateLimit(services, { ...USAGE, requestId: 'request' })).resolves.toEqual([]);
});

it('does not count a request that the handler refuses', async () => {
  const refusal = new AppError('beacon_already_active', 'The user has an active Beacon');
  await expect(runWithRateLimit(services, USAGE, () => Promise.reject(refusal))).rejects.toBe(refusal);

  await expect(consumeRateLimit(services, { ...USAGE, requestCount: 5 })).resolves.toHaveLength(5);
});
