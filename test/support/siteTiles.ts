import { buildSiteTiles } from '@reefcall/core/map/buildSiteTiles';
import { sortBy } from 'es-toolkit';

import { readCollection } from './seedDocuments';

/** Asserts that the stored tiles equal a rebuild from the stored sites. */
export async function expectTilesToMatchSites() {
  const visibleSites = (await readCollection('sites')).filter((site) => !site.hidden);
  expect(await readCollection('siteTiles')).toEqual(sortBy(buildSiteTiles(visibleSites), ['id']));
}
