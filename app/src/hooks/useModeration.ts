import type { Report, ReportCase } from '@reefcall/core/moderation/report';

import {
  fetchCaseReportsPage,
  fetchHistoryPage,
  fetchOpenCaseCount,
  fetchQueuePage,
  type QueueFilters,
} from '../api/moderation';
import { useServices } from '../services/appServices';
import type { PagedResource, Resource } from './query/resource';
import { useLiveDocument } from './query/useDocuments';
import { usePagedList } from './query/usePagedList';
import { useRequest } from './query/useRequest';

// Other moderators change these lists, so each refetches whenever its screen opens.
const CASE_OPTIONS = { collectionName: 'reportCases', staleTimeMs: 0 } as const;

export function useModerationQueue(filters: QueueFilters): PagedResource<ReportCase> {
  const { firebase } = useServices();
  return usePagedList({
    ...CASE_OPTIONS,
    queryKey: ['queue', filters],
    fetchPage: (cursor) => fetchQueuePage(firebase, filters, cursor),
  });
}

export function useModerationHistory(): PagedResource<ReportCase> {
  const { firebase } = useServices();
  return usePagedList({
    ...CASE_OPTIONS,
    queryKey: ['history'],
    fetchPage: (cursor) => fetchHistoryPage(firebase, cursor),
  });
}

export function useOpenCaseCount(): Resource<number> {
  const { firebase } = useServices();
  return useRequest({
    queryKey: ['reportCases', 'openCount'],
    fetchData: () => fetchOpenCaseCount(firebase),
    staleTimeMs: 0,
  });
}

export function useReportCase(caseId: string): Resource<ReportCase | null> {
  return useLiveDocument({ collectionName: 'reportCases', id: caseId });
}

export function useCaseReports(caseId: string): PagedResource<Report> {
  const { firebase } = useServices();
  return usePagedList({
    collectionName: 'reports',
    queryKey: [caseId],
    fetchPage: (cursor) => fetchCaseReportsPage(firebase, caseId, cursor),
    staleTimeMs: 0,
  });
}
