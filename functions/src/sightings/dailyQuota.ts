import { AppError } from '@reefcall/core/errors';
import { getCalendarDate } from '@reefcall/core/time/calendarDate';
import { DAY_MS } from '@reefcall/core/time/durations';
import type { Transaction } from 'firebase-admin/firestore';

import { getTypedCollection } from '../platform/collections';
import type { ProjectServices } from '../services';

/** The most requests that iNaturalist accepts in a day, from all users together. */
export const MAX_DAILY_REQUEST_COUNT = 10_000;

/** `rateLimits/speciesSource_{date}`. It is a counter, because a sliding window stores every request. */
interface DailyUsage {
  requestCount: number;
  expiresAt: number;
}

/** Counts one request to the species source against the current UTC day, or throws `species_unavailable`. */
export async function consumeDailyQuota(
  { firestore, getCurrentTime }: ProjectServices,
  transaction: Transaction,
): Promise<void> {
  const date = getCalendarDate(getCurrentTime(), 'UTC');
  const reference = getTypedCollection<DailyUsage>(firestore, 'rateLimits').doc(`speciesSource_${date}`);

  const requestCount = (await transaction.get(reference)).data()?.requestCount ?? 0;
  if (requestCount >= MAX_DAILY_REQUEST_COUNT) {
    throw new AppError('species_unavailable', `requestCount=${requestCount} is the quota for date=${date}`);
  }
  transaction.set(reference, { requestCount: requestCount + 1, expiresAt: Date.parse(date) + DAY_MS });
}
