import { randomUUID } from 'node:crypto';

import { getGeohash } from '@reefcall/core/geo/position';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@reefcall/core/time/durations';
import { createBeacon } from '@reefcall/functions/beacons/createBeacon';
import { expireBeacons } from '@reefcall/functions/beacons/expireBeacons';
import { removeBeaconJoiner } from '@reefcall/functions/beacons/removeBeaconJoiner';
import { range } from 'es-toolkit';

import { invokeCallable } from '../../support/invokeCallable';
import {
  readCollection,
  readDocument,
  seedBeacon,
  seedBlock,
  seedSite,
  seedUser,
} from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

const NOW = Date.now();
const EXACT_POSITION = { lat: 27.85731, lng: 34.30419 };

let services;
let user;

beforeEach(async () => {
  services = createTestServices({ getCurrentTime: () => NOW });
  user = await seedUser();
});

function buildInput(overrides = {}) {
  return {
    requestId: randomUUID(),
    location: { position: EXACT_POSITION },
    plannedAt: NOW + HOUR_MS,
    note: '',
    ...overrides,
  };
}

function dropBeacon(overrides?) {
  return invokeCallable(services, 'createBeacon', user, buildInput(overrides));
}

describe('createBeacon', () => {
  it('stores an active Beacon that lasts 24 hours', async () => {
    await dropBeacon();

    expect(await readCollection('beacons')).toMatchObject([
      { userId: user.id, status: 'active', expiresAt: NOW + DAY_MS, joinerIds: [] },
    ]);
  });

  it('trims the note', async () => {
    await dropBeacon({ note: '  Two easy dives\n' });

    expect(await readCollection('beacons')).toMatchObject([{ note: 'Two easy dives' }]);
  });

  it('copies the exact position and the name of a site', async () => {
    const site = await seedSite({ name: 'Jackson Reef', ...EXACT_POSITION });

    const beacon = await dropBeacon({ location: { siteId: site.id } });

    expect(beacon).toMatchObject({ siteId: site.id, locationName: 'Jackson Reef', ...EXACT_POSITION });
  });

  it('rounds a device position, and its geohash, to the privacy grid', async () => {
    await dropBeacon();

    const expected = { lat: 27.86, lng: 34.3 };
    expect(await readCollection('beacons')).toMatchObject([
      { ...expected, geohash: getGeohash(expected), siteId: null },
    ]);
  });

  it('rejects a hidden site', async () => {
    const site = await seedSite({ hidden: true });

    await expect(dropBeacon({ location: { siteId: site.id } })).rejects.toMatchObject({ code: 'not_found' });
  });

  it.each([-MINUTE_MS, DAY_MS])('accepts plannedAt %d ms from now', async (offsetMs) => {
    await expect(dropBeacon({ plannedAt: NOW + offsetMs })).resolves.toMatchObject({
      plannedAt: NOW + offsetMs,
    });
  });

  it.each([-HOUR_MS, DAY_MS + 1])('rejects plannedAt %d ms from now', async (offsetMs) => {
    await expect(dropBeacon({ plannedAt: NOW + offsetMs })).rejects.toMatchObject({
      code: 'beacon_time_out_of_range',
    });
  });

  it.each([
    ['a note of 201 characters', { note: 'x'.repeat(201) }],
    ['a latitude of 91', { location: { position: { lat: 91, lng: 0 } } }],
  ])('rejects %s', async (_description, overrides) => {
    await expect(dropBeacon(overrides)).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('rejects a second active Beacon', async () => {
    await dropBeacon();

    await expect(dropBeacon()).rejects.toMatchObject({ code: 'beacon_already_active' });
  });

  it('returns the stored Beacon for a repeated requestId', async () => {
    const requestId = randomUUID();
    const beacon = await dropBeacon({ requestId });

    expect(await dropBeacon({ requestId })).toEqual(beacon);
  });

  it('stores one Beacon for simultaneous requests by one user', async () => {
    // Calls the handler directly, because the rate limit's transaction would serialise the requests.
    const results = await Promise.allSettled(range(5).map(() => createBeacon(services, user, buildInput())));

    expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
    expect(await readCollection('beacons')).toHaveLength(1);
  });

  it.each([
    ['expired but unswept', { createdAt: NOW - DAY_MS }],
    ['hidden', { hidden: true }],
  ])('replaces a Beacon that is %s', async (_description, overrides) => {
    await seedBeacon({ userId: user.id, ...overrides });

    const beacon = await dropBeacon();

    expect((await readCollection('beacons')).filter(({ status }) => status === 'active')).toEqual([beacon]);
  });

  it('counts cancelled Beacons against the limit of 5 a day', async () => {
    for (let dropCount = 0; dropCount < 5; dropCount += 1) {
      const beacon = await dropBeacon();
      await invokeCallable(services, 'cancelBeacon', user, { beaconId: beacon.id });
    }

    await expect(dropBeacon()).rejects.toMatchObject({ code: 'rate_limit_beacons' });
  });
});

it.each(['createBeacon', 'joinBeacon'])(
  'rejects %s before the safety notice is acknowledged',
  async (name) => {
    const caller = await seedUser({ safetyAcknowledgedAt: null });
    const input = name === 'createBeacon' ? buildInput() : { beaconId: (await seedBeacon()).id };

    await expect(invokeCallable(services, name, caller, input)).rejects.toMatchObject({
      code: 'safety_notice_required',
    });
  },
);

describe('cancelBeacon', () => {
  it('accepts a repeated request', async () => {
    const { id: beaconId } = await seedBeacon({ userId: user.id });

    await invokeCallable(services, 'cancelBeacon', user, { beaconId });
    await invokeCallable(services, 'cancelBeacon', user, { beaconId });

    expect(await readDocument('beacons', beaconId)).toMatchObject({ status: 'cancelled' });
  });

  it("rejects another user's Beacon", async () => {
    const { id: beaconId } = await seedBeacon();

    await expect(invokeCallable(services, 'cancelBeacon', user, { beaconId })).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });
});

describe('joinBeacon and leaveBeacon', () => {
  it('lists each of several simultaneous joiners once', async () => {
    const { id: beaconId } = await seedBeacon();
    const otherUser = await seedUser();

    await Promise.all(
      [user, otherUser, user].map((caller) => invokeCallable(services, 'joinBeacon', caller, { beaconId })),
    );

    const { joinerIds } = await readDocument('beacons', beaconId);
    expect(joinerIds.sort()).toEqual([user.id, otherUser.id].sort());
  });

  it('removes only the caller', async () => {
    const { id: beaconId } = await seedBeacon({ joinerIds: ['other', user.id] });

    await invokeCallable(services, 'leaveBeacon', user, { beaconId });

    expect(await readDocument('beacons', beaconId)).toMatchObject({ joinerIds: ['other'] });
  });

  it.each([
    ['cancelled', { status: 'cancelled' }, 'beacon_ended'],
    ['expired but unswept', { createdAt: NOW - DAY_MS }, 'beacon_ended'],
    ['hidden', { hidden: true }, 'not_found'],
  ])('rejects joining a Beacon that is %s', async (_description, overrides, code) => {
    const { id: beaconId } = await seedBeacon(overrides);

    await expect(invokeCallable(services, 'joinBeacon', user, { beaconId })).rejects.toMatchObject({ code });
  });

  it('rejects the author as a joiner', async () => {
    const { id: beaconId } = await seedBeacon({ userId: user.id });

    await expect(invokeCallable(services, 'joinBeacon', user, { beaconId })).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it.each(['author', 'joiner'])('rejects joining when the %s is the blocker', async (blocker) => {
    const { id: beaconId, userId: authorId } = await seedBeacon();
    await (blocker === 'author' ? seedBlock(authorId, user.id) : seedBlock(user.id, authorId));

    await expect(invokeCallable(services, 'joinBeacon', user, { beaconId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('removeBeaconJoiner', () => {
  it.each([
    ['amira', [[], ['jonas']]],
    [undefined, [[], []]],
  ])('with authorId=%s leaves joinerIds=%j', async (authorId, expected) => {
    await seedBeacon({ id: 'a', userId: 'amira', joinerIds: ['jonas'] });
    await seedBeacon({ id: 'b', userId: 'sofia', joinerIds: ['jonas'] });

    await removeBeaconJoiner(services, 'jonas', authorId);

    expect((await readCollection('beacons')).map((beacon) => beacon.joinerIds)).toEqual(expected);
  });
});

describe('expireBeacons', () => {
  it('expires only active Beacons that have reached expiresAt', async () => {
    await seedBeacon({ id: 'a', expiresAt: NOW });
    await seedBeacon({ id: 'b', expiresAt: NOW + 1 });
    await seedBeacon({ id: 'c', expiresAt: NOW, status: 'cancelled' });

    await expireBeacons(services);

    expect((await readCollection('beacons')).map((beacon) => beacon.status)).toEqual([
      'expired',
      'active',
      'cancelled',
    ]);
  });
});
