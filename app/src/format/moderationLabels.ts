import type { ReportReason, ReportTargetType } from '@reefcall/core/moderation/report';

/** Each completes "Report …". */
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

export const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  unsafe: 'Unsafe',
  harassment: 'Harassment',
  false_info: 'False info',
  other: 'Other',
};
