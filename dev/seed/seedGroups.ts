import { createGroupQueryFields } from '@reefcall/core/groups/groupQueryFields';
import { getMembershipId } from '@reefcall/core/groups/membership';
import { DAY_MS, MINUTE_MS } from '@reefcall/core/time/durations';
import type { ProjectServices } from '@reefcall/functions/services';

import { SAMPLE_GROUPS } from './sampleGroups';

const DAYS_BETWEEN_JOINS = 7;

export async function seedGroups({ firestore, collections, getCurrentTime }: ProjectServices): Promise<void> {
  const batch = firestore.batch();
  for (const { memberIds, roles, messages, ...group } of SAMPLE_GROUPS) {
    const groupId = group.id;
    const createdAt = getCurrentTime() - memberIds.length * DAYS_BETWEEN_JOINS * DAY_MS;
    batch.set(collections.groups.doc(groupId), {
      ...group,
      ...createGroupQueryFields(group),
      ownerId: memberIds[0],
      memberCount: memberIds.length,
      hidden: false,
      createdAt,
    });

    memberIds.forEach((userId, index) => {
      const id = getMembershipId(groupId, userId);
      const joinedAt = createdAt + index * DAYS_BETWEEN_JOINS * DAY_MS;
      batch.set(collections.memberships.doc(id), {
        id,
        groupId,
        userId,
        roles: roles[userId] ?? [],
        joinedAt,
      });
    });

    messages.forEach(([ageMinutes, userId, text], index) => {
      const id = `${groupId}-message-${index}`;
      const sentAt = getCurrentTime() - ageMinutes * MINUTE_MS;
      batch.set(collections.messages.doc(id), {
        id,
        groupId,
        userId,
        requestId: id,
        text,
        sentAt,
        hidden: false,
      });
    });
  }
  await batch.commit();
}
