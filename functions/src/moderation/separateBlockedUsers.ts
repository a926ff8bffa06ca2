import type { Block } from '@reefcall/core/moderation/block';

import { removeBeaconJoiner } from '../beacons/removeBeaconJoiner';
import { removeAttendee } from '../events/attendees';
import { getDocuments } from '../platform/documents';
import type { ProjectServices } from '../services';

async function removeFromUpcomingEvents(
  services: ProjectServices,
  userId: string,
  organiserId: string,
): Promise<void> {
  const upcomingRsvps = services.collections.rsvps
    .where('userId', '==', userId)
    .where('status', '==', 'going')
    .where('endAt', '>', new Date(services.getCurrentTime()));

  for (const { eventId } of getDocuments(await upcomingRsvps.get())) {
    const event = (await services.collections.events.doc(eventId).get()).data();
    if (event?.organiserId === organiserId) await removeAttendee(services, eventId, userId);
  }
}

/** Removes each user of `block` from the other's Beacons and upcoming events. */
export async function separateBlockedUsers(
  services: ProjectServices,
  { blockerId, blockedId }: Block,
): Promise<void> {
  await Promise.all([
    removeBeaconJoiner(services, blockerId, blockedId),
    removeBeaconJoiner(services, blockedId, blockerId),
    removeFromUpcomingEvents(services, blockerId, blockedId),
    removeFromUpcomingEvents(services, blockedId, blockerId),
  ]);
}
