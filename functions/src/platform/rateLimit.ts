import { randomUUID } from 'node:crypto';

import { AppError } from '@reefcall/core/errors';
import { RATE_LIMITS, type RateLimitName } from '@reefcall/core/limits';
import { range } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

import type { ProjectServices } from '../services';
import { getTypedCollection, type TypedCollection } from './collections';

interface CountedRequest {
  requestId: string;
  time: number;
}

/** `rateLimits/{limitName}_{userId}`: the requests inside one sliding window. A TTL policy deletes it. */
interface RateLimitWindow {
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

/** Counts `usage` and returns the newly counted requests, or throws `rate_limit_{limitName}`. */
export function consumeRateLimit(
  services: ProjectServices,
  usage: RateLimitUsage,
): Promise<CountedRequest[]> {
  const { limitName, userId, requestId = randomUUID(), requestCount = 1 } = usage;
  const { maxCount, windowMs } = RATE_LIMITS[limitName];
  const reference = getRateLimitCollection(services).doc(getWindowId(usage));

  return services.firestore.runTransaction(async (transaction) => {
    const time = services.getCurrentTime();
    const storedRequests = (await transaction.get(reference)).data()?.requests ?? [];
    const requests = storedRequests.filter((request) => request.time > time - windowMs);
    if (requests.some((request) => request.requestId === requestId)) return [];
    if (requests.length + requestCount > maxCount) {
      throw new AppError(`rate_limit_${limitName}`, `Exceeded maxCount=${maxCount} in windowMs=${windowMs}`);
    }

    const newRequests = range(requestCount).map(() => ({ requestId, time }));
    transaction.set(reference, {
      userId,
      requests: [...requests, ...newRequests],
      expiresAt: time + windowMs,
    });
    return newRequests;
  });
}

/** Runs `operation` within a rate limit. A request that `operation` refuses does not count. */
export async function runWithRateLimit<Result>(
  services: ProjectServices,
  usage: RateLimitUsage,
  operation: () => Promise<Result>,
): Promise<Result> {
  const countedRequests = await consumeRateLimit(services, usage);
  try {
    return await operation();
  } catch (error) {
    if (error instanceof AppError && countedRequests.length > 0) {
      const reference = getRateLimitCollection(services).doc(getWindowId(usage));
      await reference.update({ requests: FieldValue.arrayRemove(...countedRequests) });
    }
    throw error;
  }
}
