import { screen } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../support/buildDocuments';
import { moveMapCamera, waitForPins } from '../support/map';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import {
  seedBeacon,
  seedBlock,
  seedGroup,
  seedMembership,
  seedMessage,
  seedSighting,
  seedUser,
} from '../support/seedDocuments';

describe.each([
  ['blocker', 'blocked'],
  ['blocked', 'blocker'],
])('the %s user', (userId, otherUserId) => {
  const user = { id: userId };

  beforeEach(() =>
    Promise.all([seedUser({ id: 'blocker' }), seedUser({ id: 'blocked' }), seedBlock('blocker', 'blocked')]),
  );

  it("does not see the other user's sightings", async () => {
    await seedSighting({ userId: otherUserId, commonName: 'Dugong' });
    await seedSighting({ commonName: 'Whale Shark' });

    await renderApp({ user, url: 'reefcall://discover' });

    await screen.findByText('Whale Shark');
    expect(screen.queryByText('Dugong')).not.toBeOnTheScreen();
  });

  it("does not see the other user's Beacon", async () => {
    await seedBeacon({ userId: otherUserId });
    const visibleBeacon = await seedBeacon();
    await renderApp({ user });

    await moveMapCamera(DEFAULT_POSITION);

    await waitForPins('beacon', [visibleBeacon]);
  });

  it("sees the other user's message in a shared group as Hidden", async () => {
    const group = await seedGroup({ ownerId: otherUserId });
    await seedMembership(group, userId);
    const message = await seedMessage({ groupId: group.id, userId: otherUserId });
    await renderApp({ user, url: `reefcall://group/${group.id}` });

    await pressButton('Open chat');

    await screen.findByText('Hidden');
    expect(screen.queryByText(message.text)).not.toBeOnTheScreen();
  });
});
