import { removeAttendee } from '@reefcall/functions/events/attendees';
import { screen } from '@testing-library/react-native';

import { confirmDialog } from '../support/confirmDialog';
import { findButton, getEventUrl } from '../support/events';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { seedEvent, seedRsvp, seedUser } from '../support/seedDocuments';
import { createTestServices } from '../support/testServices';

async function seedFullEvent() {
  const [event, attendee, otherAttendee] = await Promise.all([
    seedEvent({ capacity: 2 }),
    seedUser(),
    seedUser(),
  ]);
  await Promise.all([seedRsvp(event, attendee.id), seedRsvp(event, otherAttendee.id)]);
  return { event, attendee };
}

describe('Acceptance check 7: full event', () => {
  it('shows a third user a disabled Full button', async () => {
    const { event } = await seedFullEvent();

    await renderApp({ user: await seedUser(), url: getEventUrl(event) });

    expect(await findButton('Full')).toBeDisabled();
  });

  it('changes the button to Join as soon as an attendee leaves', async () => {
    const { event, attendee } = await seedFullEvent();
    await renderApp({ user: await seedUser(), url: getEventUrl(event) });
    await findButton('Full');

    await removeAttendee(createTestServices(), event.id, attendee.id);

    expect(await findButton('Join')).toBeEnabled();
  });

  it('lets an attendee leave', async () => {
    const { event, attendee } = await seedFullEvent();
    await renderApp({ user: attendee, url: getEventUrl(event) });

    await pressButton('Leave');
    await confirmDialog('Leave');

    expect(await screen.findByText('1 of 2 going')).toBeOnTheScreen();
  });
});
