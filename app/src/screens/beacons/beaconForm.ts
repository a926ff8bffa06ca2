import { BEACON_DURATION_MS, isPlannedTimeInRange } from '@reefcall/core/beacons/beacon';
import { beaconNoteSchema } from '@reefcall/core/beacons/contracts';
import type { Position } from '@reefcall/core/geo/position';
import type { Site } from '@reefcall/core/sites/site';
import { HOUR_MS, MINUTE_MS } from '@reefcall/core/time/durations';
import { getHours, roundToNearestHours } from 'date-fns';
import { range } from 'es-toolkit';
import { z } from 'zod';

/** A site, or the phone's position on the privacy grid. */
export type BeaconLocation = { site: Site } | { site: null; position: Position };

const MIN_LEAD_TIME_MS = 15 * MINUTE_MS;
/** From 07:00 to 21:00 on the phone's clock. */
const SUGGESTED_HOURS = range(7, 22);

export const beaconFormSchema = z.object({
  location: z.custom<BeaconLocation>(Boolean, 'Choose a site or your current position'),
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
