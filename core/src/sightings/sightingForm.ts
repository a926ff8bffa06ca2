import { pick } from 'es-toolkit';
import { z } from 'zod';

import { locationChoiceSchema, type LocationChoice } from '../geo/locationChoice';
import { NUMBER_LIMITS, TEXT_LIMITS } from '../limits';
import { createTextSchema } from '../schemas';
import { getDiveDate } from '../time/calendarDate';
import { createOptionalLengthSchema, formatLengthInput } from '../units/lengthInput';
import type { UnitSystem } from '../units/units';
import { getSightingDate, type SightingContent, type SightingLocation } from './sighting';
import type { Taxon } from './taxon';

export interface SightingFormValues {
  photoUri: string | null;
  species: Taxon | null;
  location: LocationChoice | null;
  seenAt: number;
  /** Text in the form's units. */
  depth: string;
  note: string;
}

export interface SightingFormOutput {
  photoUri: string;
  content: SightingContent;
}

function convertToLocation(choice: LocationChoice): SightingLocation {
  if (choice.site === null) return { siteId: null, siteName: null, ...choice.position };
  const { id, name, lat, lng } = choice.site;
  return { siteId: id, siteName: name, lat, lng };
}

function convertToChoice({ siteId, siteName, lat, lng }: SightingLocation): LocationChoice {
  if (siteId === null || siteName === null) return { site: null, position: { lat, lng } };
  return { site: { id: siteId, name: siteName, lat, lng } };
}

export function createSightingFormSchema(
  units: UnitSystem,
  timeZone: string,
): z.ZodType<SightingFormOutput, SightingFormValues> {
  return z
    .object({
      photoUri: z.string().nullable().pipe(z.string('Add a photo')),
      species: z.custom<Taxon | null>().pipe(z.custom<Taxon>(Boolean, 'Choose or type a species')),
      location: z.custom<LocationChoice | null>().pipe(locationChoiceSchema),
      seenAt: z
        .number()
        .refine(
          (time) => getDiveDate(time, timeZone) <= getDiveDate(Date.now(), timeZone),
          'Choose today or an earlier date',
        ),
      depth: createOptionalLengthSchema({
        quantityName: 'depth',
        rangeM: NUMBER_LIMITS.sightingDepthM,
        units,
      }),
      note: createTextSchema(TEXT_LIMITS.sightingNote),
    })
    .transform(({ photoUri, species, location, seenAt, depth, note }) => ({
      photoUri,
      content: {
        ...species,
        ...convertToLocation(location),
        seenAt,
        diveDate: getDiveDate(seenAt, timeZone),
        depthM: depth,
        note,
      },
    }));
}

export function createEmptySightingValues(seenAt: number): SightingFormValues {
  return { photoUri: null, species: null, location: null, seenAt, depth: '', note: '' };
}

export function createSightingValues(
  { photoUri, content }: SightingFormOutput,
  units: UnitSystem,
  timeZone: string,
): SightingFormValues {
  // The form shows `seenAt` in `timeZone`, where it can be on another date than the one that was chosen.
  const dateOffsetMs = getSightingDate(content, timeZone) - getDiveDate(content.seenAt, timeZone);
  return {
    photoUri,
    species: pick(content, ['taxonId', 'taxonName', 'commonName']),
    location: convertToChoice(content),
    seenAt: content.seenAt + dateOffsetMs,
    depth: formatLengthInput(content.depthM, units),
    note: content.note,
  };
}

/** The date and the location have defaults, so they alone do not make a draft. */
export function hasDraftContent({ photoUri, species, depth, note }: SightingFormValues): boolean {
  return photoUri !== null || species !== null || depth !== '' || note !== '';
}
