import { z } from 'zod';

import type { CallableContract } from '../callableContract';
import { idSchema, requestIdSchema } from '../schemas';
import type { Site } from './site';
import { siteFieldsSchema } from './siteSchemas';

const saveSiteInputSchema = z.strictObject({
  /** Null creates a site. */
  siteId: idSchema.nullable(),
  requestId: requestIdSchema,
  fields: siteFieldsSchema,
});
const deleteSiteInputSchema = z.strictObject({ siteId: idSchema });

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
