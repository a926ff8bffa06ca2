import { rebuildAllSiteTiles } from '@reefcall/functions/siteTiles/rebuildAllSiteTiles';
import { rebuildSiteTiles } from '@reefcall/functions/siteTiles/rebuildSiteTiles';
import { range } from 'es-toolkit';

import { buildSite } from '../../support/buildDocuments';
import { readCollection, readDocument, seedDocuments, seedSite } from '../../support/seedDocuments';
import { expectTilesToMatchSites } from '../../support/siteTiles';
import { createTestServices } from '../../support/testServices';

const services = createTestServices();

async function seedTiledSites(siteCount: number) {
  const sites = range(siteCount).map((index) => buildSite({ lat: 35.9, lng: 14.2 + index * 0.005 }));
  await seedDocuments('sites', sites);
  await rebuildAllSiteTiles(services);
  return sites;
}

async function addSite(overrides) {
  const site = await seedSite(overrides);
  await rebuildSiteTiles(services, [site.geohash]);
  return site;
}

async function moveSite(site, position) {
  const movedSite = await seedSite({ id: site.id, ...position });
  await rebuildSiteTiles(services, [site.geohash, movedSite.geohash]);
}

async function deleteSite(site) {
  await services.collections.sites.doc(site.id).delete();
  await rebuildSiteTiles(services, [site.geohash]);
}

describe('rebuildSiteTiles', () => {
  it('lists a new site in the root tile', async () => {
    const site = await addSite({ name: 'Cirkewwa' });

    expect(await readDocument('siteTiles', 'root')).toMatchObject({
      sites: [{ id: site.id, name: 'Cirkewwa' }],
    });
  });

  it('omits a hidden site', async () => {
    await addSite({ hidden: true });

    expect(await readCollection('siteTiles')).toEqual([]);
  });

  it('deletes the tiles of the last site', async () => {
    await deleteSite(await addSite({}));

    expect(await readCollection('siteTiles')).toEqual([]);
  });

  it('lists sites again when a tile falls from 33 sites to 32', async () => {
    const [site] = await seedTiledSites(33);

    await deleteSite(site);

    expect((await readDocument('siteTiles', 'root')).sites).toHaveLength(32);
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

describe('rebuildAllSiteTiles', () => {
  it('removes the tiles of deleted sites', async () => {
    const site = await addSite({ lat: -17, lng: 179.9 });
    await services.collections.sites.doc(site.id).delete();

    await seedTiledSites(40);

    await expectTilesToMatchSites();
  });

  it('keeps a site that is saved after the sites were read', async () => {
    await seedTiledSites(3);
    await seedSite({ lat: 35.9, lng: 14.2 });
    const writer = services.firestore.bulkWriter();
    jest.spyOn(services.firestore, 'bulkWriter').mockReturnValueOnce(writer);
    jest.spyOn(writer, 'flush').mockImplementationOnce(async () => {
      await addSite({ lat: 35.9, lng: 14.2 });
      return writer.flush();
    });

    await rebuildAllSiteTiles(services);

    expect((await readDocument('siteTiles', 'root')).sites).toHaveLength(5);
  });
});
