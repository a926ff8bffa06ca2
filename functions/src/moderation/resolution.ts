import { encodeDocument } from '@reefcall/core/documents/encoding';
import type { ReportCase } from '@reefcall/core/moderation/report';
import type { Query, Transaction } from 'firebase-admin/firestore';

import type { ProjectServices } from '../services';
import { readAffectedDocuments } from './targetDocuments';

export type Resolution = Pick<ReportCase, 'status' | 'action' | 'resolvedBy' | 'resolvedAt'>;

export const OPEN_RESOLUTION: Resolution = {
  status: 'open',
  action: null,
  resolvedBy: null,
  resolvedAt: null,
};

/** Resolves to true when `query` matches a case other than `reportCase`. */
export async function hasOtherCase(
  transaction: Transaction,
  query: Query<ReportCase>,
  reportCase: ReportCase,
): Promise<boolean> {
  const { docs } = await transaction.get(query.limit(2));
  return docs.some((snapshot) => snapshot.id !== reportCase.id);
}

/**
 * Writes `resolution` to the case and its reports, and updates the target's `hidden` and the author's
 * `suspended`. Each flag stays true while any other case requires it.
 */
export async function applyResolution(
  services: ProjectServices,
  transaction: Transaction,
  reportCase: ReportCase,
  resolution: Resolution,
): Promise<void> {
  const { reportCases, reports, users } = services.collections;
  const { id, targetKey, authorId } = reportCase;
  const removals = reportCases.where('targetKey', '==', targetKey).where('status', '==', 'actioned');
  const suspensions = reportCases.where('authorId', '==', authorId).where('action', '==', 'suspend');
  const affectsContent = reportCase.status === 'actioned' || resolution.status === 'actioned';
  const affectsAuthor =
    authorId !== null && (reportCase.action === 'suspend' || resolution.action === 'suspend');

  const [caseReports, documents, author, hasOtherRemoval, hasOtherSuspension] = await Promise.all([
    transaction.get(reports.where('caseId', '==', id)),
    affectsContent ? readAffectedDocuments(services, transaction, reportCase) : [],
    affectsAuthor ? transaction.get(users.doc(authorId)) : null,
    affectsContent && hasOtherCase(transaction, removals, reportCase),
    affectsAuthor && hasOtherCase(transaction, suspensions, reportCase),
  ]);

  transaction.update(reportCases.doc(id), encodeDocument(resolution));
  caseReports.forEach(({ ref }) => transaction.update(ref, { status: resolution.status }));
  documents.forEach(({ ref }) =>
    transaction.update(ref, { hidden: resolution.status === 'actioned' || hasOtherRemoval }),
  );
  if (author?.exists) {
    transaction.update(author.ref, { suspended: resolution.action === 'suspend' || hasOtherSuspension });
  }
}
