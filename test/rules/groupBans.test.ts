import { assertFails } from '@firebase/rules-unit-testing';
import { getMembershipId } from '@reefcall/core/groups/membership';
import { collection, deleteDoc, doc, getDocs, query, setDoc, where } from 'firebase/firestore';

import { seedClub } from '../support/groups';
import { getFirestoreAs } from '../support/rules';
import { seedDocument, seedUser } from '../support/seedDocuments';

async function seedBan(groupId) {
  const { id: userId } = await seedUser();
  return seedDocument('groupBans', {
    id: getMembershipId(groupId, userId),
    groupId,
    userId,
    createdAt: Date.now(),
  });
}

function listBans(callerId, groupId) {
  return getDocs(query(collection(getFirestoreAs(callerId), 'groupBans'), where('groupId', '==', groupId)));
}

describe('groupBans', () => {
  it("lets the organiser list the group's bans", async () => {
    const { groupId, organiser } = await seedClub();
    await seedBan(groupId);

    expect((await listBans(organiser.id, groupId)).size).toBe(1);
  });

  it('denies a guest and a member the list', async () => {
    const { groupId, member } = await seedClub();

    await assertFails(listBans(null, groupId));
    await assertFails(listBans(member.id, groupId));
  });

  it('denies a removed member the deletion of their ban', async () => {
    const ban = await seedBan((await seedClub()).groupId);

    await assertFails(deleteDoc(doc(getFirestoreAs(ban.userId), 'groupBans', ban.id)));
  });

  it('denies the organiser a direct ban', async () => {
    const { groupId, organiser, membership } = await seedClub();
    const reference = doc(getFirestoreAs(organiser.id), 'groupBans', membership.id);

    await assertFails(setDoc(reference, { groupId, userId: membership.userId, createdAt: new Date() }));
  });
});
