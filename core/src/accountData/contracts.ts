import { z } from 'zod';

import type { CallableContract } from '../callableContract';
import type { AccountExport } from './accountExport';

export const REMOVAL_CONFIRMATION = 'REMOVE';

const deleteAccountSchema = z.strictObject({
  confirmation: z
    .string()
    .refine(
      (text) => text.trim().toUpperCase() === REMOVAL_CONFIRMATION,
      `Type ${REMOVAL_CONFIRMATION} to confirm`,
    ),
});

/** The password goes to Firebase Auth only. The server checks how recently it was entered. */
export const removalFormSchema = deleteAccountSchema.extend({
  password: z.string().min(1, 'Enter your password'),
});
export type RemovalFormValues = z.infer<typeof removalFormSchema>;

export const deleteAccountContract: CallableContract<z.infer<typeof deleteAccountSchema>, void> = {
  name: 'deleteAccount',
  inputSchema: deleteAccountSchema,
};

export const exportAccountContract: CallableContract<Record<string, never>, AccountExport> = {
  name: 'exportAccount',
  inputSchema: z.strictObject({}),
};
