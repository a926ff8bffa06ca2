import { AppError, type ErrorCode } from '@reefcall/core/errors';
import { RATE_LIMITS } from '@reefcall/core/limits';

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  invalid_input: 'Some of those details aren’t valid. Check them and try again.',
  unauthenticated: 'Sign in again to continue.',
  account_missing: 'This account no longer exists.',
  account_suspended: 'Your account is suspended. You can browse, but you can’t post or join.',
  recent_sign_in_required: 'Enter your password again to continue.',
  permission_denied: 'You don’t have permission to do that.',
  not_found: 'This is no longer available',
  content_hidden: 'A moderator removed this, so it can’t be changed.',
  timeout: 'That took too long. Check your signal and try again.',
  unreachable: 'Can’t reach Reefcall. Check your signal and try again.',
  contention: 'Reefcall is busy just now. Try again.',
  unknown: 'Something went wrong. Try again.',

  invalid_credentials: 'That e-mail and password don’t match an account.',
  wrong_password: 'That password isn’t right.',
  email_in_use: 'An account with this e-mail already exists. Sign in instead.',
  weak_password: 'Choose a stronger password.',
  too_many_attempts: 'Too many attempts. Wait a few minutes, or reset your password.',
  account_disabled: 'This account has been disabled. Contact support.',

  beacon_already_active: 'Only one active Beacon is allowed. Cancel yours to drop another.',
  beacon_ended: 'This Beacon has ended.',
  beacon_time_out_of_range: 'Choose a time in the next 24 hours.',
  safety_notice_required: 'Read and accept the safety notice first.',

  event_full: 'This event is full.',
  event_cancelled: 'This event has been cancelled.',
  event_ended: 'This event has ended.',
  event_start_in_past: 'That start time has already passed. Choose a later one.',
  capacity_below_attendance: 'Capacity can’t be lower than the number of divers already going.',
  boost_already_active: 'This event is already Boosted.',
  boost_unavailable: 'Boosts are not on sale yet.',
  purchase_invalid: 'The store didn’t confirm that purchase, so no Boost was made.',
  purchase_already_redeemed: 'That purchase has already been used.',

  not_a_member: 'Only members of this group can do that.',
  member_banned: 'The organiser removed you from this group. Only they can let you back in.',
  organiser_cannot_leave: 'Hand the group over, or delete it, before you leave.',

  target_not_reportable: 'This can’t be reported.',
  report_already_resolved: 'Another moderator has already dealt with this.',

  conditions_unavailable: 'Conditions unavailable – retry',
  species_unavailable: 'Species search isn’t available. You can type the name yourself.',
  photo_too_large: 'That photo is over 5 MB. Choose a smaller one.',
  photo_unreadable: 'That photo could not be opened. Try another one.',

  rate_limit_beacons: `You can drop ${RATE_LIMITS.beacons.maxCount} Beacons a day. Try again tomorrow.`,
  rate_limit_groups: `You can create ${RATE_LIMITS.groups.maxCount} groups a day. Try again tomorrow.`,
  rate_limit_events: `You can create ${RATE_LIMITS.events.maxCount} events a day. Try again tomorrow.`,
  rate_limit_sites: `You can add ${RATE_LIMITS.sites.maxCount} sites a day. Try again tomorrow.`,
  rate_limit_reports: `You can send ${RATE_LIMITS.reports.maxCount} reports a day. Try again tomorrow.`,
  rate_limit_exports: `You can export your data ${RATE_LIMITS.exports.maxCount} times a day. Try again tomorrow.`,
  rate_limit_messages: `You can send ${RATE_LIMITS.messages.maxCount} messages a minute. Wait a moment.`,
  rate_limit_joinsAndLeaves: `You can join or leave ${RATE_LIMITS.joinsAndLeaves.maxCount} times a minute. Wait a moment.`,
  rate_limit_speciesSearches: `You can run ${RATE_LIMITS.speciesSearches.maxCount} species searches a minute. Wait a moment, or type the name yourself.`,
  rate_limit_speciesSource: 'Species search is busy. Wait a moment, or type the name yourself.',
  rate_limit_conditionsSource: 'Conditions unavailable – retry',
};

/** Returns the text to show for `error`. A newer server can send a code that this release lacks. */
export function getErrorMessage(error: unknown): string {
  return (error instanceof AppError && ERROR_MESSAGES[error.code]) || ERROR_MESSAGES.unknown;
}
