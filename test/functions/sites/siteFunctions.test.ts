import { randomUUID } from 'node:crypto';

import { RATE_LIMITS } from '@reefcall/core/limits';
import { consumeRateLimit } from '@reefcall/functions/platform/rateLimit';
import { rebuildMapTiles } from '@reefcall/functions/mapTiles/rebuildMapTiles';
import { refreshMapTiles } from '@reefcall/functions/mapTiles/refreshMapTiles';
import { range } from 'es-toolkit';

import { invokeCallable } from '../../support/invokeCallable';
import {
  readCollection,
  readDocument,
  seedBeacon,
  seedEvent,
  seedReview,
  seedSighting,
  seedSite,
  seedUser,
} from '../../support/seedDocuments';
import { SITE_FIELDS } from '../../support/siteFields';
import { expectTilesToMatchSites } from '../../support/mapTiles';
import { createTestServices } from '../../support/testServices';

jest.mock('@reefcall/functions/mapTiles/rebuildMapTiles', () => ({
  rebuildMapTiles: jest.fn(
    jest.requireActual('@reefcall/functions/mapTiles/rebuildMapTiles').rebuildMapTiles,
  ),
}));

const services = createTestServices();

const MALTA = { lat: 35.9, lng: 14.4 };

function addSite(user, changes = {}, requestId = randomUUID()) {
  return invokeCallable(services, 'saveSite', user, {
    siteId: null,
    requestId,
    fields: { ...SITE_FIELDS, ...changes },
  });
}

function editSite(user, site, changes = {}) {
  return invokeCallable(services, 'saveSite', user, {
    siteId: site.id,
    requestId: randomUUID(),
    fields: { ...SITE_FIELDS, ...changes },
  });
}

function deleteSite(user, site) {
  return invokeCallable(services, 'deleteSite', user, { siteId: site.id });
}

let user;

beforeEach(async () => {
  user = await seedUser();
});

describe('adding a site', () => {
  it('stores a community site with its derived fields', async () => {
    const site = await addSite(user, { name: ' Test Reef ' });

    expect(await readDocument('sites', site.id)).toMatchObject({
      ...SITE_FIELDS,
      source: 'community',
      createdBy: user.id,
      region: 'South Sinai, Egypt',
      timeZone: 'Africa/Cairo',
      searchTerms: expect.arrayContaining(['test', 'reef']),
      ratingCount: 0,
      hidden: false,
    });
    await expectTilesToMatchSites();
  });

  it('creates one site for concurrent calls with one requestId', async () => {
    const requestId = randomUUID();

    await Promise.all([addSite(user, {}, requestId), addSite(user, {}, requestId)]);

    expect(await readCollection('sites')).toHaveLength(1);
  });

  it('applies the latest fields when a create is repeated', async () => {
    const requestId = randomUUID();
    await addSite(user, {}, requestId);

    await addSite(user, { maxDepthM: 20 }, requestId);

    expect(await readCollection('sites')).toMatchObject([{ maxDepthM: 20 }]);
  });

  it('creates separate sites for two users with one requestId', async () => {
    const requestId = randomUUID();
    await addSite(user, {}, requestId);

    await addSite(await seedUser(), {}, requestId);

    expect(await readCollection('sites')).toHaveLength(2);
  });

  it.each([
    { name: 'ab' },
    { maxDepthM: 0 },
    { maxDepthM: 201 },
    { minDepthM: 19 },
    { lat: 91 },
    { difficulty: null },
    { source: 'seeded' },
    { hidden: false },
    { ratingAvg: 5 },
    { createdBy: 'other' },
  ])('rejects %j', async (changes) => {
    await expect(addSite(user, changes)).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('rejects a guest', async () => {
    await expect(addSite(null)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('rejects a suspended user', async () => {
    await expect(addSite(await seedUser({ suspended: true }))).rejects.toMatchObject({
      code: 'account_suspended',
    });
  });
});

describe('at the daily limit', () => {
  beforeEach(() =>
    consumeRateLimit(services, {
      limitName: 'sites',
      userId: user.id,
      requestCount: RATE_LIMITS.sites.maxCount,
    }),
  );

  it('rejects a new site', async () => {
    await expect(addSite(user)).rejects.toMatchObject({ code: 'rate_limit_sites' });
  });

  it('accepts an edit', async () => {
    const site = await seedSite({ createdBy: user.id });

    expect(await editSite(user, site, { maxDepthM: 20 })).toMatchObject({ maxDepthM: 20 });
  });
});

describe('editing a site', () => {
  it('keeps the rating and createdAt', async () => {
    const state = { ratingAvg: 4.5, ratingCount: 2, createdAt: 1000 };
    const site = await seedSite({ createdBy: user.id, ...state });

    await editSite(user, site, { maxDepthM: 20 });

    expect(await readDocument('sites', site.id)).toMatchObject({ maxDepthM: 20, ...state });
  });

  it('derives the region and time zone of a new position', async () => {
    const site = await editSite(user, await addSite(user), MALTA);

    expect(await readDocument('sites', site.id)).toMatchObject({ region: 'Malta', timeZone: 'Europe/Malta' });
  });

  it('does not recreate a deleted site', async () => {
    const site = await addSite(user);
    await deleteSite(user, site);

    await expect(editSite(user, site)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('deleting a site', () => {
  it('removes the site and its tiles', async () => {
    await deleteSite(user, await addSite(user));

    expect(await readCollection('sites')).toEqual([]);
    expect(await readCollection('mapTiles')).toEqual([]);
  });

  it('succeeds when it is repeated', async () => {
    const site = await addSite(user);
    await deleteSite(user, site);

    await expect(deleteSite(user, site)).resolves.toBeUndefined();
  });

  it.each([
    ['events', seedEvent],
    ['beacons', seedBeacon],
    ['sightings', seedSighting],
    ['reviews', seedReview],
  ])('keeps the %s at the site', async (collectionName, seedContent) => {
    const site = await seedSite({ createdBy: user.id });
    const content = await seedContent({ siteId: site.id });

    await deleteSite(user, site);

    expect(await readCollection(collectionName)).toEqual([content]);
  });
});

describe.each([
  ['an edit', editSite],
  ['a deletion', deleteSite],
])('permissions for %s', (_description, changeSite) => {
  it.each([
    ["another user's site", 'other'],
    ['a site with no creator', null],
  ])('rejects %s', async (_siteDescription, createdBy) => {
    const site = await seedSite({ createdBy });

    await expect(changeSite(user, site)).rejects.toMatchObject({ code: 'permission_denied' });
    expect(await readCollection('sites')).toEqual([site]);
  });

  it('rejects a moderator', async () => {
    const site = await seedSite({ createdBy: user.id });

    await expect(changeSite(await seedUser({ isModerator: true }), site)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it('rejects the creator of a hidden site', async () => {
    const site = await seedSite({ createdBy: user.id, hidden: true });

    await expect(changeSite(user, site)).rejects.toMatchObject({ code: 'content_hidden' });
  });
});

it.each([
  ['adding', () => addSite(user, MALTA)],
  ['moving', (site) => editSite(user, site, MALTA)],
  ['deleting', (site) => deleteSite(user, site)],
])('lets refreshMapTiles repair the tiles when a call fails after %s a site', async (_name, changeSite) => {
  const site = await addSite(user);
  jest.mocked(rebuildMapTiles).mockRejectedValueOnce(new Error('The instance stopped'));
  await expect(changeSite(site)).rejects.toThrow();

  await refreshMapTiles(services);

  await expectTilesToMatchSites();
});

it('leaves tiles that equal a rebuild after concurrent adds, moves and deletes', async () => {
  const sites = [];
  for (const index of range(3)) sites.push(await addSite(user, { lng: SITE_FIELDS.lng + index * 0.001 }));
  const otherUser = await seedUser();

  await Promise.all([
    addSite(user),
    addSite(otherUser, MALTA),
    editSite(user, sites[0], MALTA),
    editSite(user, sites[1], { lat: 28.5 }),
    deleteSite(user, sites[2]),
  ]);

  expect(await readCollection('sites')).toHaveLength(4);
  await expectTilesToMatchSites();
});
