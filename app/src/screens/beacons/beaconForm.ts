import { BEACON_DURATION_MS, isPlannedTimeInRange } from '@reefcall/core/beacons/beacon';
import { beaconNoteSchema } from '@reefcall/core/beacons/contracts';
import { locationChoiceSchema } from '@reefcall/core/geo/locationChoice';
import { HOUR_MS, MINUTE_MS } from '@reefcall/core/time/durations';
import { getHours } from 'date-fns/getHours';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import { range } from 'es-toolkit';
import { z } from 'zod';

const MIN_LEAD_TIME_MS = 15 * MINUTE_MS;
/** From 07:00 to 21:00 on the phone's clock. */
const SUGGESTED_HOURS = range(7, 22);

export const beaconFormSchema = z.object({
  location: locationChoiceSchema,
  plannedAt: z
    .number()
    .refine((time) => isPlannedTimeInRange(time, Date.now()), 'Choose a time in the next 24 hours'),
  note: beaconNoteSchema,
});

export type BeaconFormValues = z.infer<typeof beaconFormSchema>;

/** Returns the usual diving hours within the next 24, earliest first. */
export function getSuggestedTimes(currentTime: number): number[] {
  const firstTime = roundToNearestHours(currentTime + MIN_LEAD_TIME_MS, { roundingMethod: 'ceil' }).getTime();
  return range(firstTime, currentTime + BEACON_DURATION_MS, HOUR_MS).filter((time) =>
    SUGGESTED_HOURS.includes(getHours(time)),
  );
}
