import { z } from 'zod';

import type { CallableContract } from '../callableContract';
import { displayNameSchema } from './userSchemas';

const createProfileInputSchema = z.strictObject({ displayName: displayNameSchema });

export type CreateProfileInput = z.infer<typeof createProfileInputSchema>;

export const createProfileContract: CallableContract<CreateProfileInput, void> = {
  name: 'createProfile',
  inputSchema: createProfileInputSchema,
};
