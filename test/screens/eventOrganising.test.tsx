import { sortSoonestFirst } from '@reefcall/core/events/eventFilters';
import { DAY_MS } from '@reefcall/core/time/durations';
import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { confirmDialog } from '../support/confirmDialog';
import { findButton, getEventUrl, seedSeries } from '../support/events';
import { openOwnEvent } from '../support/openOwnEvent';
import { pickDateTime } from '../support/pickDateTime';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import {
  readCollection,
  readDocument,
  seedEvent,
  seedGroup,
  seedRsvp,
  seedSite,
  seedUser,
  type TestUser,
} from '../support/seedDocuments';
import { waitForCards } from '../support/waitForCards';

const NEXT_YEAR = new Date().getFullYear() + 1;

let user: TestUser;

beforeEach(async () => {
  user = await seedUser();
});

async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function selectOption(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function pickWallClock(label: string, wallClock: string) {
  await pickDateTime(label, Date.parse(`${wallClock}Z`));
}

async function selectSearchResult(placeholder: string, name: string) {
  fireEvent.changeText(await screen.findByPlaceholderText(placeholder), name.toLowerCase());
  fireEvent.press(await screen.findByText(name));
}

/** Opens the form and fills in a valid event at a venue in Dahab. */
async function fillNewEventForm() {
  const app = await renderApp({ user, url: 'reefcall://events' });
  await pressButton('Create');
  await pressButton('Club night');
  await enterText('Title', 'Pool night');
  await selectOption('Other venue');
  await enterText('Venue name', 'Lagoon pool');
  await pressButton('Position');
  await selectSearchResult('Search for a town', 'Dahab');
  return app;
}

async function submitNewEvent() {
  await pressButton('Create event');
  await findButton('Edit');
  return sortSoonestFirst(await readCollection('events'));
}

describe('creating an event', () => {
  it('stores a weekly series at the local time of the venue', async () => {
    await fillNewEventForm();
    await pickWallClock('Starts', `${NEXT_YEAR}-05-10T08:00`);
    await selectOption('Weekly');
    fireEvent(await screen.findByLabelText('Number of dates'), 'valueChange', '2');
    expect(screen.getByText(/ 17 May$/)).toBeOnTheScreen();

    const events = await submitNewEvent();

    const expectedTimes = [`${NEXT_YEAR}-05-10T05:00Z`, `${NEXT_YEAR}-05-17T05:00Z`].map(Date.parse);
    expect(events.map((event) => event.startAt)).toEqual(expectedTimes);
  });

  it('offers from 2 to 12 weekly dates', async () => {
    await fillNewEventForm();

    await selectOption('Weekly');

    const { items } = (await screen.findByLabelText('Number of dates')).props;
    expect(items.map(({ value }) => Number(value))).toEqual(range(2, 13));
  });

  it('stores the chosen site and group', async () => {
    const [site, group] = await Promise.all([seedSite(), seedGroup({ ownerId: user.id })]);
    await fillNewEventForm();
    await selectOption('Dive site');
    await pressButton('Site');
    await selectSearchResult('Search dive sites', site.name);
    await selectOption(group.name);

    expect(await submitNewEvent()).toMatchObject([
      { siteId: site.id, locationName: site.name, groupId: group.id },
    ]);
  });

  it('keeps the itinerary text when the trip moves', async () => {
    await fillNewEventForm();
    await pickWallClock('Starts', `${NEXT_YEAR}-03-26T08:00`);
    await pickWallClock('Ends', `${NEXT_YEAR}-03-29T16:00`);
    await enterText('Day 4 title', 'Ras Mohammed');

    await pickWallClock('Starts', `${NEXT_YEAR}-04-02T08:00`);
    const [event] = await submitNewEvent();

    expect(event.itinerary.at(-1)).toMatchObject({
      dayIndex: 3,
      date: `${NEXT_YEAR}-04-05`,
      title: 'Ras Mohammed',
    });
  });

  it('creates one event when the first reply is lost', async () => {
    const app = await fillNewEventForm();
    app.loseNextReply('createEvent');
    await pressButton('Create event');
    await screen.findByText(/reach Reefcall/);

    expect(await submitNewEvent()).toHaveLength(1);
  });

  it.each([
    ['The end must be after the start', () => pickWallClock('Ends', '2020-01-01T10:00')],
    [
      'That start time has already passed. Choose a later one.',
      () => pickWallClock('Starts', '2020-01-01T10:00'),
    ],

    ['Choose a dive site', () => selectOption('Dive site')],
  ])('keeps the form and shows "%s"', async (expectedMessage, enterInvalidValue) => {
    await fillNewEventForm();
    await enterInvalidValue();

    await pressButton('Create event');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pool night');
  });
});

describe('changing an event', () => {
  it('keeps a join that was made while the form was open', async () => {
    const { event } = await openOwnEvent(user);
    await pressButton('Edit');
    await enterText('Title', 'Tiran at dawn');
    await seedRsvp(event, 'attendee');

    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    expect(await readDocument('events', event.id)).toMatchObject({
      title: 'Tiran at dawn',
      attendeeCount: 1,
    });
  });

  it('refuses a capacity below attendance and keeps the form', async () => {
    await openOwnEvent(user, { capacity: 5, attendeeCount: 3 });
    await pressButton('Edit');
    await enterText('Capacity (optional)', '2');

    await pressButton('Save changes');

    expect(await screen.findByText(/lower than the number of divers already going/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Capacity (optional)')).toHaveDisplayValue('2');
  });

  it('asks before it drops an itinerary day that has text', async () => {
    await openOwnEvent(user, {
      startAt: Date.parse(`${NEXT_YEAR}-03-01T08:00Z`),
      endAt: Date.parse(`${NEXT_YEAR}-03-02T14:00Z`),
      itinerary: [0, 1].map((dayIndex) => ({
        dayIndex,
        date: `${NEXT_YEAR}-03-0${dayIndex + 1}`,
        title: 'Dive',
        notes: '',
      })),
    });
    await pressButton('Edit');
    await pickWallClock('Ends', `${NEXT_YEAR}-03-01T16:00`);

    await pressButton('Save changes');

    expect(await screen.findByText('Drop 1 itinerary day?')).toBeOnTheScreen();
  });

  it('edits this and following dates', async () => {
    const [, secondDate] = await seedSeries({ organiserId: user.id, title: 'Pool night' });
    await renderApp({ user, url: getEventUrl(secondDate) });
    await pressButton('Edit');
    await selectOption('This and following dates');
    await enterText('Title', 'Gala');

    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    const events = sortSoonestFirst(await readCollection('events'));
    expect(events.map((event) => event.title)).toEqual(['Pool night', 'Gala', 'Gala']);
  });

  it('cancels one date after a confirmation', async () => {
    const [, secondDate] = await seedSeries({ organiserId: user.id });
    await renderApp({ user, url: getEventUrl(secondDate) });

    await pressButton('Cancel event');
    await pressButton('This date');
    await confirmDialog('Cancel this date');

    await screen.findByText('This date will not take place.');
    const events = sortSoonestFirst(await readCollection('events'));
    expect(events.map((event) => event.status)).toEqual(['scheduled', 'cancelled', 'scheduled']);
  });

  it('offers no organiser actions to another user', async () => {
    await openOwnEvent(user, { organiserId: 'another-user' });

    await findButton('Join');

    expect(screen.queryByRole('button', { name: /^(Edit|Boost|Cancel event)$/ })).toBeNull();
  });
});

describe('My events', () => {
  it('shows the soonest joined event that is not cancelled as Next up', async () => {
    const [, secondDate, thirdDate] = await seedSeries();
    const cancelledEvent = await seedEvent({ status: 'cancelled' });
    await Promise.all([cancelledEvent, secondDate, thirdDate].map((event) => seedRsvp(event, user.id)));

    await renderApp({ user, url: 'reefcall://profile' });

    expect(await screen.findByTestId(/^event-row-/)).toHaveProp('testID', `event-row-${secondDate.id}`);
  });

  it('separates going, organising and past events', async () => {
    const eventsByTab = {
      Going: await seedEvent(),
      Organising: await seedEvent({ organiserId: user.id }),
      Past: await seedEvent({ startAt: Date.now() - DAY_MS }),
    };
    await Promise.all([seedRsvp(eventsByTab.Going, user.id), seedRsvp(eventsByTab.Past, user.id)]);
    await renderApp({ user, url: 'reefcall://profile' });

    await pressButton('My events');

    for (const [name, event] of Object.entries(eventsByTab)) {
      fireEvent.press(await screen.findByRole('tab', { name }));
      await waitForCards('event', [event]);
    }
  });
});
