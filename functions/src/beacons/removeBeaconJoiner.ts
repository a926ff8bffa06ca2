import { FieldValue } from 'firebase-admin/firestore';

import { updateQueryResults } from '../platform/paging';
import type { ProjectServices } from '../services';

/** Takes `joinerId` out of the Beacons of `authorId`, or out of every Beacon when `authorId` is omitted. */
export function removeBeaconJoiner(
  services: ProjectServices,
  joinerId: string,
  authorId?: string,
): Promise<void> {
  const joinedBeacons = services.collections.beacons.where('joinerIds', 'array-contains', joinerId);
  const query = authorId === undefined ? joinedBeacons : joinedBeacons.where('userId', '==', authorId);
  return updateQueryResults(query, { joinerIds: FieldValue.arrayRemove(joinerId) });
}
