import type { UndoResolutionInput } from '@reefcall/core/moderation/contracts';
import type { UserAccount } from '@reefcall/core/users/user';

import { requireDocument } from '../platform/documents';
import type { ProjectServices } from '../services';
import { applyResolution, hasOtherCase, OPEN_RESOLUTION, type Resolution } from './resolution';

/**
 * Reverts a case's removal and suspension, and reopens it. When newer reports have already opened another
 * case on the target, this one becomes dismissed instead, so a target is never in the queue twice.
 */
export function undoResolution(
  services: ProjectServices,
  moderator: UserAccount,
  { caseId }: UndoResolutionInput,
): Promise<void> {
  const { reportCases } = services.collections;
  return services.firestore.runTransaction(async (transaction) => {
    const reportCase = requireDocument(await transaction.get(reportCases.doc(caseId)));
    if (reportCase.status === 'open') return;

    const openCases = reportCases
      .where('targetKey', '==', reportCase.targetKey)
      .where('status', '==', 'open');
    const resolution: Resolution = (await hasOtherCase(transaction, openCases, reportCase))
      ? {
          status: 'dismissed',
          action: 'dismiss',
          resolvedBy: moderator.id,
          resolvedAt: services.getCurrentTime(),
        }
      : OPEN_RESOLUTION;
    await applyResolution(services, transaction, reportCase, resolution);
  });
}
