import { randomUUID } from 'node:crypto';

import { AppError } from '@reefcall/core/errors';
import { RATE_LIMITS, type RateLimitName } from '@reefcall/core/limits';
import { pull, range } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { ProjectServices } from '../services';
import { getTypedCollection, type TypedCollection } from './collections';

/** A further retry counts as a new request, because after a delete it creates the document again. */
const MAX_FREE_RETRY_COUNT = 10;

interface CountedRequest {
  requestId: string;
  time: number;
  /** How many more calls with this `requestId` are running or have succeeded. The default is 0. */
  retryCount?: number;
}

/** `rateLimits/{limitName}_{userId}`: the requests inside one sliding window. A TTL policy deletes it. */
interface RateLimitWindow {
  id: string;
  userId: string | null;
  requests: CountedRequest[];
  expiresAt: number;
}

interface RateLimitUsage {
  limitName: RateLimitName;
  /** Null counts all users together. */
  userId: string | null;
  /** A retry with the same `requestId` counts once. */
  requestId?: string;
  /** How many requests to count at once. The default is 1. */
  requestCount?: number;
}

export function getRateLimitCollection(services: ProjectServices): TypedCollection<RateLimitWindow> {
  return getTypedCollection(services.firestore, 'rateLimits');
}

function getWindowId({ limitName, userId }: RateLimitUsage): string {
  return `${limitName}_${userId ?? 'all'}`;
}

/** Reads the window of `usage` and returns it with `usage` counted, or throws `rate_limit_{limitName}`. */
export async function prepareWindow(
  services: ProjectServices,
  transaction: Transaction,
  usage: RateLimitUsage,
): Promise<RateLimitWindow> {
  const { limitName, userId, requestId = randomUUID(), requestCount = 1 } = usage;
  const { maxCount, windowMs } = RATE_LIMITS[limitName];
  const time = services.getCurrentTime();
  const snapshot = await transaction.get(getRateLimitCollection(services).doc(getWindowId(usage)));
  const requests = (snapshot.data()?.requests ?? []).filter((request) => request.time > time - windowMs);

  const retriedRequest = requests.find(
    (request) => request.requestId === requestId && (request.retryCount ?? 0) < MAX_FREE_RETRY_COUNT,
  );
  if (retriedRequest) {
    retriedRequest.retryCount = (retriedRequest.retryCount ?? 0) + 1;
  } else if (requests.length + requestCount <= maxCount) {
    requests.push(...range(requestCount).map(() => ({ requestId, time })));
  } else {
    throw new AppError(`rate_limit_${limitName}`, `Exceeded maxCount=${maxCount} in windowMs=${windowMs}`);
  }
  return { id: snapshot.id, userId, requests, expiresAt: time + windowMs };
}

export function writeWindow(
  services: ProjectServices,
  transaction: Transaction,
  window: RateLimitWindow,
): void {
  transaction.set(getRateLimitCollection(services).doc(window.id), window);
}

/** Counts `usage`, or throws `rate_limit_{limitName}`. */
export function consumeRateLimit(services: ProjectServices, usage: RateLimitUsage): Promise<void> {
  return services.firestore.runTransaction(async (transaction) =>
    writeWindow(services, transaction, await prepareWindow(services, transaction, usage)),
  );
}

/** Reverts one call of `usage.requestId`. The request stays counted until every call of it is reverted. */
function revertCall(services: ProjectServices, usage: RateLimitUsage): Promise<void> {
  const reference = getRateLimitCollection(services).doc(getWindowId(usage));
  return services.firestore.runTransaction(async (transaction) => {
    const requests = (await transaction.get(reference)).data()?.requests ?? [];
    const request = requests.findLast(({ requestId }) => requestId === usage.requestId);
    if (request === undefined) return;

    if (request.retryCount) request.retryCount -= 1;
    else pull(requests, [request]);
    transaction.update(reference, { requests });
  });
}

/**
 * Runs `authorize` and then `operation` within a rate limit. A request that either refuses does not count.
 * `authorize` runs during the read of the window, which saves a round trip.
 */
export async function runWithRateLimit<User, Result>(
  services: ProjectServices,
  usage: RateLimitUsage & { requestId: string },
  authorize: () => Promise<User>,
  operation: (user: User) => Promise<Result>,
): Promise<Result> {
  const user = await services.firestore.runTransaction(async (transaction) => {
    const [authorization, window] = await Promise.allSettled([
      authorize(),
      prepareWindow(services, transaction, usage),
    ]);
    if (authorization.status === 'rejected') throw authorization.reason;
    if (window.status === 'rejected') throw window.reason;
    writeWindow(services, transaction, window.value);
    return authorization.value;
  });

  try {
    return await operation(user);
  } catch (error) {
    if (error instanceof AppError) await revertCall(services, usage);
    throw error;
  }
}
