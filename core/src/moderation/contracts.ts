import { z } from 'zod';

import type { CallableContract } from '../callableContract';
import { TEXT_LIMITS } from '../limits';
import { createTextSchema, idSchema } from '../schemas';
import { MODERATION_ACTIONS, REPORT_REASONS, REPORT_TARGET_TYPES } from './report';

export const reportFormSchema = z.strictObject({
  reason: z.enum(REPORT_REASONS, 'Choose a reason'),
  details: createTextSchema(TEXT_LIMITS.reportDetails),
});
export type ReportFormValues = z.infer<typeof reportFormSchema>;

const createReportSchema = reportFormSchema.extend({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: idSchema,
});
export type CreateReportInput = z.infer<typeof createReportSchema>;

export const createReportContract: CallableContract<CreateReportInput, void> = {
  name: 'createReport',
  inputSchema: createReportSchema,
};

const resolveReportSchema = z.strictObject({ caseId: idSchema, action: z.enum(MODERATION_ACTIONS) });
export type ResolveReportInput = z.infer<typeof resolveReportSchema>;

export const resolveReportContract: CallableContract<ResolveReportInput, void> = {
  name: 'resolveReport',
  inputSchema: resolveReportSchema,
};

const undoResolutionSchema = z.strictObject({ caseId: idSchema });
export type UndoResolutionInput = z.infer<typeof undoResolutionSchema>;

export const undoResolutionContract: CallableContract<UndoResolutionInput, void> = {
  name: 'undoResolution',
  inputSchema: undoResolutionSchema,
};
