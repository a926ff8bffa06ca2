import { DAY_MS } from '@reefcall/core/time/durations';
import { resolveReport } from '@reefcall/functions/moderation/resolveReport';
import { consumeRateLimit } from '@reefcall/functions/platform/rateLimit';

import { seedFiles } from '../../support/bucket';
import { fileReport } from '../../support/reportTargets';
import {
  seedBeacon,
  seedBlock,
  seedDocument,
  seedEvent,
  seedGroup,
  seedMembership,
  seedMessage,
  seedNotification,
  seedReview,
  seedRsvp,
  seedSighting,
  seedSite,
  seedUser,
  type TestUser,
} from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

async function seedEventActivity({ id: userId }: TestUser, otherUser: TestUser) {
  const organisedEvent = await seedEvent({ organiserId: userId });
  const pastEvent = await seedEvent({ organiserId: userId, startAt: Date.now() - DAY_MS });
  const joinedEvent = await seedEvent({ organiserId: otherUser.id });
  await seedRsvp(organisedEvent, otherUser.id);
  await seedRsvp(joinedEvent, userId);
  await seedDocument('boosts', {
    id: 'boost',
    eventId: organisedEvent.id,
    userId,
    purchaseTransactionId: 'transaction',
    startsAt: 0,
    endsAt: 1,
  });
  return { organisedEvent, pastEvent, joinedEvent };
}

async function seedGroupActivity({ id: userId }: TestUser, otherUser: TestUser) {
  const sharedGroup = await seedGroup({ ownerId: userId });
  const emptyGroup = await seedGroup({ ownerId: userId });
  const joinedGroup = await seedGroup({ ownerId: otherUser.id });
  await seedMembership(sharedGroup, otherUser.id);
  await seedMembership(joinedGroup, userId);
  await seedDocument('groupBans', {
    id: `other-group_${userId}`,
    groupId: 'other-group',
    userId,
    createdAt: 0,
  });
  const message = await seedMessage({ groupId: sharedGroup.id, userId });
  return { sharedGroup, emptyGroup, joinedGroup, message };
}

/** Seeds a user who has used every feature, and another user who interacted with them. */
export async function seedActiveUser() {
  const services = createTestServices();
  const user = await seedUser({ displayName: 'Perpetua Quill', isModerator: true });
  const otherUser = await seedUser();
  const userId = user.id;

  const [events, groups, sighting, site] = await Promise.all([
    seedEventActivity(user, otherUser),
    seedGroupActivity(user, otherUser),
    seedSighting({ userId }),
    seedSite({ createdBy: userId }),
    seedReview({ userId }),
    seedBeacon({ userId, joinerIds: [otherUser.id] }),
    seedBeacon({ userId: otherUser.id, joinerIds: [userId] }),
    seedNotification({ userId }),
    seedNotification({
      userId: otherUser.id,
      actorId: userId,
      type: 'beacon_joined',
      title: `${user.displayName} is in`,
    }),
    seedBlock(userId, 'blocked-user'),
    seedBlock('blocking-user', userId),
    consumeRateLimit(services, { limitName: 'beacons', userId }),
  ]);
  await seedFiles(sighting.photoUrl, sighting.thumbnailUrl, `users/${userId}/avatars/photo.jpg`);

  await fileReport(otherUser, { targetType: 'profile', targetId: userId });
  await fileReport(otherUser, { targetType: 'sighting', targetId: sighting.id });
  await fileReport(otherUser, { targetType: 'message', targetId: groups.message.id });
  const ownCase = await fileReport(user, { targetType: 'group', targetId: groups.joinedGroup.id });
  await resolveReport(services, user, { caseId: ownCase.id, action: 'dismiss' });

  return { user, otherUser, sighting, site, ...events, ...groups };
}
