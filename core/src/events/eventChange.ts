/** `eventChanges/{id}`: an edit or a cancellation. It exists until the attendees have been notified. */
export interface EventChange {
  id: string;
  type: 'event_cancelled' | 'event_changed';
  /** One event, or dates of one series in order. */
  eventIds: string[];
}
