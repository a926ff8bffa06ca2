import { screen, waitFor } from '@testing-library/react-native';

import { listBubbles, openChat, renderChat, sendChatMessage } from '../support/chat';
import { failRequests } from '../support/device/network';
import { readMessageTexts, seedClub } from '../support/groups';
import { pressButton } from '../support/pressButton';
import { seedMessage } from '../support/seedDocuments';

const TEXTS = ['On the boat', 'No signal out here', 'Back at four'];
const TIME = expect.stringMatching(/^\d\d:\d\d$/);

async function renderEmptyChat() {
  const { groupId, member } = await seedClub();
  const app = await renderChat(member, groupId);
  await screen.findByText('No messages yet');
  return { app, groupId };
}

function waitForStoredTexts(expectedTexts: string[]) {
  return waitFor(async () => expect(await readMessageTexts()).toEqual(expectedTexts));
}

it('delivers three offline messages once each and in order after a restart and a reconnection', async () => {
  const { app, groupId } = await renderEmptyChat();
  await app.goOffline();
  for (const text of TEXTS) await sendChatMessage(text);

  await app.restartApp({ url: 'reefcall://groups', isOffline: true });
  await openChat(groupId);
  await waitFor(() => expect(listBubbles()).toEqual(TEXTS.map((text) => [text, 'sending'])));
  expect(await readMessageTexts()).toEqual([]);

  await app.goOnline();

  await waitFor(() => expect(listBubbles()).toEqual(TEXTS.map((text) => [text, TIME])));
  expect(await readMessageTexts()).toEqual(TEXTS);
});

it('delivers a message whose reply was lost once and in order, while another screen is open', async () => {
  const { app } = await renderEmptyChat();
  await app.goOffline();
  for (const text of TEXTS) await sendChatMessage(text);
  await pressButton('Back');
  app.loseNextReply('sendMessage');

  await app.goOnline();

  await waitForStoredTexts(TEXTS);
});

it('keeps a message as "sending" while the phone reports a connection but requests fail', async () => {
  const { app } = await renderEmptyChat();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const countAttempts = () =>
    fetchSpy.mock.calls.filter(([url]) => String(url).endsWith('/sendMessage')).length;
  failRequests(/sendMessage/);

  await sendChatMessage('One bar of signal');

  await waitFor(() => expect(countAttempts()).toBeGreaterThan(1));
  await waitFor(() => expect(listBubbles()).toEqual([['One bar of signal', 'sending']]));
  await app.goOnline();
  await waitForStoredTexts(['One bar of signal']);
});

it('shows the recent chat after a restart offline', async () => {
  const { groupId, organiser, member } = await seedClub();
  await seedMessage({ groupId, userId: organiser.id, text: 'Meet at the jetty' });
  const app = await renderChat(member, groupId);
  await screen.findByText('Meet at the jetty');
  await screen.findByText('Jonas');

  await app.restartApp({ url: 'reefcall://groups', isOffline: true });
  await openChat(groupId);

  await waitFor(() => expect(listBubbles()).toEqual([['Jonas', 'Meet at the jetty', TIME]]));
});
