import type { Group } from '@reefcall/core/groups/group';

import { useSession } from '../../hooks/useSession';

/** Returns true for the organiser of `group`, unless it is hidden: hidden content is read-only. */
export function useCanManageGroup(group: Group): boolean {
  return useSession().userId === group.ownerId && !group.hidden;
}
