import { DAY_MS, MINUTE_MS } from '@reefcall/core/time/durations';
import { sendEventReminders } from '@reefcall/functions/events/sendEventReminders';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { getEventUrl, seedSeries } from '../support/events';
import { renderApp } from '../support/renderApp';
import { readCollection, seedUser } from '../support/seedDocuments';
import { createTestServices } from '../support/testServices';

async function joinSecondDate() {
  const [dates, user] = await Promise.all([seedSeries(), seedUser()]);
  const app = await renderApp({ user, url: getEventUrl(dates[0]) });
  const secondRow = within(await screen.findByTestId(`occurrence-${dates[1].id}`));
  fireEvent.press(secondRow.getByRole('button', { name: /^Join/ }));
  await secondRow.findByText('Going');
  return { app, dates, user };
}

describe('Acceptance check 6: per-date RSVP', () => {
  it('shows Going on the joined date only', async () => {
    await joinSecondDate();

    expect(screen.getAllByTestId(/^occurrence-/)).toHaveLength(3);
    expect(screen.getAllByText('Going')).toHaveLength(1);
  });

  it('schedules one local reminder, 24 hours before the joined date', async () => {
    const { app, dates } = await joinSecondDate();

    await waitFor(() =>
      expect(app.notifications.scheduled).toMatchObject([
        { deliverAt: dates[1].startAt - DAY_MS, target: { type: 'event', id: dates[1].id } },
      ]),
    );
  });

  it('sends one reminder from the server, 24 hours before the joined date', async () => {
    const { dates, user } = await joinSecondDate();

    for (const time of dates.flatMap(({ startAt }) => [startAt - DAY_MS - MINUTE_MS, startAt - DAY_MS])) {
      await sendEventReminders(createTestServices({ getCurrentTime: () => time }));
    }

    expect(await readCollection('notifications')).toMatchObject([
      {
        userId: user.id,
        type: 'event_reminder',
        createdAt: dates[1].startAt - DAY_MS,
        target: { id: dates[1].id },
      },
    ]);
  });
});
