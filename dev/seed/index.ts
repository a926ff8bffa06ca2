import { rebuildAllMapTiles } from '@reefcall/functions/mapTiles/rebuildAllMapTiles';
import type { ServerServices } from '@reefcall/functions/services';

import { seedBeacons } from './seedBeacons';
import { seedEvents } from './seedEvents';
import { seedFeatured } from './seedFeatured';
import { seedGroups } from './seedGroups';
import { seedReports } from './seedReports';
import { seedReviews } from './seedReviews';
import { seedSightings } from './seedSightings';
import { seedSites } from './seedSites';
import { seedUsers } from './seedUsers';

/** Fills an empty project with sample data. Each area may refer to the documents of an earlier one. */
export async function seedDevData(services: ServerServices): Promise<void> {
  await seedUsers(services);
  await seedSites(services);
  await seedGroups(services);
  await seedEvents(services);
  await seedBeacons(services);
  await seedReviews(services);
  await seedSightings(services);
  await seedFeatured(services);
  await seedReports(services);
  await rebuildAllMapTiles(services);
}
