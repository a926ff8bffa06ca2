import { range } from 'es-toolkit';

import { parseSites } from '../../scripts/siteImport/parseSites';
import { readCsv } from '../../scripts/siteImport/readCsv';
import { writeSites } from '../../scripts/siteImport/writeSites';
import { readCollection, seedSite } from '../support/seedDocuments';
import { expectTilesToMatchSites } from '../support/mapTiles';
import { createTestServices } from '../support/testServices';

const services = createTestServices();
const ROW = 'club:1,Test Reef,27.99,34.46,18';

function importRows(rows, onProgress?) {
  const { sites } = parseSites(readCsv(['id,name,lat,lng,depth', ...rows].join('\n')));
  return writeSites(services, sites, onProgress);
}

it('creates a seeded site with its derived fields', async () => {
  await importRows([ROW]);

  expect(await readCollection('sites')).toMatchObject([
    {
      name: 'Test Reef',
      source: 'seeded',
      createdBy: null,
      difficulty: null,
      region: 'South Sinai, Egypt',
      hidden: false,
    },
  ]);
});

it('changes nothing on a second run', async () => {
  await importRows([ROW]);
  const sites = await readCollection('sites');

  expect(await importRows([ROW])).toEqual({ created: 0, updated: 0, unchanged: 1, preserved: 0 });
  expect(await readCollection('sites')).toEqual(sites);
});

it('keeps the rating and hidden of a site that it updates', async () => {
  const state = { ratingAvg: 5, ratingCount: 1, ratingDistribution: [0, 0, 0, 0, 1], hidden: true };
  await importRows([ROW]);
  const [{ id }] = await readCollection('sites');
  await services.collections.sites.doc(id).update(state);

  await importRows(['club:1,Test Reef,27.99,34.46,25']);

  expect(await readCollection('sites')).toMatchObject([{ maxDepthM: 25, ...state }]);
});

it('moves the pin of a site whose position has changed', async () => {
  await importRows([ROW]);

  await importRows(['club:1,Test Reef,35.9,14.4,18']);

  expect(await readCollection('sites')).toMatchObject([{ lat: 35.9 }]);
  await expectTilesToMatchSites();
});

it('updates a row without an id after a small correction of its position', async () => {
  await importRows([',Test Reef,27.99,34.46,18']);

  await importRows([',Test Reef,27.993,34.46,18']);

  expect(await readCollection('sites')).toMatchObject([{ lat: 27.993 }]);
});

it.each([
  ['a community site', { createdBy: 'diver' }],
  ['a site from another source', { attribution: 'Another club' }],
])('neither overwrites nor duplicates %s with the same name nearby', async (_description, overrides) => {
  const site = await seedSite({ name: 'test reef', lat: 27.991, lng: 34.46, maxDepthM: 30, ...overrides });

  expect(await importRows([ROW])).toMatchObject({ preserved: 1 });
  expect(await readCollection('sites')).toEqual([site]);
});

it('creates a site whose name is in use far away', async () => {
  await seedSite({ name: 'Test Reef', lat: 35.9, lng: 14.4 });

  expect(await importRows([ROW])).toMatchObject({ created: 1 });
});

it('reports progress after each batch', async () => {
  const onProgress = jest.fn();

  await importRows(
    range(501).map((index) => `club:${index},Reef ${index},27.99,${34 + index / 1000},18`),
    onProgress,
  );

  expect(onProgress.mock.calls).toEqual([[500], [501]]);
});
