import { tzOffset } from '@date-fns/tz';
import { AppError } from '@reefcall/core/errors';
import type { DiveEvent } from '@reefcall/core/events/event';
import type { Schedule } from '@reefcall/core/events/schedule';
import { getWallClock, parseAsUtc, type WallClock } from '@reefcall/core/events/wallClock';
import { DAY_MS, MINUTE_MS } from '@reefcall/core/time/durations';

export type EventTimes = Pick<DiveEvent, 'startAt' | 'endAt'>;

/** A time that a clock change repeats is the earlier instant. A time that it skips moves forward by the gap. */
function convertWallClock(wallClock: WallClock, timeZone: string): number {
  const utcTime = parseAsUtc(wallClock);
  const applyOffsetAt = (time: number): number => utcTime - tzOffset(timeZone, new Date(time)) * MINUTE_MS;
  const withOffsetBefore = applyOffsetAt(utcTime - DAY_MS);
  const withOffsetAfter = applyOffsetAt(utcTime + DAY_MS);
  const match = [withOffsetBefore, withOffsetAfter].find(
    (time) => getWallClock(time, timeZone) === wallClock,
  );
  return match ?? withOffsetBefore;
}

/** Returns the instants at which the clocks in `timeZone` show `start` and `end`. */
export function convertSchedule({ start, end }: Schedule, timeZone: string): EventTimes {
  const startAt = convertWallClock(start, timeZone);
  const endAt = convertWallClock(end, timeZone);
  // A skipped start can move past the end. The event then keeps its duration.
  return { startAt, endAt: endAt > startAt ? endAt : startAt + parseAsUtc(end) - parseAsUtc(start) };
}

export function assertFutureStart({ startAt }: EventTimes, now: number): void {
  if (startAt <= now) throw new AppError('event_start_in_past', `startAt=${startAt} is not after now=${now}`);
}
