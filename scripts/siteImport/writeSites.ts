import type { Site } from '@reefcall/core/sites/site';
import { iteratePages } from '@reefcall/functions/platform/paging';
import type { ProjectServices } from '@reefcall/functions/services';
import { deriveSiteFields, INITIAL_SITE_STATE } from '@reefcall/functions/sites/siteDocument';
import { rebuildAllMapTiles } from '@reefcall/functions/mapTiles/rebuildAllMapTiles';
import { chunk, isEqual, noop } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';

import { matchStoredSites } from './matchStoredSites';
import type { ImportedSite } from './parseRecord';

/** `preserved` means that a diver or another source has already added the site. */
type WriteOutcome = 'created' | 'updated' | 'unchanged' | 'preserved';

export type WriteCounts = Record<WriteOutcome, number>;

const BATCH_SIZE = 500;

async function readStoredSites({ collections }: ProjectServices): Promise<Site[]> {
  const sites: Site[] = [];
  for await (const page of iteratePages(collections.sites))
    sites.push(...page.map((snapshot) => snapshot.data()));
  return sites;
}

async function addSiteWrite(
  services: ProjectServices,
  batch: WriteBatch,
  { id, ...importedFields }: ImportedSite,
  storedSite: Site | undefined,
): Promise<WriteOutcome> {
  const { sites } = services.collections;
  const fields = { ...importedFields, ...(await deriveSiteFields(importedFields)) };
  if (!storedSite) {
    const createdAt = services.getCurrentTime();
    batch.create(sites.doc(id), {
      ...fields,
      ...INITIAL_SITE_STATE,
      id,
      source: 'seeded',
      createdBy: null,
      createdAt,
    });
    return 'created';
  }

  const isFromSameSource = storedSite.id === id || storedSite.attribution === fields.attribution;
  if (storedSite.source === 'community' || !isFromSameSource) return 'preserved';
  if (isEqual(storedSite, { ...storedSite, ...fields })) return 'unchanged';
  batch.update(sites.doc(storedSite.id), fields);
  return 'updated';
}

/**
 * Creates or updates `sites`, then rebuilds the map's tiles. It never writes a rating, `hidden` or a
 * community site, and a second run with the same `sites` writes nothing.
 */
export async function writeSites(
  services: ProjectServices,
  sites: ImportedSite[],
  onProgress: (completedCount: number) => void = noop,
): Promise<WriteCounts> {
  const storedSites = matchStoredSites(sites, await readStoredSites(services));
  const counts: WriteCounts = { created: 0, updated: 0, unchanged: 0, preserved: 0 };
  let completedCount = 0;

  for (const batchSites of chunk(sites, BATCH_SIZE)) {
    const batch = services.firestore.batch();
    for (const site of batchSites) {
      const outcome = await addSiteWrite(services, batch, site, storedSites.get(site.id));
      counts[outcome] += 1;
    }
    await batch.commit();
    completedCount += batchSites.length;
    onProgress(completedCount);
  }

  await rebuildAllMapTiles(services);
  return counts;
}
