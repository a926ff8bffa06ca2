export interface CalendarEntry {
  title: string;
  startAt: number;
  endAt: number;
  /** An IANA time zone. */
  timeZone: string;
  location: string;
  notes: string;
}

/** Android does not report what the user did in its calendar app, so there the result is `unknown`. */
export type CalendarResult = 'saved' | 'cancelled' | 'unknown' | 'permission_denied';

export interface CalendarService {
  /** Opens the system's event editor, filled in with `entry`. */
  addEntry(entry: CalendarEntry): Promise<CalendarResult>;
}
