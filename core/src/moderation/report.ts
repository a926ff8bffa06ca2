import type { NotificationTarget } from '../notifications/notification';

export const REPORT_TARGET_TYPES = [
  'group',
  'event',
  'beacon',
  'sighting',
  'profile',
  'site',
  'review',
  'message',
] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_REASONS = ['spam', 'unsafe', 'harassment', 'false_info', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MODERATION_ACTIONS = ['dismiss', 'remove', 'suspend'] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

export type ReportStatus = 'open' | 'dismissed' | 'actioned';

export interface ReportTarget {
  targetType: ReportTargetType;
  targetId: string;
}

/** The reported content at the time of the report. */
export interface ContentSnapshot {
  title: string;
  text: string;
  photoUrl: string | null;
}

/** `reports/{caseId}_{reporterId}`. */
export interface Report extends ReportTarget {
  id: string;
  caseId: string;
  reporterId: string;
  authorId: string | null;
  reason: ReportReason;
  details: string;
  snapshot: ContentSnapshot;
  status: ReportStatus;
  createdAt: number;
}

/** `reportCases/{id}`: the reports on one target that are resolved together. One row of the queue. */
export interface ReportCase extends ReportTarget {
  id: string;
  authorId: string | null;
  snapshot: ContentSnapshot;
  /** The screen that shows the live content. */
  link: NotificationTarget;
  reasons: ReportReason[];
  reportCount: number;
  isUrgent: boolean;
  status: ReportStatus;
  action: ModerationAction | null;
  resolvedBy: string | null;
  resolvedAt: number | null;
  createdAt: number;
}
