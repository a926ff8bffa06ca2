import {
  removeMemberContract,
  setMemberRolesContract,
  transferGroupContract,
  type MemberInput,
} from '@reefcall/core/groups/contracts';
import type { MemberRole } from '@reefcall/core/groups/membership';

import { useGroupAction } from './useGroupAction';

interface MemberActions {
  isPending: boolean;
  saveRoles: (roles: MemberRole[]) => void;
  transferGroup: () => void;
  removeMember: () => void;
}

/** Returns the organiser's actions on one member. `onSuccess` runs after any of them. */
export function useMemberActions(
  { groupId, userId }: MemberInput,
  displayName: string,
  onSuccess?: () => void,
): MemberActions {
  const roleChange = useGroupAction(setMemberRolesContract);
  const transfer = useGroupAction(transferGroupContract);
  const removal = useGroupAction(removeMemberContract);

  return {
    isPending: roleChange.isPending || transfer.isPending || removal.isPending,
    saveRoles: (roles) =>
      roleChange.runAction({
        input: { groupId, userId, roles },
        reason: 'change roles',
        successMessage: 'Roles saved',
        onSuccess,
      }),
    transferGroup: () =>
      transfer.runAction({
        input: { groupId, userId },
        reason: 'hand this group over',
        confirmation: {
          title: `Hand the group over to ${displayName}?`,
          message:
            'They’ll run the group and its roster, and only they can hand it back. You’ll stay a member.',
          confirmLabel: 'Hand over',
        },
        successMessage: `${displayName} is now the organiser`,
        onSuccess,
      }),
    removeMember: () =>
      removal.runAction({
        input: { groupId, userId },
        reason: 'remove this member',
        confirmation: {
          title: `Remove ${displayName}?`,
          message: 'They’ll lose the chat and their roles, and can’t join again until you readmit them.',
          confirmLabel: 'Remove',
          isDestructive: true,
        },
        successMessage: 'Removed from the group',
        onSuccess,
      }),
  };
}
