import { z } from 'zod';

import { TEXT_LIMITS } from '../limits';
import { createTextSchema } from '../schemas';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const displayNameSchema = createTextSchema(TEXT_LIMITS.displayName);

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address, such as name@example.com'));

const signInSchema = z.object({
  mode: z.literal('signIn'),
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});

const createAccountSchema = z.object({
  mode: z.literal('createAccount'),
  displayName: displayNameSchema,
  email: emailSchema,
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`),
  hasAcceptedGuidelines: z.boolean().refine(Boolean, 'Accept the community guidelines to continue'),
});

const resetPasswordSchema = z.object({ mode: z.literal('resetPassword'), email: emailSchema });

/** One form serves all three modes, so switching between them keeps what the user has typed. */
export const authFormSchema = z.discriminatedUnion('mode', [
  signInSchema,
  createAccountSchema,
  resetPasswordSchema,
]);

export const profileDetailsSchema = z.object({
  displayName: displayNameSchema,
  certification: createTextSchema(TEXT_LIMITS.certification),
  bio: createTextSchema(TEXT_LIMITS.bio),
});

export type AuthFormValues = z.infer<typeof authFormSchema>;
export type AuthMode = AuthFormValues['mode'];
export type ProfileDetails = z.infer<typeof profileDetailsSchema>;
