import { migrateToVersion2 } from '../../scripts/migrations/migrateToVersion2';
import { listFilePaths, seedFiles } from '../support/bucket';
import { dumpProject } from '../support/dumpProject';
import { readRootDocuments } from '../support/mapTiles';
import {
  readDocument,
  seedBeacon,
  seedEvent,
  seedReview,
  seedSighting,
  seedSite,
  seedUser,
} from '../support/seedDocuments';
import { createTestServices } from '../support/testServices';

const services = createTestServices();
const siteTiles = services.firestore.collection('siteTiles');

beforeEach(() =>
  Promise.all([
    seedSite({ id: 'site' }),
    seedBeacon({ id: 'beacon' }),
    seedEvent({ id: 'event' }),
    siteTiles.doc('root').set({ cell: '', sites: [{ id: 'site' }], clusters: [] }),
  ]),
);

it('puts the sites, Beacons and events of version 1 on the map', async () => {
  await migrateToVersion2(services);

  expect(await readRootDocuments()).toMatchObject([{ id: 'beacon' }, { id: 'event' }, { id: 'site' }]);
});

it('deletes siteTiles', async () => {
  await migrateToVersion2(services);

  expect(await siteTiles.listDocuments()).toEqual([]);
});

it("replaces a hidden site's name in other content", async () => {
  const site = await seedSite({ hidden: true });
  const review = await seedReview({ siteId: site.id, siteName: site.name });

  await migrateToVersion2(services);

  expect(await readDocument('reviews', review.id)).toMatchObject({ siteName: site.region });
});

it.each([
  ['profiles', 'avatarUrl', (avatarUrl) => seedUser({ profile: { avatarUrl, hidden: true } })],
  ['sightings', 'photoUrl', (photoUrl) => seedSighting({ photoUrl, hidden: true })],
])('gives hidden %s a copy of their photo at a new path', async (collectionName, field, seedTarget) => {
  const publishedPath = 'users/diver/published.jpg';
  const [{ id }] = await Promise.all([seedTarget(publishedPath), seedFiles(publishedPath)]);

  await migrateToVersion2(services);

  const newPaths = (await listFilePaths()).filter((path) => path !== publishedPath);
  expect(newPaths).toEqual([(await readDocument(collectionName, id))[field]]);
});

it('changes no visible document', async () => {
  const dumpWithoutTiles = async () =>
    (await dumpProject()).filter((line) => !/^(site|map)Tiles\//.test(line));
  const expectedLines = await dumpWithoutTiles();

  await migrateToVersion2(services);

  expect(await dumpWithoutTiles()).toEqual(expectedLines);
});

it('changes nothing on a second run', async () => {
  await migrateToVersion2(services);
  const expectedLines = await dumpProject();

  await migrateToVersion2(services);

  expect(await dumpProject()).toEqual(expectedLines);
});
