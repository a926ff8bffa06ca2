import type { Site } from '@reefcall/core/sites/site';
import { createSearchKey } from '@reefcall/core/text/searchKey';
import type { SiteFields } from '@reefcall/core/sites/siteSchemas';
import { createDocumentId, requireDocument } from '@reefcall/functions/platform/documents';
import type { ProjectServices } from '@reefcall/functions/services';
import { saveSite } from '@reefcall/functions/sites/saveSite';

import { readStarterCatalogue } from '../../scripts/siteImport/starterCatalogue';
import { writeSites } from '../../scripts/siteImport/writeSites';
import type { SeedUserId } from './seedUsers';

/** Invented sites. Each one's name is its `requestId`, which keeps its id stable. */
const COMMUNITY_SITES: (SiteFields & { createdBy: SeedUserId })[] = [
  {
    createdBy: 'sofia',
    name: 'Seagrass Corner',
    lat: 27.9335,
    lng: 34.3705,
    minDepthM: 3,
    maxDepthM: 12,
    difficulty: 1,
    entry: 'shore',
    description:
      'Walk in beside the floating jetty and turn left. Ghost pipefish hide in the seagrass at about 8 m, so go slowly.',
  },
  {
    createdBy: 'sofia',
    name: 'Glassfish Ledge',
    lat: 27.8695,
    lng: 34.3225,
    minDepthM: null,
    maxDepthM: 18,
    difficulty: 2,
    entry: 'shore',
    description:
      'An overhang full of glassfish, ten minutes north of the steps. Best in the morning, at high water.',
  },
  {
    createdBy: 'jonas',
    name: 'Anchor Chain Reef',
    lat: 27.7425,
    lng: 34.0845,
    minDepthM: 8,
    maxDepthM: 27,
    difficulty: 2,
    entry: 'boat',
    description:
      'An old chain runs down the slope to a stocked anchor. A good third dive on the way back from the wrecks.',
  },
  {
    createdBy: 'omar',
    name: 'Camel Track Garden',
    lat: 28.6085,
    lng: 34.5605,
    minDepthM: 4,
    maxDepthM: 24,
    difficulty: 1,
    entry: 'shore',
    description:
      'Table corals on white sand, north of the end of the road. Bring everything with you, including water.',
  },
  {
    createdBy: 'marco',
    name: 'Salt Pan Chimney',
    lat: 36.0822,
    lng: 14.2445,
    minDepthM: 9,
    maxDepthM: 38,
    difficulty: 3,
    entry: 'shore',
    description:
      'A narrow chimney from 9 m to 24 m, one diver at a time. There is no ladder in winter, so check the exit first.',
  },
];

/** Returns the id that `seedSites` gives the site called `name`, ignoring case and accents. */
export function getSeededSiteId(name: string): string {
  const hasName = (site: { name: string }): boolean => createSearchKey(site.name) === createSearchKey(name);
  const communitySite = COMMUNITY_SITES.find(hasName);
  if (communitySite) return createDocumentId(communitySite.createdBy, communitySite.name);

  const catalogueSite = readStarterCatalogue().sites.find(hasName);
  if (!catalogueSite) throw new Error(`No seeded site has name="${name}"`);
  return catalogueSite.id;
}

export async function findSeededSite({ collections }: ProjectServices, name: string): Promise<Site> {
  return requireDocument(await collections.sites.doc(getSeededSiteId(name)).get());
}

/** Imports the starter catalogue and adds community sites. It needs `seedUsers` to have run. */
export async function seedSites(services: ProjectServices): Promise<void> {
  for (const { createdBy, ...fields } of COMMUNITY_SITES) {
    const user = requireDocument(await services.collections.users.doc(createdBy).get());
    await saveSite(services, user, { siteId: null, requestId: fields.name, fields });
  }
  await writeSites(services, readStarterCatalogue().sites);
}
