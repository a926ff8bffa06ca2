import { createEvent } from '@reefcall/functions/events/createEvent';

import { invokeCallable } from '../../support/invokeCallable';
import { seedGroup, seedSite, seedUser, type TestUser } from '../../support/seedDocuments';
import {
  buildDetails,
  createOccurrences,
  createServicesAt,
  getStartTimes,
  HURGHADA_MARINA,
  NOW,
  readEvents,
} from './eventFixtures';

const VALID_INPUT = { requestId: 'request-1', details: buildDetails(), occurrenceCount: 3 };

let organiser: TestUser;

beforeEach(async () => {
  organiser = await seedUser();
});

describe('createEvent', () => {
  it('keeps a weekly 19:00 in London across the clock change', async () => {
    const events = await createOccurrences(organiser, {}, 2);

    expect(getStartTimes(events)).toEqual(['2027-03-23T19:00Z', '2027-03-30T18:00Z']);
  });

  it('reads the times in the time zone of the venue', async () => {
    const schedule = { start: '2027-05-10T08:00', end: '2027-05-10T16:00' };

    const events = await createOccurrences(organiser, { location: HURGHADA_MARINA, schedule });

    expect(getStartTimes(events)).toEqual(['2027-05-10T05:00Z']);
  });

  it('stores four itinerary days for a trip from 26 to 29 March', async () => {
    const [event] = await createOccurrences(organiser, {
      schedule: { start: '2027-03-26T18:00', end: '2027-03-29T09:00' },
      itinerary: [{ title: 'Check dive', notes: 'Meet at the marina' }],
    });

    expect(event.itinerary).toEqual([
      { dayIndex: 0, date: '2027-03-26', title: 'Check dive', notes: 'Meet at the marina' },
      { dayIndex: 1, date: '2027-03-27', title: '', notes: '' },
      { dayIndex: 2, date: '2027-03-28', title: '', notes: '' },
      { dayIndex: 3, date: '2027-03-29', title: '', notes: '' },
    ]);
  });

  it('gives the occurrences of a series one seriesId', async () => {
    const events = await createOccurrences(organiser, {}, 12);

    expect(events.map((event) => event.seriesId)).toEqual(Array(12).fill(events[0].id));
  });

  it('starts a single event with no series, attendees or Boost', async () => {
    const [event] = await createOccurrences(organiser);

    expect(event).toMatchObject({
      organiserId: organiser.id,
      seriesId: null,
      attendeeCount: 0,
      boostedUntil: null,
    });
  });

  it('copies the name, position and time zone of a site', async () => {
    const { id: siteId, name, lat, lng, geohash, timeZone } = await seedSite();

    const [event] = await createOccurrences(organiser, { location: { kind: 'site', siteId } });

    expect(event).toMatchObject({ siteId, locationName: name, lat, lng, geohash, timeZone });
  });

  it('rejects a hidden site', async () => {
    const site = await seedSite({ hidden: true });

    const result = createOccurrences(organiser, { location: { kind: 'site', siteId: site.id } });

    await expect(result).rejects.toMatchObject({ code: 'not_found' });
  });

  it('rejects a start that has passed at the venue although it is still ahead in UTC', async () => {
    const schedule = { start: '2027-03-01T13:00', end: '2027-03-01T18:00' };

    const result = createOccurrences(organiser, { location: HURGHADA_MARINA, schedule }, 3);

    await expect(result).rejects.toMatchObject({ code: 'event_start_in_past' });
    expect(await readEvents()).toEqual([]);
  });

  it('creates nothing on a retry with the same requestId', async () => {
    const services = createServicesAt(NOW);
    const firstOutput = await createEvent(services, organiser, VALID_INPUT);

    const retryOutput = await createEvent(services, organiser, VALID_INPUT);

    expect(retryOutput).toEqual(firstOutput);
    expect(await readEvents()).toHaveLength(3);
  });

  it('applies the details that changed before a retry', async () => {
    const services = createServicesAt(NOW);
    await createEvent(services, organiser, VALID_INPUT);

    await createEvent(services, organiser, { ...VALID_INPUT, details: buildDetails({ title: 'Gala' }) });

    expect((await readEvents()).map((event) => event.title)).toEqual(['Gala', 'Gala', 'Gala']);
  });

  it('attaches the event to a group that the user organises', async () => {
    const group = await seedGroup({ ownerId: organiser.id });

    const [event] = await createOccurrences(organiser, { groupId: group.id });

    expect(event.groupId).toBe(group.id);
  });

  it('rejects the group of another organiser', async () => {
    const group = await seedGroup();

    await expect(createOccurrences(organiser, { groupId: group.id })).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it.each([
    ['13 occurrences', { occurrenceCount: 13 }, 'up to 12 dates'],
    [
      'an end before the start',
      { details: buildDetails({ schedule: { start: '2027-03-23T19:00', end: '2027-03-23T18:00' } }) },
      'The end must be after the start',
    ],
    [
      'more itinerary days than calendar days',
      { details: buildDetails({ itinerary: Array(2).fill({ title: 'Dive', notes: '' }) }) },
      'more days than the event',
    ],
    ['a client-supplied boostedUntil', { details: { ...buildDetails(), boostedUntil: NOW } }, 'boostedUntil'],
  ])('rejects %s', async (_name, overrides, expectedText) => {
    const result = invokeCallable(createServicesAt(NOW), 'createEvent', organiser, {
      ...VALID_INPUT,
      ...overrides,
    });

    await expect(result).rejects.toMatchObject({
      code: 'invalid_input',
      message: expect.stringContaining(expectedText),
    });
  });
});
