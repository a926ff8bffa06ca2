import { REMOVED_USER_ID } from '@reefcall/core/accountData/accountRemoval';
import type { ReportTargetType } from '@reefcall/core/moderation/report';
import type { NotificationType } from '@reefcall/core/notifications/notification';
import { groupBy } from 'es-toolkit';

import { REMOVED_BEACON_FIELDS } from '../beacons/beaconNotifications';
import { removeBeaconJoiner } from '../beacons/removeBeaconJoiner';
import { removeAttendee } from '../events/attendees';
import { cancelOccurrences } from '../events/cancelEvent';
import { removeMembership } from '../groups/leaveGroup';
import { removeOrganiser } from '../groups/removeOrganiser';
import { createBlocksQuery } from '../moderation/blocks';
import { getEvidenceDirectory } from '../moderation/evidencePhotos';
import { deleteFiles } from '../platform/files';
import { deleteQueryResults, iteratePages, updateQueryResults } from '../platform/paging';
import { getRateLimitCollection } from '../platform/rateLimit';
import type { ServerServices } from '../services';
import { deleteIdentity } from './deleteAccount';

/** Content that is deleted with the account. A report on it has nothing left to moderate. */
const DELETED_TARGET_TYPES: ReportTargetType[] = ['profile', 'beacon', 'sighting', 'review'];
/** Notifications that contain the actor's display name and are obsolete without the actor. */
const DELETED_NOTIFICATION_TYPES: NotificationType[] = ['beacon_nearby', 'beacon_joined'];

async function deleteOwnContent(services: ServerServices, userId: string): Promise<void> {
  const { beacons, sightings, reviews, sites, messages } = services.collections;
  await deleteQueryResults(beacons.where('userId', '==', userId));
  await removeBeaconJoiner(services, userId);
  await deleteQueryResults(sightings.where('userId', '==', userId));
  await deleteQueryResults(reviews.where('userId', '==', userId));
  await updateQueryResults(sites.where('createdBy', '==', userId), { createdBy: null });
  await updateQueryResults(messages.where('userId', '==', userId), { userId: REMOVED_USER_ID });
}

async function cancelOrganisedEvents(services: ServerServices, userId: string): Promise<void> {
  const organisedEvents = services.collections.events.where('organiserId', '==', userId);
  const upcomingEvents = organisedEvents
    .where('endAt', '>', new Date(services.getCurrentTime()))
    .orderBy('endAt');

  for await (const page of iteratePages(upcomingEvents)) {
    const events = page.map((snapshot) => snapshot.data());
    for (const occurrences of Object.values(groupBy(events, (event) => event.seriesId ?? event.id))) {
      await cancelOccurrences(services, occurrences);
    }
  }
  await updateQueryResults(organisedEvents, { organiserId: REMOVED_USER_ID });
}

async function deleteRsvps(services: ServerServices, userId: string): Promise<void> {
  for await (const page of iteratePages(services.collections.rsvps.where('userId', '==', userId))) {
    for (const rsvp of page) {
      await removeAttendee(services, rsvp.data().eventId, userId);
      await rsvp.ref.delete();
    }
  }
}

async function deleteMemberships(services: ServerServices, userId: string): Promise<void> {
  for await (const page of iteratePages(services.collections.memberships.where('userId', '==', userId))) {
    for (const membership of page) {
      await removeOrganiser(services, membership.data());
      await removeMembership(services, membership.data());
    }
  }
  await deleteQueryResults(services.collections.groupBans.where('userId', '==', userId));
}

async function anonymizeReports(services: ServerServices, userId: string): Promise<void> {
  const { reports, reportCases } = services.collections;
  const reportsOnUser = reports.where('authorId', '==', userId);
  const casesOnUser = reportCases.where('authorId', '==', userId);
  await deleteQueryResults(reportsOnUser.where('targetType', 'in', DELETED_TARGET_TYPES));
  await deleteQueryResults(casesOnUser.where('targetType', 'in', DELETED_TARGET_TYPES));
  await updateQueryResults(reportsOnUser, { authorId: null });
  await updateQueryResults(casesOnUser, { authorId: null });
  await updateQueryResults(reports.where('reporterId', '==', userId), { reporterId: null });
  await updateQueryResults(reportCases.where('resolvedBy', '==', userId), { resolvedBy: REMOVED_USER_ID });
}

async function deletePrivateRecords(services: ServerServices, userId: string): Promise<void> {
  const { notifications, boosts } = services.collections;
  const sentNotifications = notifications.where('actorId', '==', userId);
  await deleteQueryResults(notifications.where('userId', '==', userId));
  await deleteQueryResults(sentNotifications.where('type', 'in', DELETED_NOTIFICATION_TYPES));
  await updateQueryResults(sentNotifications.where('type', '==', 'beacon_cancelled'), REMOVED_BEACON_FIELDS);
  await updateQueryResults(sentNotifications, { actorId: null });
  // A Boost stays, so that its transaction id cannot be redeemed again.
  await updateQueryResults(boosts.where('userId', '==', userId), { userId: null });
  await deleteQueryResults(createBlocksQuery(services, userId));
  await deleteQueryResults(getRateLimitCollection(services).where('userId', '==', userId));
}

async function deletePhotos(services: ServerServices, userId: string): Promise<void> {
  for (const prefix of [`users/${userId}/`, getEvidenceDirectory(userId)]) {
    await deleteFiles(services, prefix);
  }
}

/** In order. Each step is idempotent and works in pages, so an interrupted removal can start again. */
export const REMOVAL_STEPS: ((services: ServerServices, userId: string) => Promise<void>)[] = [
  deleteIdentity,
  deleteOwnContent,
  cancelOrganisedEvents,
  deleteRsvps,
  deleteMemberships,
  anonymizeReports,
  deletePrivateRecords,
  deletePhotos,
];
