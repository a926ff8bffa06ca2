import type { DiveEvent } from '@reefcall/core/events/event';
import { DAY_MS } from '@reefcall/core/time/durations';
import { waitFor } from '@testing-library/react-native';

import { confirmDialog } from '../support/confirmDialog';
import { openOwnEvent } from '../support/openOwnEvent';
import { pressButton } from '../support/pressButton';
import { seedDocument, seedUser, type TestUser } from '../support/seedDocuments';

let user: TestUser;

beforeEach(async () => {
  user = await seedUser();
});

async function joinAndWaitForReminder() {
  const { event, app } = await openOwnEvent(user);
  await pressButton('Join');
  await waitFor(() => expect(app.notifications.scheduled).toHaveLength(1));
  return { event, app };
}

it('moves the reminder of a postponed event', async () => {
  const { event, app } = await joinAndWaitForReminder();

  await seedDocument('events', { ...event, startAt: event.startAt + DAY_MS, endAt: event.endAt + DAY_MS });

  await waitFor(() => expect(app.notifications.scheduled).toMatchObject([{ deliverAt: event.startAt }]));
});

it.each([
  ['the event is cancelled', (event: DiveEvent) => seedDocument('events', { ...event, status: 'cancelled' })],
  [
    'the event is hidden',
    (event: DiveEvent) => seedDocument('events', { ...event, organiserId: 'another-user', hidden: true }),
  ],
  ['the user leaves', () => pressButton('Leave').then(() => confirmDialog('Leave'))],
  [
    'the user turns reminders off',
    () =>
      seedDocument('users', {
        ...user,
        notificationSettings: { ...user.notificationSettings, eventReminders: false },
      }),
  ],
])('cancels the reminder when %s', async (_name, applyChange) => {
  const { event, app } = await joinAndWaitForReminder();

  await applyChange(event);

  await waitFor(() => expect(app.notifications.scheduled).toEqual([]));
});
