import { deleteUserData } from '@reefcall/functions/accountData/deleteUserData';
import { joinGroup } from '@reefcall/functions/groups/joinGroup';
import { leaveGroup } from '@reefcall/functions/groups/leaveGroup';
import { readmitMember } from '@reefcall/functions/groups/readmitMember';
import { removeMember } from '@reefcall/functions/groups/removeMember';
import { setMemberRoles } from '@reefcall/functions/groups/setMemberRoles';
import { resolveReport } from '@reefcall/functions/moderation/resolveReport';

import { seedClub } from '../../support/groups';
import { fileReport } from '../../support/reportTargets';
import {
  readCollection,
  readDocument,
  seedBlock,
  seedGroup,
  seedMembership,
  seedUser,
} from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

const services = createTestServices();

async function expectMemberCount(groupId, expectedCount) {
  expect(await readDocument('groups', groupId)).toMatchObject({ memberCount: expectedCount });
  expect(await readCollection('memberships')).toHaveLength(expectedCount);
}

describe('joinGroup', () => {
  it('counts a user who joins twice once', async () => {
    const [group, user] = await Promise.all([seedGroup(), seedUser()]);

    await joinGroup(services, user, { groupId: group.id });
    await joinGroup(services, user, { groupId: group.id });

    await expectMemberCount(group.id, 2);
  });

  it('rejects a hidden group', async () => {
    const [group, user] = await Promise.all([seedGroup({ hidden: true }), seedUser()]);

    await expect(joinGroup(services, user, { groupId: group.id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('rejects a user whom the organiser blocked', async () => {
    const [group, user] = await Promise.all([seedGroup(), seedUser()]);
    await seedBlock(group.ownerId, user.id);

    await expect(joinGroup(services, user, { groupId: group.id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('leaveGroup', () => {
  it('counts a member who leaves twice once', async () => {
    const { groupId, member } = await seedClub();

    await leaveGroup(services, member, { groupId });
    await leaveGroup(services, member, { groupId });

    await expectMemberCount(groupId, 1);
  });

  it('rejects the organiser', async () => {
    const { groupId, organiser } = await seedClub();

    await expect(leaveGroup(services, organiser, { groupId })).rejects.toMatchObject({
      code: 'organiser_cannot_leave',
    });
  });
});

describe('leaveGroup on a hidden group', () => {
  async function seedHiddenClub() {
    const [club, moderator] = await Promise.all([seedClub(), seedUser({ isModerator: true })]);
    const reportCase = await fileReport(moderator, { targetType: 'group', targetId: club.groupId });
    await resolveReport(services, moderator, { caseId: reportCase.id, action: 'remove' });
    return club;
  }

  it('passes the group from an organiser who inherited it to the next member', async () => {
    const { group, groupId, organiser, member } = await seedHiddenClub();
    await seedMembership(group, 'next-member');
    await deleteUserData(services, { id: organiser.id });

    await leaveGroup(services, member, { groupId });

    expect(await readDocument('groups', groupId)).toMatchObject({ ownerId: 'next-member', hidden: true });
    await expectMemberCount(groupId, 1);
  });

  it('deletes the group when the organiser who inherited it is its last member', async () => {
    const { groupId, organiser, member } = await seedHiddenClub();
    await deleteUserData(services, { id: organiser.id });

    await leaveGroup(services, member, { groupId });

    expect(await readCollection('groups')).toEqual([]);
  });

  it('rejects the author of the removed content', async () => {
    const { groupId, organiser } = await seedHiddenClub();

    await expect(leaveGroup(services, organiser, { groupId })).rejects.toMatchObject({
      code: 'content_hidden',
    });
  });
});

it('keeps memberCount correct after concurrent joins and leaves', async () => {
  const { group, groupId, member } = await seedClub();
  const [secondMember, ...newUsers] = await Promise.all([seedUser(), seedUser(), seedUser(), seedUser()]);
  await seedMembership(group, secondMember.id);

  await Promise.all([
    ...newUsers.map((user) => joinGroup(services, user, { groupId })),
    ...[member, secondMember].map((user) => leaveGroup(services, user, { groupId })),
  ]);

  await expectMemberCount(groupId, 4);
});

describe('setMemberRoles', () => {
  it('stores several roles once each, in a fixed order', async () => {
    const { groupId, organiser, member, membership } = await seedClub();

    await setMemberRoles(services, organiser, {
      groupId,
      userId: member.id,
      roles: ['driver', 'guide', 'driver'],
    });

    expect(await readDocument('memberships', membership.id)).toEqual({
      ...membership,
      roles: ['guide', 'driver'],
    });
  });

  it('rejects a member who gives themselves a role', async () => {
    const { groupId, member } = await seedClub();

    const result = setMemberRoles(services, member, { groupId, userId: member.id, roles: ['guide'] });

    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it('rejects a role for a non-member', async () => {
    const { groupId, organiser } = await seedClub();

    const result = setMemberRoles(services, organiser, { groupId, userId: 'non-member', roles: ['guide'] });

    await expect(result).rejects.toMatchObject({ code: 'not_a_member' });
  });
});

describe('removeMember', () => {
  it('counts a repeated removal once', async () => {
    const { groupId, organiser, member } = await seedClub();

    await removeMember(services, organiser, { groupId, userId: member.id });
    await removeMember(services, organiser, { groupId, userId: member.id });

    await expectMemberCount(groupId, 1);
  });

  it('stops the member from joining again', async () => {
    const { groupId, organiser, member } = await seedClub();

    await removeMember(services, organiser, { groupId, userId: member.id });

    await expect(joinGroup(services, member, { groupId })).rejects.toMatchObject({ code: 'member_banned' });
  });

  it('bans a member who left just before the removal', async () => {
    const { groupId, organiser, member } = await seedClub();
    await leaveGroup(services, member, { groupId });

    await removeMember(services, organiser, { groupId, userId: member.id });

    expect(await readCollection('groupBans')).toMatchObject([{ groupId, userId: member.id }]);
  });

  it('rejects a removal by a member', async () => {
    const { groupId, organiser, member } = await seedClub();

    await expect(removeMember(services, member, { groupId, userId: organiser.id })).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it('rejects the removal of the organiser', async () => {
    const { groupId, organiser } = await seedClub();

    await expect(removeMember(services, organiser, { groupId, userId: organiser.id })).rejects.toMatchObject({
      code: 'organiser_cannot_leave',
    });
  });
});

describe('readmitMember', () => {
  it('lets a removed member join again', async () => {
    const { groupId, organiser, member } = await seedClub();
    await removeMember(services, organiser, { groupId, userId: member.id });

    await readmitMember(services, organiser, { groupId, userId: member.id });
    await joinGroup(services, member, { groupId });

    await expectMemberCount(groupId, 2);
  });

  it('rejects a removed member who readmits themselves', async () => {
    const { groupId, organiser, member } = await seedClub();
    await removeMember(services, organiser, { groupId, userId: member.id });

    await expect(readmitMember(services, member, { groupId, userId: member.id })).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });
});
