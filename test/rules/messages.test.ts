import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { encodeDocument } from '@reefcall/core/documents/encoding';
import { removeMember } from '@reefcall/functions/groups/removeMember';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { seedClub } from '../support/groups';
import { createRulesContext, getFirestoreAs } from '../support/rules';
import { seedMessage } from '../support/seedDocuments';
import { createTestServices } from '../support/testServices';

/** Seeds a club in which the member has written one message. */
async function seedChat(messageOverrides = {}) {
  const club = await seedClub();
  const message = await seedMessage({ groupId: club.groupId, userId: club.member.id, ...messageOverrides });
  return { ...club, message };
}

function listMessages(firestore, groupId) {
  return getDocs(
    query(collection(firestore, 'messages'), where('groupId', '==', groupId), where('hidden', '==', false)),
  );
}

function getMessageReference(user, messageId) {
  return doc(getFirestoreAs(user.id), 'messages', messageId);
}

describe('reading messages', () => {
  it('lets a member read the chat', async () => {
    const { groupId, member } = await seedChat();

    expect((await listMessages(getFirestoreAs(member.id), groupId)).size).toBe(1);
  });

  it.each(['guest', 'other'])('denies the chat to %s, who is not a member', async (role) => {
    const { groupId, message } = await seedChat();
    const { firestore } = await createRulesContext(role);

    await assertFails(listMessages(firestore, groupId));
    await assertFails(getDoc(doc(firestore, 'messages', message.id)));
  });

  it("denies a member another group's chat", async () => {
    const [{ member }, { groupId: otherGroupId }] = await Promise.all([seedChat(), seedChat()]);

    await assertFails(listMessages(getFirestoreAs(member.id), otherGroupId));
  });

  it('denies the chat to a removed member', async () => {
    const { groupId, organiser, member, message } = await seedChat();
    await removeMember(createTestServices(), organiser, { groupId, userId: member.id });

    await assertFails(listMessages(getFirestoreAs(member.id), groupId));
    await assertFails(getDoc(getMessageReference(member, message.id)));
  });

  it('denies the chat to a removed account whose membership is not yet deleted', async () => {
    const { groupId, member } = await seedChat();
    await createTestServices().collections.users.doc(member.id).delete();

    await assertFails(listMessages(getFirestoreAs(member.id), groupId));
  });

  it('denies a member the chat of a hidden group', async () => {
    const { groupId, member } = await seedChat();
    await createTestServices().collections.groups.doc(groupId).update({ hidden: true });

    await assertFails(listMessages(getFirestoreAs(member.id), groupId));
  });

  it("denies a member another's hidden message", async () => {
    const { organiser, message } = await seedChat({ hidden: true });

    await assertFails(getDoc(getMessageReference(organiser, message.id)));
  });

  it('lets a moderator read one message, but not the chat', async () => {
    const { groupId, message } = await seedChat();
    const { firestore } = await createRulesContext('moderator');

    await assertSucceeds(getDoc(doc(firestore, 'messages', message.id)));
    await assertFails(listMessages(firestore, groupId));
  });
});

describe('writing messages', () => {
  it.each(['member', 'organiser'])(
    'denies a member a direct create with the userId of the %s',
    async (author) => {
      const chat = await seedChat();
      const newMessage = encodeDocument({ ...chat.message, userId: chat[author].id });

      await assertFails(setDoc(getMessageReference(chat.member, 'new'), newMessage));
    },
  );

  it('denies the author an edit', async () => {
    const { member, message } = await seedChat();

    await assertFails(updateDoc(getMessageReference(member, message.id), { text: 'Edited' }));
  });

  it('lets the author delete a message', async () => {
    const { member, message } = await seedChat();

    await assertSucceeds(deleteDoc(getMessageReference(member, message.id)));
  });

  it("denies the organiser the deletion of another's message", async () => {
    const { organiser, message } = await seedChat();

    await assertFails(deleteDoc(getMessageReference(organiser, message.id)));
  });

  it('denies the author the deletion of a hidden message', async () => {
    const { member, message } = await seedChat({ hidden: true });

    await assertFails(deleteDoc(getMessageReference(member, message.id)));
  });
});
