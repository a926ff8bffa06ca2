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
