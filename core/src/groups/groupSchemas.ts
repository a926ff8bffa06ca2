import { z } from 'zod';

import { TEXT_LIMITS } from '../limits';
import { createTextSchema, positionSchema } from '../schemas';
import { getSearchWords } from '../text/searchTerms';
import { GROUP_KINDS } from './group';

const groupNameSchema = createTextSchema(TEXT_LIMITS.groupName).refine(
  (name) => getSearchWords(name).length > 0,
  'Include a letter or a number, so that divers can search for it',
);

const homeAreaSchema = positionSchema.extend({ name: createTextSchema(TEXT_LIMITS.locationName) });

/** The fields of a group that its organiser enters. */
export const groupFieldsSchema = z.strictObject({
  name: groupNameSchema,
  kind: z.enum(GROUP_KINDS),
  description: createTextSchema(TEXT_LIMITS.groupDescription),
  homeArea: homeAreaSchema.nullable(),
});

export type GroupFields = z.infer<typeof groupFieldsSchema>;

export const messageTextSchema = createTextSchema(TEXT_LIMITS.message);
