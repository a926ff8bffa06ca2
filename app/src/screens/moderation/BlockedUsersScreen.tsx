import type { Block } from '@reefcall/core/moderation/block';
import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ANONYMOUS_NAME } from '../../api/publicProfiles';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { ResourceList } from '../../components/ui/ResourceList';
import { StackScreen } from '../../components/ui/StackScreen';
import { mapResource } from '../../hooks/query/resource';
import { useBlockActions } from '../../hooks/useBlockActions';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfiles';
import { useSession } from '../../hooks/useSession';

function BlockedUserRow({ block }: { block: Block }): ReactElement {
  const { formatDate } = useFormatters();
  const { unblockUser } = useBlockActions();
  const name = useProfile(block.blockedId, { isBlockExempt: () => true }).data?.displayName ?? ANONYMOUS_NAME;

  return (
    <ListRow
      title={name}
      subtitle={`Blocked on ${formatDate(block.createdAt, 'withYear')}`}
      leading={<Avatar id={block.blockedId} name={name} />}
      trailing={
        <Button
          requiresConnection
          size="small"
          variant="outline"
          label="Unblock"
          accessibilityLabel={`Unblock ${name}`}
          onPress={() => unblockUser(block.blockedId)}
        />
      }
    />
  );
}

export function BlockedUsersScreen(): ReactElement {
  const { userId, blocks } = useSession();
  const ownBlocks = mapResource(blocks, (allBlocks) =>
    orderBy(allBlocks, ['createdAt'], ['desc']).filter((block) => block.blockerId === userId),
  );

  return (
    <StackScreen title="Blocked users">
      <ResourceList
        resource={ownBlocks}
        renderItem={(block) => <BlockedUserRow block={block} />}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title="You haven’t blocked anyone"
            message="To block a diver, open the menu on their profile or on anything they posted."
          />
        }
      />
    </StackScreen>
  );
}
