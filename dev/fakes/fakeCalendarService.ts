import type {
  CalendarEntry,
  CalendarResult,
  CalendarService,
} from '@reefcall/app/src/services/calendar/calendarService';

export class FakeCalendarService implements CalendarService {
  /** What the user does in the event editor. */
  result: CalendarResult = 'saved';
  readonly entries: CalendarEntry[] = [];

  addEntry = async (entry: CalendarEntry): Promise<CalendarResult> => {
    if (this.result === 'saved') this.entries.push(entry);
    return this.result;
  };
}
