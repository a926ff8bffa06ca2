import { removeMember } from '@reefcall/functions/groups/removeMember';
import { consumeRateLimit } from '@reefcall/functions/platform/rateLimit';

import { readMessageTexts, seedClub } from '../../support/groups';
import { invokeCallable } from '../../support/invokeCallable';
import { readCollection, seedMembership, seedUser } from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

const services = createTestServices();

function sendMessageAs(user, input) {
  return invokeCallable(services, 'sendMessage', user, { requestId: 'request-1', text: 'Hello', ...input });
}

describe('sendMessage', () => {
  it('stores the trimmed text with the caller as its author', async () => {
    const { groupId, member } = await seedClub();

    await sendMessageAs(member, { groupId, text: '  Count me in!\n' });

    expect(await readCollection('messages')).toMatchObject([
      { groupId, userId: member.id, text: 'Count me in!' },
    ]);
  });

  it('returns the stored message for a repeated requestId', async () => {
    const { groupId, member } = await seedClub();
    const message = await sendMessageAs(member, { groupId });

    expect(await sendMessageAs(member, { groupId })).toEqual(message);
    expect(await readCollection('messages')).toEqual([message]);
  });

  it('keeps the messages of two users who choose the same requestId apart', async () => {
    const { groupId, organiser, member } = await seedClub();

    await sendMessageAs(organiser, { groupId, text: 'First' });
    await sendMessageAs(member, { groupId, text: 'Second' });

    expect(await readMessageTexts()).toEqual(['First', 'Second']);
  });

  it('writes the text to no collection other than messages', async () => {
    const { groupId, member } = await seedClub();
    const text = 'The gate code is 4821';

    await sendMessageAs(member, { groupId, text });

    const collections = await services.firestore.listCollections();
    const snapshots = await Promise.all(collections.map((collection) => collection.get()));
    const documentsWithText = snapshots
      .flatMap((snapshot) => snapshot.docs)
      .filter((document) => JSON.stringify(document.data()).includes(text));
    expect(documentsWithText.map((document) => document.ref.parent.id)).toEqual(['messages']);
  });

  it('rejects a non-member', async () => {
    const { groupId } = await seedClub();

    await expect(sendMessageAs(await seedUser(), { groupId })).rejects.toMatchObject({
      code: 'not_a_member',
    });
  });

  it('rejects a removed member', async () => {
    const { groupId, organiser, member } = await seedClub();
    await removeMember(services, organiser, { groupId, userId: member.id });

    await expect(sendMessageAs(member, { groupId })).rejects.toMatchObject({ code: 'not_a_member' });
  });

  it('rejects a suspended member', async () => {
    const { group, groupId } = await seedClub();
    const user = await seedUser({ suspended: true });
    await seedMembership(group, user.id);

    await expect(sendMessageAs(user, { groupId })).rejects.toMatchObject({ code: 'account_suspended' });
  });

  it('rejects a message to a hidden group', async () => {
    const { groupId, member } = await seedClub({ hidden: true });

    await expect(sendMessageAs(member, { groupId })).rejects.toMatchObject({ code: 'not_found' });
  });

  it.each([
    ["another user's userId", { userId: 'other-user' }],
    ['blank text', { text: ' \n ' }],
    ['2,001 characters', { text: 'a'.repeat(2001) }],
  ])('rejects an input with %s', async (_description, fields) => {
    const { groupId, member } = await seedClub();

    await expect(sendMessageAs(member, { groupId, ...fields })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  it('rejects the 61st message in one minute', async () => {
    const { groupId, member } = await seedClub();
    await consumeRateLimit(services, { limitName: 'messages', userId: member.id, requestCount: 60 });

    await expect(sendMessageAs(member, { groupId })).rejects.toMatchObject({ code: 'rate_limit_messages' });
  });
});
