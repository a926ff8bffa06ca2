import { updateQueryResults } from '../platform/paging';
import type { ProjectServices } from '../services';

export function expireBeacons(services: ProjectServices): Promise<void> {
  const query = services.collections.beacons
    .where('status', '==', 'active')
    .where('expiresAt', '<=', new Date(services.getCurrentTime()));
  return updateQueryResults(query, { status: 'expired' });
}
