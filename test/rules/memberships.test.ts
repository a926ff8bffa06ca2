import { assertFails } from '@firebase/rules-unit-testing';
import { getMembershipId } from '@reefcall/core/groups/membership';
import { deleteGroup } from '@reefcall/functions/groups/deleteGroup';
import { collection, deleteDoc, doc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';

import { seedClub } from '../support/groups';
import { createRulesContext, getFirestoreAs } from '../support/rules';
import { createTestServices } from '../support/testServices';

function listMemberships(callerId, field, value) {
  return getDocs(query(collection(getFirestoreAs(callerId), 'memberships'), where(field, '==', value)));
}

describe('memberships', () => {
  it("lets a guest read one group's roster", async () => {
    const { groupId } = await seedClub();

    expect((await listMemberships(null, 'groupId', groupId)).size).toBe(2);
  });

  it('denies a guest the roster of a hidden group', async () => {
    const { groupId } = await seedClub({ hidden: true });

    await assertFails(listMemberships(null, 'groupId', groupId));
  });

  it('denies a guest the remaining roster of a deleted group', async () => {
    const { groupId, organiser } = await seedClub();
    await deleteGroup(createTestServices(), organiser, { groupId });

    await assertFails(listMemberships(null, 'groupId', groupId));
  });

  it('lets a user list their own memberships', async () => {
    const { member } = await seedClub();

    expect((await listMemberships(member.id, 'userId', member.id)).size).toBe(1);
  });

  it("denies the list of another user's memberships", async () => {
    const { organiser, member } = await seedClub();

    await assertFails(listMemberships(null, 'userId', member.id));
    await assertFails(listMemberships(organiser.id, 'userId', member.id));
  });

  it.each(['member', 'organiser'])('denies the %s a direct change of roles', async (caller) => {
    const club = await seedClub();
    const reference = doc(getFirestoreAs(club[caller].id), 'memberships', club.membership.id);

    await assertFails(updateDoc(reference, { roles: ['guide'] }));
  });

  it('denies a direct join', async () => {
    const { groupId } = await seedClub();
    const { firestore, userId } = await createRulesContext('other');
    const reference = doc(firestore, 'memberships', getMembershipId(groupId, userId));

    await assertFails(setDoc(reference, { groupId, userId, roles: [], joinedAt: new Date() }));
  });

  it('denies a direct leave, which would not update memberCount', async () => {
    const { member, membership } = await seedClub();

    await assertFails(deleteDoc(doc(getFirestoreAs(member.id), 'memberships', membership.id)));
  });
});
