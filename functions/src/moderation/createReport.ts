import { AppError } from '@reefcall/core/errors';
import { getMembershipId } from '@reefcall/core/groups/membership';
import type { CreateReportInput } from '@reefcall/core/moderation/contracts';
import { isUrgentReason, type Report, type ReportCase } from '@reefcall/core/moderation/report';
import type { UserAccount } from '@reefcall/core/users/user';
import { union } from 'es-toolkit';

import { createDocumentId, getDocuments, requireVisibleDocument } from '../platform/documents';
import type { ProjectServices } from '../services';
import { copyEvidencePhoto } from './evidencePhotos';
import { describeTarget, type TargetDescription } from './reportTargets';
import { OPEN_RESOLUTION } from './resolution';
import { getTargetReference } from './targetDocuments';

async function readReportableTarget(
  services: ProjectServices,
  user: UserAccount,
  input: CreateReportInput,
): Promise<TargetDescription> {
  const document = requireVisibleDocument(await getTargetReference(services, input).get());
  const target = describeTarget(input.targetType, document);

  if ('source' in document && document.source === 'seeded') {
    throw new AppError('target_not_reportable', `sites/${document.id} has source=seeded`);
  }
  if (target.authorId === user.id) {
    throw new AppError('target_not_reportable', `userId=${user.id} is the author of targetId=${document.id}`);
  }
  if (input.targetType === 'message') {
    const groupId = target.link.id;
    const membership = await services.collections.memberships.doc(getMembershipId(groupId, user.id)).get();
    if (!membership.exists)
      throw new AppError('not_a_member', `userId=${user.id} is not in groupId=${groupId}`);
  }
  return target;
}

function addReportToCase(reportCase: ReportCase, { reason }: Report): ReportCase {
  const reasons = union(reportCase.reasons, [reason]);
  return {
    ...reportCase,
    reasons,
    reportCount: reportCase.reportCount + 1,
    isUrgent: reasons.some(isUrgentReason),
  };
}

function createEmptyCase(target: TargetDescription, report: Report): ReportCase {
  const { caseId: id, targetType, targetId, snapshot, createdAt } = report;
  const counters = { reasons: [], reportCount: 0, isUrgent: false };
  return { ...target, ...counters, ...OPEN_RESOLUTION, id, targetType, targetId, snapshot, createdAt };
}

/** Adds a report to the target's open case. A user's second report on an open case changes nothing. */
export async function createReport(
  services: ProjectServices,
  user: UserAccount,
  input: CreateReportInput,
): Promise<void> {
  const { reportCases, reports } = services.collections;
  const target = await readReportableTarget(services, user, input);
  const photoUrl = await copyEvidencePhoto(services, target.snapshot.photoUrl, target.authorId);

  const isDuplicate = await services.firestore.runTransaction(async (transaction) => {
    const cases = getDocuments(await transaction.get(reportCases.where('targetKey', '==', target.targetKey)));
    const openCase = cases.find((reportCase) => reportCase.status === 'open');
    // Concurrent first reports compute the same id, so they cannot open two cases.
    const caseId = openCase?.id ?? createDocumentId(target.targetKey, String(cases.length));
    const reportReference = reports.doc(createDocumentId(caseId, user.id));
    if ((await transaction.get(reportReference)).exists) return true;

    const report: Report = {
      ...input,
      id: reportReference.id,
      caseId,
      reporterId: user.id,
      authorId: target.authorId,
      snapshot: { ...target.snapshot, photoUrl },
      status: 'open',
      createdAt: services.getCurrentTime(),
    };
    transaction.create(reportReference, report);
    transaction.set(
      reportCases.doc(caseId),
      addReportToCase(openCase ?? createEmptyCase(target, report), report),
    );
    return false;
  });
  if (isDuplicate && photoUrl !== null) await services.bucket.file(photoUrl).delete();
}
