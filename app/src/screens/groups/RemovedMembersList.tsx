import { readmitMemberContract } from '@reefcall/core/groups/contracts';
import type { GroupBan } from '@reefcall/core/groups/membership';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { ResourceList } from '../../components/ui/ResourceList';
import { UserAvatar } from '../../components/UserAvatar';
import { useFormatters } from '../../hooks/useFormatters';
import { useGroupAction } from '../../hooks/useGroupAction';
import { useGroupBans } from '../../hooks/useMemberships';
import { useUserDisplay } from '../../hooks/useProfiles';

interface RemovedMembersListProps {
  groupId: string;
}

function RemovedMemberRow({ groupId, userId, createdAt }: GroupBan): ReactElement {
  const { displayName } = useUserDisplay(userId);
  const { formatDate } = useFormatters();
  const readmission = useGroupAction(readmitMemberContract);

  function readmitMember(): void {
    readmission.runAction({
      input: { groupId, userId },
      reason: 'readmit this diver',
      successMessage: `${displayName} can join again`,
    });
  }

  return (
    <ListRow
      title={displayName}
      subtitle={`Removed ${formatDate(createdAt, 'withYear')}`}
      leading={<UserAvatar userId={userId} />}
      trailing={
        <Button
          requiresConnection
          label="Readmit"
          accessibilityLabel={`Readmit ${displayName}`}
          variant="outline"
          size="small"
          loading={readmission.isPending}
          onPress={readmitMember}
        />
      }
    />
  );
}

export function RemovedMembersList({ groupId }: RemovedMembersListProps): ReactElement {
  return (
    <ResourceList
      resource={useGroupBans(groupId)}
      renderItem={(ban) => <RemovedMemberRow key={ban.id} {...ban} />}
      empty={
        <EmptyState
          icon="account-check-outline"
          title="Nobody has been removed"
          message="Divers you remove are listed here, so you can let them join again."
        />
      }
    />
  );
}
