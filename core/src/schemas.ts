import { z } from 'zod';

import type { Range } from './limits';

/** A document id. It cannot contain `/` or match Firestore's reserved `__name__` form. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,256}$/);

/** A client-generated id that makes a create idempotent. */
export const requestIdSchema = z.string().regex(/^[\w-]{8,64}$/);

const LATITUDE_MESSAGE = 'Enter a latitude from −90 to 90';
const LONGITUDE_MESSAGE = 'Enter a longitude from −180 to 180';

export const positionSchema = z.strictObject({
  lat: z.number(LATITUDE_MESSAGE).min(-90, LATITUDE_MESSAGE).max(90, LATITUDE_MESSAGE),
  lng: z.number(LONGITUDE_MESSAGE).min(-180, LONGITUDE_MESSAGE).max(180, LONGITUDE_MESSAGE),
});

/** Returns a schema for trimmed text. It counts UTF-16 code units, as the Firestore rules do. */
export function createTextSchema({ min, max }: Range): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => text.length >= min, min === 1 ? 'Fill this in' : `Enter at least ${min} characters`)
    .refine((text) => text.length <= max, `Use at most ${max.toLocaleString('en-GB')} characters`);
}
