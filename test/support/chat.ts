import { fireEvent, screen, within } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit';

import { pressButton } from './pressButton';
import { renderApp } from './renderApp';

/** Opens a chat from its row in "My groups". */
export async function openChat(groupId: string) {
  fireEvent.press(await screen.findByTestId(`my-group-${groupId}`));
  await screen.findByLabelText('Message');
}

export async function renderChat(user: { id: string }, groupId: string) {
  const app = await renderApp({ user, url: 'reefcall://groups' });
  await openChat(groupId);
  return app;
}

export async function sendChatMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

/** FlashList positions its cells by `index`, and mounts them in any order. */
function getCellIndex(element: ReturnType<typeof screen.getByTestId>): number {
  return element.props.index ?? getCellIndex(element.parent);
}

/** Returns the lines of each bubble, top first: the author if it has one, the text, and the time or status. */
export function listBubbles() {
  return sortBy(screen.queryAllByTestId('message-bubble'), [getCellIndex]).map((bubble) =>
    within(bubble)
      .getAllByText(/./)
      .map((line) => line.props.children),
  );
}
