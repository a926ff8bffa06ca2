import {
  TARGET_COLLECTIONS,
  type ReportTarget,
  type ReportTargetType,
} from '@reefcall/core/moderation/report';
import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { ProjectServices } from '../services';
import { getSeriesId, type TargetDocuments } from './reportTargets';

export type TargetDocument = TargetDocuments[ReportTargetType];

export function getTargetReference(
  services: ProjectServices,
  { targetType, targetId }: ReportTarget,
): DocumentReference<TargetDocument> {
  return services.collections[TARGET_COLLECTIONS[targetType]].doc(targetId);
}

/** Reads what a removal of `target` hides: its document, every date of a series, or nothing once deleted. */
export async function readAffectedDocuments(
  services: ProjectServices,
  transaction: Transaction,
  target: ReportTarget,
): Promise<DocumentSnapshot<TargetDocument>[]> {
  const snapshot = await transaction.get(getTargetReference(services, target));
  const document = snapshot.data();
  if (document === undefined) return [];

  const seriesId = getSeriesId(document);
  if (seriesId === null) return [snapshot];
  return (await transaction.get(services.collections.events.where('seriesId', '==', seriesId))).docs;
}
