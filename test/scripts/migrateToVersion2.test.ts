import { migrateToVersion2 } from '../../scripts/migrations/migrateToVersion2';
import { dumpProject } from '../support/dumpProject';
import { readRootDocuments } from '../support/mapTiles';
import { seedBeacon, seedEvent, seedSite } from '../support/seedDocuments';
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

it('changes no other document', async () => {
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
