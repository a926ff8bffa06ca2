import { randomUUID } from 'node:crypto';

import type { Beacon } from '@reefcall/core/beacons/beacon';
import type { CollectionName, CollectionTypes } from '@reefcall/core/documents/collectionTypes';
import type { DiveEvent } from '@reefcall/core/events/event';
import { createRsvp, type Rsvp } from '@reefcall/core/events/rsvp';
import type { Group } from '@reefcall/core/groups/group';
import { getMembershipId, type Membership } from '@reefcall/core/groups/membership';
import type { Message } from '@reefcall/core/groups/message';
import { getBlockId } from '@reefcall/core/moderation/block';
import type { InboxNotification } from '@reefcall/core/notifications/notification';
import type { Review } from '@reefcall/core/reviews/review';
import type { Sighting } from '@reefcall/core/sightings/sighting';
import type { Site } from '@reefcall/core/sites/site';
import {
  createDefaultAccount,
  createDefaultProfile,
  type Profile,
  type UserAccount,
} from '@reefcall/core/users/user';
import { getTypedCollection } from '@reefcall/functions/platform/collections';
import { getDocuments } from '@reefcall/functions/platform/documents';
import { chunk } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

import {
  buildBeacon,
  buildEvent,
  buildGroup,
  buildMessage,
  buildNotification,
  buildReview,
  buildSighting,
  buildSite,
} from './buildDocuments';
import { getTestAuth, getTestFirestore } from './testFirebase';

const BATCH_SIZE = 500;

export type TestUser = UserAccount & { displayName: string; email: string; password: string };

function getTestCollection<Name extends CollectionName>(name: Name) {
  return getTypedCollection<CollectionTypes[Name]>(getTestFirestore(), name);
}

/** Resolves to undefined when the document does not exist. */
export async function readDocument<Name extends CollectionName>(name: Name, id: string) {
  return (await getTestCollection(name).doc(id).get()).data();
}

export async function readCollection<Name extends CollectionName>(name: Name) {
  return getDocuments(await getTestCollection(name).get());
}

export async function seedDocuments<Name extends CollectionName>(
  name: Name,
  documents: CollectionTypes[Name][],
) {
  const collection = getTestCollection(name);
  for (const batchDocuments of chunk(documents, BATCH_SIZE)) {
    const batch = collection.firestore.batch();
    batchDocuments.forEach((document) => batch.set(collection.doc(document.id), document));
    await batch.commit();
  }
  return documents;
}

export async function seedDocument<Name extends CollectionName>(name: Name, document: CollectionTypes[Name]) {
  await seedDocuments(name, [document]);
  return document;
}

/** Creates the Auth user, the account and the profile. The safety notice is acknowledged by default. */
export async function seedUser({
  id = randomUUID(),
  displayName = 'Test Diver',
  profile = {},
  ...overrides
}: Partial<UserAccount> & { displayName?: string; profile?: Partial<Profile> } = {}): Promise<TestUser> {
  const credentials = { email: `${randomUUID()}@example.test`, password: randomUUID() };
  const account = { ...createDefaultAccount(id, Date.now()), safetyAcknowledgedAt: Date.now(), ...overrides };
  await Promise.all([
    getTestAuth().createUser({ uid: id, displayName, ...credentials }),
    seedDocument('users', account),
    seedDocument('profiles', { ...createDefaultProfile(id, displayName, Date.now()), ...profile }),
  ]);
  return { ...account, displayName, ...credentials };
}

/** The map shows the site only after `rebuildMapTiles`. */
export function seedSite(overrides?: Partial<Site>) {
  return seedDocument('sites', buildSite(overrides));
}

export function seedBeacon(overrides?: Partial<Beacon>) {
  return seedDocument('beacons', buildBeacon(overrides));
}

export function seedEvent(overrides?: Partial<DiveEvent>) {
  return seedDocument('events', buildEvent(overrides));
}

/** A `going` RSVP, the default, also increments the stored event's `attendeeCount`. */
export async function seedRsvp(event: DiveEvent, userId: string, overrides: Partial<Rsvp> = {}) {
  const rsvp = await seedDocument('rsvps', {
    ...createRsvp(event, userId, Date.now()),
    reminderSent: false,
    ...overrides,
  });
  if (rsvp.status === 'going') {
    await getTestCollection('events')
      .doc(event.id)
      .update({ attendeeCount: FieldValue.increment(1) });
  }
  return rsvp;
}

/** Also increments the stored group's `memberCount`. */
export async function seedMembership(group: Group, userId: string, overrides: Partial<Membership> = {}) {
  await getTestCollection('groups')
    .doc(group.id)
    .update({ memberCount: FieldValue.increment(1) });
  return seedDocument('memberships', {
    id: getMembershipId(group.id, userId),
    groupId: group.id,
    userId,
    roles: [],
    joinedAt: Date.now(),
    ...overrides,
  });
}

/** Also creates the organiser's membership. */
export async function seedGroup(overrides?: Partial<Group>) {
  const group = buildGroup(overrides);
  await seedDocument('groups', { ...group, memberCount: group.memberCount - 1 });
  await seedMembership(group, group.ownerId, { joinedAt: group.createdAt });
  return group;
}

export function seedMessage(overrides?: Partial<Message>) {
  return seedDocument('messages', buildMessage(overrides));
}

export function seedReview(overrides?: Partial<Review>) {
  return seedDocument('reviews', buildReview(overrides));
}

export function seedSighting(overrides?: Partial<Sighting>) {
  return seedDocument('sightings', buildSighting(overrides));
}

export function seedNotification(overrides?: Partial<InboxNotification>) {
  return seedDocument('notifications', buildNotification(overrides));
}

export function seedBlock(blockerId: string, blockedId: string) {
  return seedDocument('blocks', {
    id: getBlockId(blockerId, blockedId),
    blockerId,
    blockedId,
    createdAt: Date.now(),
  });
}
