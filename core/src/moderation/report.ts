import type { ContentLink } from '../contentLink';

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

export const TARGET_COLLECTIONS = {
  beacon: 'beacons',
  event: 'events',
  group: 'groups',
  message: 'messages',
  profile: 'profiles',
  review: 'reviews',
  sighting: 'sightings',
  site: 'sites',
} as const;

/** What users call each target type. */
export const TARGET_TYPE_NOUNS: Record<ReportTargetType, string> = {
  beacon: 'Beacon',
  event: 'event',
  group: 'group',
  message: 'message',
  profile: 'profile',
  review: 'review',
  sighting: 'sighting',
  site: 'site',
};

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

/** `reports/{id}`. `reporterId` and `authorId` become null when that user removes the account. */
export interface Report extends ReportTarget {
  id: string;
  caseId: string;
  reporterId: string | null;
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
  /** Equal for all cases on one target. The dates of a weekly series are one target. */
  targetKey: string;
  authorId: string | null;
  snapshot: ContentSnapshot;
  /** The screen that shows the live content. */
  link: ContentLink;
  reasons: ReportReason[];
  reportCount: number;
  isUrgent: boolean;
  status: ReportStatus;
  action: ModerationAction | null;
  resolvedBy: string | null;
  resolvedAt: number | null;
  createdAt: number;
}

/** An urgent case is at the head of the queue. */
export function isUrgentReason(reason: ReportReason): boolean {
  return reason === 'unsafe' || reason === 'harassment';
}
