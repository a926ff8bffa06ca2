import type { Group } from '@reefcall/core/groups/group';
import { getMembershipId } from '@reefcall/core/groups/membership';
import type { Message } from '@reefcall/core/groups/message';
import { SECOND_MS } from '@reefcall/core/time/durations';
import { createDefaultProfile } from '@reefcall/core/users/user';
import { range, sortBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

import { buildMessage } from './buildDocuments';
import { readCollection, seedDocuments, seedGroup, seedMembership, seedUser } from './seedDocuments';
import { getTestFirestore } from './testFirebase';

/** Seeds "Friday Divers", with Jonas as its organiser and Amira as a member. */
export async function seedClub(overrides: Partial<Group> = {}) {
  const [organiser, member] = await Promise.all([
    seedUser({ displayName: 'Jonas' }),
    seedUser({ displayName: 'Amira' }),
  ]);
  const group = await seedGroup({ ownerId: organiser.id, ...overrides });
  const membership = await seedMembership(group, member.id);
  return { group, groupId: group.id, organiser, member, membership };
}

/** Seeds the profiles and memberships of "Member 1" to "Member {memberCount}", who joined in that order. */
export async function seedNumberedMembers(memberCount: number, group: Group) {
  const profiles = range(1, memberCount + 1).map((number) =>
    createDefaultProfile(`member-${number}`, `Member ${number}`, Date.now()),
  );
  const memberships = profiles.map(({ id: userId }, index) => ({
    id: getMembershipId(group.id, userId),
    groupId: group.id,
    userId,
    roles: [],
    joinedAt: Date.now() + index,
  }));
  await seedDocuments('profiles', profiles);
  await seedDocuments('memberships', memberships);
  await getTestFirestore()
    .doc(`groups/${group.id}`)
    .update({ memberCount: FieldValue.increment(memberCount) });
}

/** Seeds "Message 1" to "Message {messageCount}", one second apart and ending now. */
export function seedNumberedMessages(messageCount: number, fields: Pick<Message, 'groupId' | 'userId'>) {
  const startTime = Date.now() - messageCount * SECOND_MS;
  const messages = range(1, messageCount + 1).map((number) =>
    buildMessage({ ...fields, text: `Message ${number}`, sentAt: startTime + number * SECOND_MS }),
  );
  return seedDocuments('messages', messages);
}

/** Returns the text of every stored message, oldest first. */
export async function readMessageTexts() {
  return sortBy(await readCollection('messages'), ['sentAt']).map((message) => message.text);
}
