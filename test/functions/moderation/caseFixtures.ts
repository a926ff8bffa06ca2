import type { ModerationAction } from '@reefcall/core/moderation/report';
import type { UserAccount } from '@reefcall/core/users/user';
import { resolveReport } from '@reefcall/functions/moderation/resolveReport';
import { undoResolution } from '@reefcall/functions/moderation/undoResolution';

import { readCollection, readDocument } from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

/** Resolves the only case and returns the change that its trigger receives. */
export async function resolveCase(moderator: UserAccount, action: ModerationAction) {
  const [before] = await readCollection('reportCases');
  await resolveReport(createTestServices(), moderator, { caseId: before.id, action });
  const [after] = await readCollection('reportCases');
  return { before, after };
}

/** Undoes a case's resolution and returns the change that its trigger receives. */
export async function undoCase(moderator: UserAccount, caseId: string) {
  const before = await readDocument('reportCases', caseId);
  await undoResolution(createTestServices(), moderator, { caseId });
  return { before, after: await readDocument('reportCases', caseId) };
}
