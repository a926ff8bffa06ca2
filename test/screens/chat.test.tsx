import { ERROR_MESSAGES } from '@reefcall/app/src/format/errorMessages';
import { removeMember } from '@reefcall/functions/groups/removeMember';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { setStringAsync } from 'expo-clipboard';

import { listBubbles, openChat, renderChat, sendChatMessage } from '../support/chat';
import { confirmDialog } from '../support/confirmDialog';
import { readMessageTexts, seedClub, seedNumberedMessages } from '../support/groups';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import {
  readCollection,
  seedBlock,
  seedDocument,
  seedGroup,
  seedMembership,
  seedMessage,
} from '../support/seedDocuments';
import { createTestServices } from '../support/testServices';

const TEXT = 'Meet at the jetty';

/** Opens a chat as Amira. It has one message, by the club's `organiser` or `member`. */
async function renderChatWithMessage(author: 'organiser' | 'member') {
  const club = await seedClub();
  const message = await seedMessage({ groupId: club.groupId, userId: club[author].id, text: TEXT });
  const app = await renderChat(club.member, club.groupId);
  await screen.findByText(TEXT);
  return { ...club, message, app };
}

/** Returns the text of every loaded message. The list renders only those near its viewport. */
function listLoadedTexts() {
  const rows = screen.UNSAFE_getAllByProps({ testID: 'message-list' })[0].props.data;
  return rows.flatMap((row) => row.message?.text ?? []);
}

describe('reading', () => {
  it("shows an author's name and roles", async () => {
    const { groupId, organiser, member, membership } = await seedClub();
    await seedDocument('memberships', { ...membership, roles: ['guide', 'driver'] });
    await seedMessage({ groupId, userId: member.id });

    await renderChat(organiser, groupId);

    expect(await screen.findByText('Amira · Guide · Driver')).toBeOnTheScreen();
  });

  it('shows "Hidden" for a message by a user who blocked the reader', async () => {
    const { groupId, organiser, member } = await seedClub();
    await seedMessage({ groupId, userId: organiser.id });
    await seedBlock(organiser.id, member.id);

    await renderChat(member, groupId);

    await waitFor(() => expect(listBubbles()).toEqual([['Hidden']]));
  });

  it('shows "Removed user" as the author whose account was removed', async () => {
    const { groupId, member } = await seedClub();
    await seedMessage({ groupId, userId: 'removed-user' });

    await renderChat(member, groupId);

    expect(await screen.findByText('Removed user')).toBeOnTheScreen();
  });

  it('replaces the composer with a banner when the reader is suspended', async () => {
    const { member } = await renderChatWithMessage('organiser');

    await createTestServices().collections.users.doc(member.id).update({ suspended: true });

    await screen.findByText('Your account is suspended');
    expect(screen.queryByRole('button', { name: 'Send' })).not.toBeOnTheScreen();
  });

  it('joins an older page and a new message to the history without a gap', async () => {
    const { groupId, organiser, member } = await seedClub();
    await seedNumberedMessages(45, { groupId, userId: organiser.id });
    await renderChat(member, groupId);

    fireEvent(await screen.findByTestId('message-list'), 'startReached');
    await waitFor(() => expect(listLoadedTexts()).toHaveLength(45));
    await act(() => seedMessage({ groupId, userId: organiser.id, text: 'Message 46' }));

    await waitFor(() => expect(listLoadedTexts()).toEqual(range(1, 47).map((number) => `Message ${number}`)));
  });

  it('closes the chat to a member who is removed while reading it', async () => {
    const { groupId, organiser, member } = await renderChatWithMessage('organiser');

    await act(() => removeMember(createTestServices(), organiser, { groupId, userId: member.id }));

    expect(await screen.findByText('The chat is for members')).toBeOnTheScreen();
    expect(screen.queryByText(TEXT)).not.toBeOnTheScreen();
  });

  it('marks a group as unread until its chat is opened', async () => {
    const { groupId, organiser, member } = await seedClub();
    await seedMessage({ groupId, userId: organiser.id, text: TEXT });
    await renderApp({ user: member, url: 'reefcall://groups' });

    await pressButton(/Unread messages/);
    await screen.findByText(TEXT);
    await pressButton('Back');

    expect(await screen.findByLabelText(`Friday Divers · Jonas: ${TEXT}`)).toBeOnTheScreen();
  });
});

describe('a long press', () => {
  it('copies the text', async () => {
    await renderChatWithMessage('organiser');

    fireEvent(screen.getByText(TEXT), 'longPress');
    await pressButton('Copy text');

    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith(TEXT);
  });

  it("deletes the user's own message", async () => {
    await renderChatWithMessage('member');

    fireEvent(screen.getByText(TEXT), 'longPress');
    await pressButton('Delete message');
    await confirmDialog('Delete');

    await screen.findByText('No messages yet');
    await waitFor(async () => expect(await readMessageTexts()).toEqual([]));
  });

  it("reports another user's message", async () => {
    const { message } = await renderChatWithMessage('organiser');

    fireEvent(screen.getByText(TEXT), 'longPress');
    await pressButton('Report message');
    fireEvent.press(await screen.findByRole('radio', { name: 'Spam' }));
    await pressButton('Send report');

    await waitFor(async () =>
      expect(await readCollection('reports')).toMatchObject([
        { targetType: 'message', targetId: message.id },
      ]),
    );
  });

  it('lets the organiser remove the author of a "Hidden" message', async () => {
    const { groupId, organiser, member } = await seedClub();
    await seedMessage({ groupId, userId: member.id });
    await seedBlock(member.id, organiser.id);
    await renderChat(organiser, groupId);

    fireEvent(await screen.findByText('Hidden'), 'longPress');
    await pressButton('Remove from group');
    await screen.findByText('Remove this diver?');
    await confirmDialog('Remove');

    await screen.findByText('Removed from the group');
    expect(await readCollection('groupBans')).toMatchObject([{ userId: member.id }]);
  });
});

describe('the composer', () => {
  it('keeps a draft after the chat is closed', async () => {
    const { groupId } = await renderChatWithMessage('organiser');
    fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');

    await pressButton('Back');
    await openChat(groupId);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  it('names the limit and does not send a message over 2,000 characters', async () => {
    await renderChatWithMessage('organiser');

    fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(2001));

    expect(screen.getByText(/Use at most 2,000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('a refused message', () => {
  /** Amira writes "Still on?" offline, and is then removed from the group. */
  async function queueMessageAndRemoveAuthor() {
    const chat = await renderChatWithMessage('organiser');
    await chat.app.goOffline();
    await sendChatMessage('Still on?');
    await act(() =>
      removeMember(createTestServices(), chat.organiser, { groupId: chat.groupId, userId: chat.member.id }),
    );
    return chat;
  }

  it('shows the error and stays unsent', async () => {
    const { app } = await queueMessageAndRemoveAuthor();

    await app.goOnline();

    expect(await screen.findByText(ERROR_MESSAGES.not_a_member)).toBeOnTheScreen();
    await waitFor(() => expect(listBubbles()).toContainEqual(['Still on?', 'not sent']));
    expect(screen.queryByText('A group message wasn’t sent.')).not.toBeOnTheScreen();
    await waitFor(async () => expect(await readMessageTexts()).toEqual([TEXT]));
  });

  it('is sent by Retry once the user is a member again', async () => {
    const { app, group, member } = await queueMessageAndRemoveAuthor();
    await app.goOnline();
    await screen.findByText('not sent');
    await act(() => seedMembership(group, member.id));

    await pressButton('Retry');

    await waitFor(async () => expect(await readMessageTexts()).toEqual([TEXT, 'Still on?']));
  });

  it('is removed by Discard', async () => {
    const { app } = await queueMessageAndRemoveAuthor();
    await app.goOnline();

    await pressButton('Discard');
    await confirmDialog('Discard message');

    await waitFor(() => expect(screen.queryByText('Still on?')).not.toBeOnTheScreen());
  });

  it('does not block a later message to another group', async () => {
    const { groupId, organiser, member } = await seedClub();
    const otherGroup = await seedGroup({ name: 'Tiran Weekend', ownerId: member.id });
    const app = await renderChat(member, groupId);
    await app.goOffline();
    await sendChatMessage('Still on?');
    await pressButton('Back');
    await openChat(otherGroup.id);
    await sendChatMessage('Boat is booked');
    await act(() => removeMember(createTestServices(), organiser, { groupId, userId: member.id }));

    await app.goOnline();

    await waitFor(async () => expect(await readMessageTexts()).toEqual(['Boat is booked']));
  });

  it('is announced while another screen is open', async () => {
    const { app } = await queueMessageAndRemoveAuthor();
    await pressButton('Back');

    await app.goOnline();
    await pressButton('View');

    expect(await screen.findByText('not sent')).toBeOnTheScreen();
  });

  it('is reachable from the Groups tab although the group is no longer listed', async () => {
    const { app } = await queueMessageAndRemoveAuthor();
    await pressButton('Back');

    await app.goOnline();
    await pressButton('Review');

    expect(await screen.findByText('Still on?')).toBeOnTheScreen();
  });
});
