import { callFunction } from '@reefcall/app/src/api/callFunction';
import { cancelEventContract } from '@reefcall/core/events/contracts';
import { waitFor } from '@testing-library/react-native';

import { readCollection, seedEvent, seedRsvp, seedUser } from '../support/seedDocuments';
import { createTestClient } from '../support/testClient';

it('notifies an attendee through the deployed callable and its trigger', async () => {
  const [organiser, attendee] = await Promise.all([seedUser(), seedUser()]);
  const event = await seedEvent({ organiserId: organiser.id });
  await seedRsvp(event, attendee.id);

  await callFunction(await createTestClient(organiser), cancelEventContract, {
    eventId: event.id,
    scope: 'occurrence',
  });

  await waitFor(async () =>
    expect(await readCollection('notifications')).toMatchObject([
      { userId: attendee.id, type: 'event_cancelled' },
    ]),
  );
});
