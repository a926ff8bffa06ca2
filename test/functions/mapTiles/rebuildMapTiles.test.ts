import { rebuildAllMapTiles } from '@reefcall/functions/mapTiles/rebuildAllMapTiles';
import { rebuildMapTiles } from '@reefcall/functions/mapTiles/rebuildMapTiles';
import { range } from 'es-toolkit';

import { buildSite } from '../../support/buildDocuments';
import { readCollection, seedDocuments, seedSite } from '../../support/seedDocuments';
import { expectTilesToMatchSites, readRootDocuments } from '../../support/mapTiles';
import { createTestServices } from '../../support/testServices';

const services = createTestServices();

async function seedTiledSites(siteCount: number) {
  const sites = range(siteCount).map((index) => buildSite({ lat: 35.9, lng: 14.2 + index * 0.005 }));
  await seedDocuments('sites', sites);
  await rebuildAllMapTiles(services);
  return sites;
}

async function addSite(overrides) {
  const site = await seedSite(overrides);
  await rebuildMapTiles(services, [site.geohash]);
  return site;
}

async function moveSite(site, position) {
  const movedSite = await seedSite({ id: site.id, ...position });
  await rebuildMapTiles(services, [site.geohash, movedSite.geohash]);
}

async function deleteSite(site) {
  await services.collections.sites.doc(site.id).delete();
  await rebuildMapTiles(services, [site.geohash]);
}

describe('rebuildMapTiles', () => {
  it('lists a new site in the root tile', async () => {
    const site = await addSite({ name: 'Cirkewwa' });

    expect(await readRootDocuments()).toMatchObject([{ id: site.id, name: 'Cirkewwa' }]);
  });

  it('omits a hidden site', async () => {
    await addSite({ hidden: true });

    expect(await readCollection('mapTiles')).toEqual([]);
  });

  it('deletes the tiles of the last site', async () => {
    await deleteSite(await addSite({}));

    expect(await readCollection('mapTiles')).toEqual([]);
  });

  it('lists sites again when a tile falls from 33 sites to 32', async () => {
    const [site] = await seedTiledSites(33);

    await deleteSite(site);

    expect(await readRootDocuments()).toHaveLength(32);
  });

  it('equals a full rebuild after concurrent adds, moves and deletes', async () => {
    const sites = await seedTiledSites(34);

    await Promise.all([
      addSite({ lat: 35.9, lng: 14.2 }),
      addSite({ lat: -17, lng: 179.9 }),
      moveSite(sites[0], { lat: 36.05, lng: 14.19 }),
      moveSite(sites[1], { lat: 12.1, lng: -68.3 }),
      deleteSite(sites[2]),
      deleteSite(sites[20]),
    ]);

    await expectTilesToMatchSites();
  });
});

describe('rebuildAllMapTiles', () => {
  it('removes the tiles of deleted sites', async () => {
    const site = await addSite({ lat: -17, lng: 179.9 });
    await services.collections.sites.doc(site.id).delete();

    await seedTiledSites(40);

    await expectTilesToMatchSites();
  });

  function runBeforeFirstWrite(action: () => Promise<unknown>) {
    const writer = services.firestore.bulkWriter();
    jest.spyOn(services.firestore, 'bulkWriter').mockReturnValueOnce(writer);
    jest.spyOn(writer, 'flush').mockImplementationOnce(() => action().then(() => writer.flush()));
  }

  it('keeps a site that is saved after the sites were read', async () => {
    await seedTiledSites(3);
    await seedSite({ lat: 35.9, lng: 14.2 });
    runBeforeFirstWrite(() => addSite({ lat: 35.9, lng: 14.2 }));

    await rebuildAllMapTiles(services);

    expect(await readRootDocuments()).toHaveLength(5);
  });

  it('omits a site that is deleted before its first tile is written', async () => {
    const site = await seedSite();
    runBeforeFirstWrite(() => deleteSite(site));

    await rebuildAllMapTiles(services);

    expect(await readCollection('mapTiles')).toEqual([]);
  });
});
