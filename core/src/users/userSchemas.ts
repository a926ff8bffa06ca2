import { z } from 'zod';

import { TEXT_LIMITS } from '../limits';
import { createTextSchema } from '../schemas';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const displayNameSchema = createTextSchema(TEXT_LIMITS.displayName);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address, such as name@example.com'));

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});

export const createAccountSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`),
  hasAcceptedGuidelines: z.boolean().refine(Boolean, 'Accept the community guidelines to continue'),
});

export const profileDetailsSchema = z.object({
  displayName: displayNameSchema,
  certification: createTextSchema(TEXT_LIMITS.certification),
  bio: createTextSchema(TEXT_LIMITS.bio),
});

export type Credentials = z.infer<typeof signInSchema>;
export type ProfileDetails = z.infer<typeof profileDetailsSchema>;
