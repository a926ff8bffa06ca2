import type { DiveEvent } from './event';
import { getReminderTime } from './reminders';

/** `rsvps/{eventId}_{userId}`. */
export interface Rsvp {
  id: string;
  eventId: string;
  userId: string;
  status: 'going' | 'cancelled';
  /** Copies of the event's times, so that reminders and a user's upcoming events are one query each. */
  startAt: number;
  endAt: number;
  reminderSent: boolean;
  createdAt: number;
}

export function getRsvpId(eventId: string, userId: string): string {
  return `${eventId}_${userId}`;
}

/** Returns the RSVP of a user who joins at `now`. One who joins after the reminder time gets no reminder. */
export function createRsvp(event: DiveEvent, userId: string, now: number): Rsvp {
  return {
    id: getRsvpId(event.id, userId),
    eventId: event.id,
    userId,
    status: 'going',
    startAt: event.startAt,
    endAt: event.endAt,
    reminderSent: now > getReminderTime(event),
    createdAt: now,
  };
}
