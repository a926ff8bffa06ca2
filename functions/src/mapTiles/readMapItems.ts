import { createMapItems, type MapItem } from '@reefcall/core/map/mapItem';
import type { Query } from 'firebase-admin/firestore';

import type { ProjectServices } from '../services';

/** Reads the results of `query`, or a part of them. */
type QueryReader = <Document>(query: Query<Document>) => Promise<Document[]>;

/** Reads the visible sites and the active Beacons and events with `readQuery`. */
export async function readMapItems(
  { collections, getCurrentTime }: ProjectServices,
  readQuery: QueryReader,
): Promise<MapItem[]> {
  const now = new Date(getCurrentTime());
  const [sites, beacons, events] = await Promise.all([
    readQuery(collections.sites.where('hidden', '==', false)),
    readQuery(
      collections.beacons
        .where('hidden', '==', false)
        .where('status', '==', 'active')
        .where('expiresAt', '>', now),
    ),
    readQuery(
      collections.events
        .where('hidden', '==', false)
        .where('status', '==', 'scheduled')
        .where('endAt', '>', now),
    ),
  ]);
  return createMapItems({ sites, beacons, events });
}
