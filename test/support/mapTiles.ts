import { buildMapTiles } from '@reefcall/core/map/buildMapTiles';
import { createMapItems } from '@reefcall/core/map/mapItem';
import { sortBy } from 'es-toolkit';

import { readCollection, readDocument } from './seedDocuments';

/** Asserts that the stored tiles equal a rebuild from the stored sites. */
export async function expectTilesToMatchSites() {
  const sites = (await readCollection('sites')).filter((site) => !site.hidden);
  expect(await readCollection('mapTiles')).toEqual(sortBy(buildMapTiles(createMapItems({ sites })), ['id']));
}

/** Returns the documents that the root tile lists. */
export async function readRootDocuments() {
  const rootTile = await readDocument('mapTiles', 'root');
  return rootTile?.items.map(({ document }) => document) ?? [];
}
