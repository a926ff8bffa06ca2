import { sendBeaconNotifications } from '@reefcall/functions/beacons/sendBeaconNotifications';
import { range } from 'es-toolkit';

import { getPositionAtDistance, seedAlertSubscriber } from '../../support/beaconAlerts';
import { buildBeacon, DEFAULT_POSITION } from '../../support/buildDocuments';
import { readCollection, seedBeacon, seedBlock, seedUser } from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

let services;

beforeEach(() => {
  services = createTestServices();
});

function runTrigger(before, after) {
  return sendBeaconNotifications(services, { before, after });
}

function getPushedUserIds() {
  return services.pushSender.sentMessages.flatMap((message) => message.userIds).sort();
}

describe('a new Beacon', () => {
  it.each([
    ['in Sinai', DEFAULT_POSITION],
    ['west of the antimeridian', { lat: -16.8, lng: 179.98 }],
    ['east of the antimeridian', { lat: -16.8, lng: -179.9 }],
    ['at 78°N', { lat: 78, lng: 15.6 }],
    ['at 0°, 0°', { lat: 0, lng: 0 }],
  ])('%s alerts users at 29.9 km and none at 30.1 km, on 8 bearings', async (_description, center) => {
    const seedRing = (distanceKm) =>
      Promise.all(
        range(0, 360, 45).map((bearing) =>
          seedAlertSubscriber(getPositionAtDistance(center, distanceKm, bearing)),
        ),
      );
    const usersInRange = await seedRing(29.9);
    await seedRing(30.1);

    await runTrigger(null, await seedBeacon(center));

    expect(getPushedUserIds()).toEqual(usersInRange.map((user) => user.id).sort());
  });

  it('stores an alert with the author, location and local time, and no coordinates', async () => {
    const author = await seedUser({ displayName: 'Amira' });
    const recipient = await seedAlertSubscriber(DEFAULT_POSITION);
    const beacon = await seedBeacon({ userId: author.id, plannedAt: Date.parse('2027-03-12T12:00Z') });

    await runTrigger(null, beacon);

    expect(await readCollection('notifications')).toEqual([
      {
        id: expect.any(String),
        userId: recipient.id,
        actorId: author.id,
        type: 'beacon_nearby',
        title: 'Amira is diving near you',
        body: 'South Sinai, Egypt · Friday at 14:00',
        target: { type: 'beacon', id: beacon.id },
        createdAt: expect.any(Number),
        expiresAt: expect.any(Number),
        readAt: null,
      },
    ]);
  });

  it('does not name an author whose profile is hidden', async () => {
    const author = await seedUser({ profile: { hidden: true } });
    await seedAlertSubscriber(DEFAULT_POSITION);

    await runTrigger(null, await seedBeacon({ userId: author.id }));

    expect(await readCollection('notifications')).toMatchObject([{ title: 'A diver is diving near you' }]);
  });

  it('skips the author, a user with alerts off, and blocks in both directions', async () => {
    const [author, blocker, blockedUser, recipient] = await Promise.all(
      range(4).map(() => seedAlertSubscriber(DEFAULT_POSITION)),
    );
    await seedAlertSubscriber(DEFAULT_POSITION, { beaconAlerts: false });
    await seedBlock(blocker.id, author.id);
    await seedBlock(author.id, blockedUser.id);

    await runTrigger(null, await seedBeacon({ userId: author.id }));

    expect(getPushedUserIds()).toEqual([recipient.id]);
    expect(await readCollection('notifications')).toHaveLength(1);
  });

  it('alerts nobody twice when the trigger repeats', async () => {
    const recipient = await seedAlertSubscriber(DEFAULT_POSITION);
    const beacon = await seedBeacon();

    await Promise.all([runTrigger(null, beacon), runTrigger(null, beacon)]);
    await runTrigger(null, beacon);

    expect(getPushedUserIds()).toEqual([recipient.id]);
    expect(await readCollection('notifications')).toHaveLength(1);
  });

  it('alerts nobody when it was cancelled before the trigger ran', async () => {
    await seedAlertSubscriber(DEFAULT_POSITION);
    const beacon = await seedBeacon({ status: 'cancelled' });

    await runTrigger(null, { ...beacon, status: 'active' });

    expect(getPushedUserIds()).toEqual([]);
  });
});

describe('a changed Beacon', () => {
  it('notifies the author of a joiner once, also after an undo', async () => {
    const [author, joiner] = await Promise.all([seedUser(), seedUser({ displayName: 'Jonas' })]);
    const beacon = buildBeacon({ userId: author.id });
    const joinedBeacon = { ...beacon, joinerIds: [joiner.id] };

    await runTrigger(beacon, joinedBeacon);
    await runTrigger(joinedBeacon, beacon);
    await runTrigger(beacon, joinedBeacon);

    expect(services.pushSender.sentMessages).toMatchObject([
      { userIds: [author.id], payload: { title: 'Jonas is in' } },
    ]);
  });

  it.each([
    ['cancelled', { status: 'cancelled' }, 'author'],
    ['hidden', { hidden: true }, null],
    ['deleted', null, null],
  ])('notifies the joiners when it is %s', async (_description, changes, actorId) => {
    const joiner = await seedUser();
    const beacon = buildBeacon({ userId: 'author', joinerIds: [joiner.id] });

    await runTrigger(beacon, changes && { ...beacon, ...changes });

    expect(await readCollection('notifications')).toMatchObject([
      { userId: joiner.id, type: 'beacon_cancelled', actorId },
    ]);
  });

  it('notifies nobody when it expires', async () => {
    const beacon = buildBeacon({ joinerIds: [(await seedUser()).id] });

    await runTrigger(beacon, { ...beacon, status: 'expired' });

    expect(getPushedUserIds()).toEqual([]);
  });
});
