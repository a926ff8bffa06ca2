import { FieldValue } from 'firebase-admin/firestore';

import { updateQueryResults } from '../platform/paging';
import type { ProjectServices } from '../services';

/** Removes `joinerId` from the Beacons of `authorId`, or from every Beacon when `authorId` is omitted. */
export function removeBeaconJoiner(
  services: ProjectServices,
  joinerId: string,
  authorId?: string,
): Promise<void> {
  const joinedBeacons = services.collections.beacons.where('joinerIds', 'array-contains', joinerId);
  const query = authorId === undefined ? joinedBeacons : joinedBeacons.where('userId', '==', authorId);
  return updateQueryResults(query, { joinerIds: FieldValue.arrayRemove(joinerId) });
}
