import { deleteQueryResults } from '../platform/paging';
import type { ProjectServices } from '../services';

export function deleteExpiredNotifications(services: ProjectServices): Promise<void> {
  const currentDate = new Date(services.getCurrentTime());
  return deleteQueryResults(services.collections.notifications.where('expiresAt', '<=', currentDate));
}
