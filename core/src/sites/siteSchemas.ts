import { z } from 'zod';

import { NUMBER_LIMITS, TEXT_LIMITS } from '../limits';
import { createTextSchema, positionSchema } from '../schemas';
import { type Site, SITE_DIFFICULTIES, SITE_ENTRIES } from './site';

export const siteNameSchema = createTextSchema(TEXT_LIMITS.siteName);
export const siteDescriptionSchema = createTextSchema(TEXT_LIMITS.siteDescription);
export const siteDepthSchema = z.number().min(NUMBER_LIMITS.siteDepthM.min).max(NUMBER_LIMITS.siteDepthM.max);
export const siteDifficultySchema = z.literal(SITE_DIFFICULTIES, 'Choose a difficulty');
export const siteEntrySchema = z.enum(SITE_ENTRIES, 'Choose shore or boat');

export const DEPTH_ORDER_MESSAGE = 'Cannot be deeper than the max depth';

export function hasOrderedDepths({ minDepthM, maxDepthM }: Pick<Site, 'minDepthM' | 'maxDepthM'>): boolean {
  return minDepthM === null || maxDepthM === null || minDepthM <= maxDepthM;
}

/** The fields of a community site that its creator enters. */
export const siteFieldsSchema = positionSchema
  .extend({
    name: siteNameSchema,
    minDepthM: siteDepthSchema.nullable(),
    maxDepthM: siteDepthSchema,
    difficulty: siteDifficultySchema,
    entry: siteEntrySchema,
    description: siteDescriptionSchema,
  })
  .refine(hasOrderedDepths, { path: ['minDepthM'], error: DEPTH_ORDER_MESSAGE });

export type SiteFields = z.infer<typeof siteFieldsSchema>;
