import type { UserAccount } from '@reefcall/core/users/user';

import { assertEditable } from '../platform/authorization';
import { requireDocument } from '../platform/documents';
import type { ProjectServices } from '../services';

/** Throws unless `groupId` is null or names a visible group that `user` organises. */
export async function assertGroupAttachable(
  services: ProjectServices,
  user: UserAccount,
  groupId: string | null,
): Promise<void> {
  if (groupId === null) return;
  const group = requireDocument(await services.collections.groups.doc(groupId).get());
  assertEditable(group, group.ownerId, user);
}
