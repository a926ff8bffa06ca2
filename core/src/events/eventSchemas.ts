import { z } from 'zod';

import { NUMBER_LIMITS, TEXT_LIMITS, type Range } from '../limits';
import { createTextSchema, idSchema, positionSchema } from '../schemas';
import { EVENT_TYPES } from './event';
import { getDayCount } from './schedule';

const { eventCapacity, eventDayCount, occurrenceCount } = NUMBER_LIMITS;

function createIntegerSchema({ min, max }: Range, message: string): z.ZodNumber {
  return z
    .number(message)
    .refine((value) => Number.isInteger(value) && value >= min && value <= max, message);
}

const DATE_MESSAGE = 'Choose a date and a time';

// The pattern excludes the `Z` suffix that `local` permits, and years that Firestore cannot store.
const wallClockSchema = z.iso
  .datetime({ local: true, precision: z.TimePrecision.Minute, error: DATE_MESSAGE })
  .regex(/^2.*\d$/, DATE_MESSAGE);

export const scheduleSchema = z
  .strictObject({ start: wallClockSchema, end: wallClockSchema })
  .refine(({ start, end }) => end > start, { path: ['end'], error: 'The end must be after the start' })
  .refine((schedule) => getDayCount(schedule) <= eventDayCount.max, {
    path: ['end'],
    error: `An event can last at most ${eventDayCount.max} days`,
  });

export const capacitySchema = createIntegerSchema(
  eventCapacity,
  `Enter a whole number from ${eventCapacity.min} to ${eventCapacity.max.toLocaleString('en-GB')}`,
);

export const occurrenceCountSchema = createIntegerSchema(
  occurrenceCount,
  `A weekly series can have up to ${occurrenceCount.max} dates`,
);

const venueNameSchema = createTextSchema(TEXT_LIMITS.locationName);

const locationSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('site'), siteId: idSchema }),
  z.strictObject({ kind: z.literal('venue'), name: venueNameSchema, position: positionSchema }),
]);
export type EventLocationInput = z.infer<typeof locationSchema>;

const itineraryTextSchema = z.strictObject({
  title: createTextSchema(TEXT_LIMITS.itineraryTitle),
  notes: createTextSchema(TEXT_LIMITS.itineraryNotes),
});

/** What the organiser enters for one occurrence. */
export const eventDetailsSchema = z
  .strictObject({
    type: z.enum(EVENT_TYPES, 'Choose a type'),
    title: createTextSchema(TEXT_LIMITS.eventTitle),
    description: createTextSchema(TEXT_LIMITS.eventDescription),
    location: locationSchema,
    schedule: scheduleSchema,
    itinerary: z.array(itineraryTextSchema),
    capacity: capacitySchema.nullable(),
    groupId: idSchema.nullable(),
  })
  .refine(({ itinerary, schedule }) => itinerary.length <= getDayCount(schedule), {
    path: ['itinerary'],
    error: 'The itinerary has more days than the event',
  });
export type EventDetails = z.infer<typeof eventDetailsSchema>;

/** Which occurrences of a series an edit or a cancellation applies to. */
export const seriesScopeSchema = z.enum(['occurrence', 'following']);
export type SeriesScope = z.infer<typeof seriesScopeSchema>;
