import { z } from 'zod';

import { formatPosition, parsePosition } from '../geo/coordinateText';
import type { Position } from '../geo/position';
import { NUMBER_LIMITS } from '../limits';
import { positionSchema } from '../schemas';
import { createLengthSchema, createOptionalLengthSchema, formatLengthInput } from '../units/lengthInput';
import type { UnitSystem } from '../units/units';
import type { Site, SiteDifficulty, SiteEntry } from './site';
import {
  DEPTH_ORDER_MESSAGE,
  hasOrderedDepths,
  siteDescriptionSchema,
  siteDifficultySchema,
  siteEntrySchema,
  type SiteFields,
  siteNameSchema,
} from './siteSchemas';

/** What the form starts from: a stored site, or the result of `createSiteDraft`. */
export type SiteDraft = Pick<Site, keyof SiteFields>;

/** Depths are text in the user's units. */
export interface SiteFormValues {
  coordinates: string;
  name: string;
  minDepth: string;
  maxDepth: string;
  difficulty: SiteDifficulty | null;
  entry: SiteEntry | null;
  description: string;
}

const COORDINATES_MESSAGE = 'Enter latitude then longitude, like 27.9612, 34.4401 or N27 57.672 E34 26.406';

export const coordinatesSchema = z
  .string()
  .transform(parsePosition)
  .pipe(z.object(positionSchema.shape, COORDINATES_MESSAGE));

export function createSiteDraft({ lat, lng }: Position): SiteDraft {
  return {
    lat,
    lng,
    name: '',
    minDepthM: null,
    maxDepthM: null,
    difficulty: null,
    entry: null,
    description: '',
  };
}

export function getSiteFormValues(draft: SiteDraft, units: UnitSystem): SiteFormValues {
  return {
    coordinates: formatPosition(draft),
    name: draft.name,
    minDepth: formatLengthInput(draft.minDepthM, units),
    maxDepth: formatLengthInput(draft.maxDepthM, units),
    difficulty: draft.difficulty,
    entry: draft.entry,
    description: draft.description,
  };
}

/** Parses a field with `schema`. The field shows a rounded value, so unchanged text gives `exactValue`. */
function createRoundedFieldSchema<Value>(
  schema: z.ZodType<Value, string>,
  initialText: string,
  exactValue: Value | null,
): z.ZodType<Value, string> {
  return z.string().transform((text, context): Value => {
    if (text === initialText && exactValue !== null) return exactValue;
    const result = schema.safeParse(text);
    result.error?.issues.forEach(({ message }) => context.addIssue(message));
    return result.success ? result.data : z.NEVER;
  });
}

/** Returns a schema that converts the form's values to the input of `saveSite`. */
export function createSiteFormSchema(
  draft: SiteDraft,
  units: UnitSystem,
): z.ZodType<SiteFields, SiteFormValues> {
  const initialValues = getSiteFormValues(draft, units);
  const depthOptions = { quantityName: 'depth', rangeM: NUMBER_LIMITS.siteDepthM, units };
  const minDepthSchema = createOptionalLengthSchema(depthOptions);
  const maxDepthSchema = createLengthSchema(depthOptions);
  const position = { lat: draft.lat, lng: draft.lng };

  return z
    .object({
      coordinates: createRoundedFieldSchema(coordinatesSchema, initialValues.coordinates, position),
      name: siteNameSchema,
      minDepth: createRoundedFieldSchema(minDepthSchema, initialValues.minDepth, draft.minDepthM),
      maxDepth: createRoundedFieldSchema(maxDepthSchema, initialValues.maxDepth, draft.maxDepthM),
      difficulty: siteDifficultySchema.nullable().pipe(siteDifficultySchema),
      entry: siteEntrySchema.nullable().pipe(siteEntrySchema),
      description: siteDescriptionSchema,
    })
    .transform(({ coordinates, minDepth, maxDepth, ...fields }) => ({
      ...fields,
      ...coordinates,
      minDepthM: minDepth,
      maxDepthM: maxDepth,
    }))
    .refine(hasOrderedDepths, { path: ['minDepth'], error: DEPTH_ORDER_MESSAGE });
}
