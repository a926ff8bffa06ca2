import type { ModerationAction, ReportReason } from '@reefcall/core/moderation/report';

export const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  unsafe: 'Unsafe',
  harassment: 'Harassment',
  false_info: 'False info',
  other: 'Other',
};

export const OUTCOME_LABELS: Record<ModerationAction, string> = {
  dismiss: 'Dismissed',
  remove: 'Removed',
  suspend: 'Suspended',
};
