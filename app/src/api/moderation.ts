import type { Report, ReportCase, ReportReason, ReportTargetType } from '@reefcall/core/moderation/report';
import { compact } from 'es-toolkit';
import { query, where } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { fetchCount, getCollection } from './firestore';
import { fetchPage, type Cursor, type Page } from './paging';

/** Null matches every value. */
export interface QueueFilters {
  reason: ReportReason | null;
  targetType: ReportTargetType | null;
}

/** Open cases: urgent first, then oldest. */
export function fetchQueuePage(
  firebase: FirebaseClient,
  { reason, targetType }: QueueFilters,
  cursor: Cursor | null,
): Promise<Page<ReportCase>> {
  const filters = compact([
    where('status', '==', 'open'),
    reason && where('reasons', 'array-contains', reason),
    targetType && where('targetType', '==', targetType),
  ]);
  return fetchPage(query(getCollection(firebase, 'reportCases'), ...filters), {
    sortFields: [
      ['isUrgent', 'desc'],
      ['createdAt', 'asc'],
    ],
    cursor,
  });
}

/** Resolved cases, newest first. */
export function fetchHistoryPage(firebase: FirebaseClient, cursor: Cursor | null): Promise<Page<ReportCase>> {
  const resolvedCases = query(getCollection(firebase, 'reportCases'), where('resolvedAt', '>', new Date(0)));
  return fetchPage(resolvedCases, { sortFields: [['resolvedAt', 'desc']], cursor });
}

export function fetchOpenCaseCount(firebase: FirebaseClient): Promise<number> {
  return fetchCount(query(getCollection(firebase, 'reportCases'), where('status', '==', 'open')));
}

export function fetchCaseReportsPage(
  firebase: FirebaseClient,
  caseId: string,
  cursor: Cursor | null,
): Promise<Page<Report>> {
  const caseReports = query(getCollection(firebase, 'reports'), where('caseId', '==', caseId));
  return fetchPage(caseReports, { sortFields: [['createdAt', 'asc']], cursor });
}
