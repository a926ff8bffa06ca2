import { AppError } from '../errors';
import { DAY_MS } from '../time/durations';
import type { DiveEvent } from './event';
import { assertActive, isBoosted } from './eventState';

export const BOOST_DAY_COUNT = 7;

/** `boosts/{hash of purchaseTransactionId}`. `userId` is the buyer, or null after account removal. */
export interface Boost {
  id: string;
  eventId: string;
  userId: string | null;
  purchaseTransactionId: string;
  startsAt: number;
  endsAt: number;
}

/** Returns the end of a Boost that starts at `startsAt`: 7 days later, or `event.endAt` if that is earlier. */
export function getBoostEnd(event: DiveEvent, startsAt: number): number {
  return Math.min(startsAt + BOOST_DAY_COUNT * DAY_MS, event.endAt);
}

/** The app calls this before a payment and the server calls it again before it creates the Boost. */
export function assertBoostable(event: DiveEvent, now: number): void {
  assertActive(event, now);
  if (isBoosted(event, now)) {
    throw new AppError('boost_already_active', `events/${event.id} has boostedUntil=${event.boostedUntil}`);
  }
}
