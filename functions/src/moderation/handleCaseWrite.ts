import type { DiveEvent } from '@reefcall/core/events/event';
import type { ReportCase } from '@reefcall/core/moderation/report';
import type { Site } from '@reefcall/core/sites/site';
import { sortBy } from 'es-toolkit';

import { notifyAttendees } from '../events/attendees';
import { sendNotifications } from '../notifications/sendNotifications';
import type { DocumentChange } from '../platform/defineTrigger';
import type { ServerServices } from '../services';
import { rebuildSiteTiles } from '../siteTiles/rebuildSiteTiles';
import { createAttendeeNotification, createAuthorNotification } from './moderationNotifications';
import { readAffectedDocuments } from './targetDocuments';

/**
 * After a removal or its undo, updates the map and notifies the author and an event's attendees. A review's
 * own trigger recalculates the rating.
 */
export async function handleCaseWrite(
  services: ServerServices,
  { before, after }: DocumentChange<ReportCase>,
): Promise<void> {
  if (before === null || after === null) return;
  const isUndone = before.status === 'actioned';
  if (isUndone === (after.status === 'actioned')) return;

  const reportCase = isUndone ? before : after;
  const cause = { actorId: null, deduplicationKey: `${reportCase.id}_${reportCase.resolvedAt}` };
  const snapshots = await services.firestore.runTransaction(
    (transaction) => readAffectedDocuments(services, transaction, reportCase),
    { readOnly: true },
  );
  const documents = snapshots.map((snapshot) => snapshot.data());

  if (reportCase.targetType === 'site') {
    const geohashes = (documents as Site[]).map((site) => site.geohash);
    await rebuildSiteTiles(services, geohashes);
  }
  if (reportCase.targetType === 'event') {
    const upcomingEvents = sortBy(documents as DiveEvent[], ['startAt']).filter(
      (event) => event.status === 'scheduled' && event.endAt > services.getCurrentTime(),
    );
    await notifyAttendees(services, upcomingEvents, (event) => ({
      ...cause,
      ...createAttendeeNotification(event, isUndone),
    }));
  }
  if (reportCase.authorId !== null) {
    const notification = createAuthorNotification(reportCase, isUndone);
    await sendNotifications(services, { ...cause, ...notification, recipientIds: [reportCase.authorId] });
  }
}
