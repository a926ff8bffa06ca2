import type { DiveEvent } from '@reefcall/core/events/event';
import { TARGET_TYPE_NOUNS, type ReportCase } from '@reefcall/core/moderation/report';

import type { PushPayload } from '../notifications/pushSender';

/** Returns what the author is told when the action of `reportCase` is taken or, with `isUndone`, reverted. */
export function createAuthorNotification(reportCase: ReportCase, isUndone: boolean): PushPayload {
  const noun = TARGET_TYPE_NOUNS[reportCase.targetType];
  const target = reportCase.link;

  if (reportCase.action === 'suspend') {
    return isUndone
      ? {
          type: 'account_restored',
          title: 'Your suspension has been lifted',
          body: 'You can post and join again.',
          target,
        }
      : {
          type: 'account_suspended',
          title: 'Your account has been suspended',
          body: `A moderator removed your ${noun}. You can still browse, but you can’t post or join.`,
          target,
        };
  }
  return isUndone
    ? {
        type: 'content_restored',
        title: `Your ${noun} has been restored`,
        body: reportCase.snapshot.title,
        target,
      }
    : {
        type: 'content_removed',
        title: `A moderator removed your ${noun}`,
        body: `“${reportCase.snapshot.title}” broke the community guidelines.`,
        target,
      };
}

export function createAttendeeNotification(event: DiveEvent, isUndone: boolean): Omit<PushPayload, 'target'> {
  return isUndone
    ? {
        type: 'event_restored',
        title: `Back on: ${event.title}`,
        body: 'A moderator restored this event. You’re still going.',
      }
    : {
        type: 'event_hidden',
        title: `Removed: ${event.title}`,
        body: 'A moderator removed an event that you joined.',
      };
}
