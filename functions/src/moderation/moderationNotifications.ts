import type { DiveEvent } from '@reefcall/core/events/event';
import { TARGET_TYPE_NOUNS, type ReportCase } from '@reefcall/core/moderation/report';

import type { PushPayload } from '../notifications/pushSender';

/** Returns the author's notification for the action of `reportCase`. */
export function createActionNotification({ action, link, snapshot, targetType }: ReportCase): PushPayload {
  const noun = TARGET_TYPE_NOUNS[targetType];
  if (action === 'suspend') {
    return {
      type: 'account_suspended',
      title: 'Your account has been suspended',
      body: `A moderator removed your ${noun}. You can still browse, but you can’t post or join.`,
      target: link,
    };
  }
  return {
    type: 'content_removed',
    title: `A moderator removed your ${noun}`,
    body: `“${snapshot.title}” broke the community guidelines.`,
    target: link,
  };
}

/**
 * Returns the author's notification for an undo, or null when it restored nothing. Another case can keep the
 * author suspended or the content hidden, and the content can have been deleted.
 */
export function createUndoNotification(
  { action, link, snapshot, targetType }: ReportCase,
  { isSuspended, isContentVisible }: { isSuspended: boolean; isContentVisible: boolean },
): PushPayload | null {
  if (action === 'suspend' && !isSuspended) {
    return {
      type: 'account_restored',
      title: 'Your suspension has been lifted',
      body: 'You can post and join again.',
      target: link,
    };
  }
  if (!isContentVisible) return null;
  return {
    type: 'content_restored',
    title: `Your ${TARGET_TYPE_NOUNS[targetType]} has been restored`,
    body: snapshot.title,
    target: link,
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
