import { AppError } from '@reefcall/core/errors';
import type { ResolveReportInput } from '@reefcall/core/moderation/contracts';
import type { UserAccount } from '@reefcall/core/users/user';

import { requireDocument } from '../platform/documents';
import type { ProjectServices } from '../services';
import { applyResolution } from './resolution';

/** Closes a case and all its reports. `remove` hides the content; `suspend` also suspends its author. */
export function resolveReport(
  services: ProjectServices,
  moderator: UserAccount,
  { caseId, action }: ResolveReportInput,
): Promise<void> {
  return services.firestore.runTransaction(async (transaction) => {
    const reportCase = requireDocument(await transaction.get(services.collections.reportCases.doc(caseId)));
    const isRetry = reportCase.resolvedBy === moderator.id && reportCase.action === action;
    if (isRetry) return;
    if (reportCase.status !== 'open') {
      throw new AppError('report_already_resolved', `reportCases/${caseId} has status=${reportCase.status}`);
    }
    if (action === 'suspend' && (reportCase.authorId === null || reportCase.authorId === moderator.id)) {
      throw new AppError(
        'permission_denied',
        `userId=${moderator.id} cannot suspend authorId=${reportCase.authorId}`,
      );
    }

    await applyResolution(services, transaction, reportCase, {
      status: action === 'dismiss' ? 'dismissed' : 'actioned',
      action,
      resolvedBy: moderator.id,
      resolvedAt: services.getCurrentTime(),
    });
  });
}
