import type { RateLimitName } from './limits';

export type ErrorCode =
  | `rate_limit_${RateLimitName}`
  // Any request
  | 'invalid_input'
  | 'unauthenticated'
  | 'account_missing'
  | 'account_suspended'
  | 'recent_sign_in_required'
  | 'permission_denied'
  | 'not_found'
  | 'content_hidden'
  | 'timeout'
  | 'unreachable'
  | 'contention'
  | 'unknown'
  // Sign-in
  | 'invalid_credentials'
  | 'wrong_password'
  | 'email_in_use'
  | 'weak_password'
  | 'too_many_attempts'
  | 'account_disabled'
  // Beacons
  | 'beacon_already_active'
  | 'beacon_ended'
  | 'beacon_time_out_of_range'
  | 'safety_notice_required'
  // Events
  | 'event_full'
  | 'event_cancelled'
  | 'event_ended'
  | 'event_start_in_past'
  | 'capacity_below_attendance'
  | 'boost_already_active'
  | 'boost_unavailable'
  | 'purchase_invalid'
  | 'purchase_already_redeemed'
  // Groups
  | 'not_a_member'
  | 'member_banned'
  | 'organiser_cannot_leave'
  // Reports
  | 'target_not_reportable'
  | 'report_already_resolved'
  // External sources and photos
  | 'conditions_unavailable'
  | 'species_unavailable'
  | 'photo_too_large'
  | 'photo_unreadable';

/** An expected failure. `code` selects the text that the user sees; `message` is technical. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

/** Returns true when the same request can succeed later, so the server has not refused it. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'timeout', 'unreachable', 'contention');
}
