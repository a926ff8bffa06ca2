import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { confirmDialog } from '../support/confirmDialog';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { seedReportCase } from '../support/reportTargets';
import { readCollection, seedEvent, seedUser } from '../support/seedDocuments';

async function openModeration() {
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  await pressButton('Moderation');
}

it('lists an event that was reported as spam as open in the Moderation queue', async () => {
  const event = await seedEvent({ title: 'Cheap regulators' });
  await renderApp({ user: await seedUser({ isModerator: true }), url: `reefcall://event/${event.id}` });
  await pressButton('More options');
  await pressButton('Report event');
  fireEvent.press(await screen.findByRole('radio', { name: 'Spam' }));
  await pressButton('Send report');
  await pressButton('Done');

  await pressButton('Back');
  await openModeration();

  expect(await screen.findByHintText('Opens the reports')).toHaveTextContent(
    /Spam.*Cheap regulators.*Open · 1 report/s,
  );
});

it('hides the event when a moderator presses Remove', async () => {
  const { moderator } = await seedReportCase('event');
  await renderApp({ user: moderator });
  await openModeration();

  await pressButton('Remove');
  await confirmDialog('Remove');

  await waitFor(async () => expect(await readCollection('events')).toMatchObject([{ hidden: true }]));
  expect(await screen.findByText('The queue is clear')).toBeOnTheScreen();
});
