import type { Group } from '@reefcall/core/groups/group';
import { MEMBER_ROLES, type Membership } from '@reefcall/core/groups/membership';
import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { MEMBER_ROLE_LABELS } from '../../components/groups/groupLabels';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { CheckRow } from '../../components/ui/CheckRow';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';
import { useMemberActions } from '../../hooks/useMemberActions';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useUserDisplay } from '../../hooks/useProfiles';

interface MemberSheetProps {
  group: Group;
  membership: Membership;
  onDismiss: () => void;
}

/** What the organiser can do with one member. */
export function MemberSheet({ group, membership, onDismiss }: MemberSheetProps): ReactElement {
  const { displayName } = useUserDisplay(membership.userId);
  const openContent = useOpenContent();
  const { isPending, saveRoles, transferGroup, removeMember } = useMemberActions(
    membership,
    displayName,
    onDismiss,
  );
  const [roles, setRoles] = useState(membership.roles);
  const hasChanges = xor(roles, membership.roles).length > 0;
  const isOrganiser = membership.userId === group.ownerId;

  return (
    <Sheet visible title={displayName} hasUnsavedChanges={hasChanges} onDismiss={onDismiss}>
      <AppText variant="label">Roles</AppText>
      <RowGroup>
        {MEMBER_ROLES.map((role) => (
          <CheckRow
            key={role}
            title={MEMBER_ROLE_LABELS[role].label}
            icon={MEMBER_ROLE_LABELS[role].icon}
            checked={roles.includes(role)}
            onPress={() => setRoles(xor(roles, [role]))}
          />
        ))}
      </RowGroup>
      <Button
        requiresConnection
        label="Save roles"
        disabled={!hasChanges}
        loading={isPending}
        onPress={() => saveRoles(roles)}
      />
      <RowGroup variant="plain">
        <ListRow
          title="View profile"
          icon="account-circle-outline"
          onPress={() => openContent({ type: 'profile', id: membership.userId })}
        />
        {!isOrganiser && (
          <ListRow
            title="Hand the group over"
            icon="account-arrow-right-outline"
            trailing={null}
            disabled={isPending}
            onPress={transferGroup}
          />
        )}
        {!isOrganiser && (
          <ListRow
            title="Remove from group"
            icon="account-remove-outline"
            iconColor="error"
            titleColor="error"
            trailing={null}
            disabled={isPending}
            onPress={removeMember}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
