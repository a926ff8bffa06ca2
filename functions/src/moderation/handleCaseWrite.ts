import type { DiveEvent } from '@reefcall/core/events/event';
import { isEventActive } from '@reefcall/core/events/eventState';
import type { ReportCase } from '@reefcall/core/moderation/report';
import type { Site } from '@reefcall/core/sites/site';
import { sortBy } from 'es-toolkit';

import { notifyAttendees } from '../events/attendees';
import { notifyUsers } from '../notifications/sendNotifications';
import type { DocumentChange } from '../platform/defineTrigger';
import type { ServerServices } from '../services';
import { rebuildMapTiles } from '../mapTiles/rebuildMapTiles';
import {
  createActionNotification,
  createAttendeeNotification,
  createUndoNotification,
} from './moderationNotifications';
import { moveHiddenAvatar, moveHiddenSightingPhotos } from './moveHiddenPhotos';
import { readAffectedDocuments } from './targetDocuments';
import { updateSiteNameCopies } from './updateSiteNameCopies';

/**
 * After a removal or its undo, updates what shows the target outside its document, and notifies the author
 * and an event's attendees. A review's own trigger recalculates the rating.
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
    await rebuildMapTiles(services, geohashes);
    await updateSiteNameCopies(services, reportCase.targetId);
  }
  if (reportCase.targetType === 'sighting') await moveHiddenSightingPhotos(services, reportCase.targetId);
  if (reportCase.targetType === 'profile') await moveHiddenAvatar(services, reportCase.targetId);
  if (reportCase.targetType === 'event') {
    const upcomingEvents = sortBy(documents as DiveEvent[], ['startAt']).filter(
      (event) => event.hidden === !isUndone && isEventActive(event, services.getCurrentTime()),
    );
    await notifyAttendees(services, upcomingEvents, (event) => ({
      ...cause,
      ...createAttendeeNotification(event, isUndone),
    }));
  }

  if (reportCase.authorId === null) return;
  const author = (await services.collections.users.doc(reportCase.authorId).get()).data();
  if (author === undefined) return;
  const isContentVisible = documents.some((document) => document?.hidden === false);
  const notification = isUndone
    ? createUndoNotification(reportCase, { isSuspended: author.suspended, isContentVisible })
    : createActionNotification(reportCase);
  if (notification !== null) await notifyUsers(services, [author], { ...cause, ...notification });
}
