import { BEACON_DURATION_MS, isPlannedTimeInRange } from '@reefcall/core/beacons/beacon';
import { beaconNoteSchema } from '@reefcall/core/beacons/contracts';
import { getTimeOfDay, getWallClock } from '@reefcall/core/events/wallClock';
import { locationChoiceSchema } from '@reefcall/core/geo/locationChoice';
import { HOUR_MS, MINUTE_MS } from '@reefcall/core/time/durations';
import { range } from 'es-toolkit';
import { z } from 'zod';

const MIN_LEAD_TIME_MS = 15 * MINUTE_MS;
/** From 07:00 to 21:00. */
const SUGGESTED_HOURS = range(7, 22);

export const beaconFormSchema = z.object({
  location: locationChoiceSchema,
  plannedAt: z
    .number()
    .refine((time) => isPlannedTimeInRange(time, Date.now()), 'Choose a time in the next 24 hours'),
  note: beaconNoteSchema,
});

export type BeaconFormValues = z.infer<typeof beaconFormSchema>;

function getClockTime(time: number, timeZone: string): { hour: number; minute: number } {
  const [hour, minute] = getTimeOfDay(getWallClock(time, timeZone)).split(':');
  return { hour: Number(hour), minute: Number(minute) };
}

/** Returns the usual diving hours of `timeZone` within the next 24, earliest first. */
export function getSuggestedTimes(currentTime: number, timeZone: string): number[] {
  const earliestTime = Math.ceil((currentTime + MIN_LEAD_TIME_MS) / MINUTE_MS) * MINUTE_MS;
  const { minute } = getClockTime(earliestTime, timeZone);
  const firstTime = minute === 0 ? earliestTime : earliestTime + HOUR_MS - minute * MINUTE_MS;
  return range(firstTime, currentTime + BEACON_DURATION_MS, HOUR_MS).filter((time) =>
    SUGGESTED_HOURS.includes(getClockTime(time, timeZone).hour),
  );
}
