import { z } from 'zod';

import type { CallableContract } from '../callableContract';
import { idSchema, requestIdSchema } from '../schemas';
import type { Site } from './site';
import { siteFieldsSchema } from './siteSchemas';

/**
 * The site's geohash as the app last saw it. If a call fails after its write, the retry finds the site
 * already moved or deleted, and needs this to take the old pin off the map.
 */
const previousGeohashSchema = z
  .string()
  .regex(/^[0-9b-hjkmnp-z]{10}$/)
  .nullish();

const saveSiteInputSchema = z.strictObject({
  /** Null creates a site. */
  siteId: idSchema.nullable(),
  previousGeohash: previousGeohashSchema,
  requestId: requestIdSchema,
  fields: siteFieldsSchema,
});
const deleteSiteInputSchema = z.strictObject({ siteId: idSchema, previousGeohash: previousGeohashSchema });

export type SaveSiteInput = z.infer<typeof saveSiteInputSchema>;
export type DeleteSiteInput = z.infer<typeof deleteSiteInputSchema>;

export const saveSiteContract: CallableContract<SaveSiteInput, Site> = {
  name: 'saveSite',
  inputSchema: saveSiteInputSchema,
};

export const deleteSiteContract: CallableContract<DeleteSiteInput, void> = {
  name: 'deleteSite',
  inputSchema: deleteSiteInputSchema,
};
