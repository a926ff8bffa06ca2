import type { Group } from '@reefcall/core/groups/group';
import type { ReactElement } from 'react';

import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { formatCount, joinDetails } from '../../../format/text';
import { useOpenContent } from '../../../hooks/useOpenContent';

interface GroupLinkRowProps {
  group: Group;
}

export function GroupLinkRow({ group }: GroupLinkRowProps): ReactElement {
  const openContent = useOpenContent();
  return (
    <ListRow
      leading={<IconTile icon="account-group-outline" />}
      title={group.name}
      subtitle={joinDetails(['Group', formatCount(group.memberCount, 'member')])}
      onPress={() => openContent({ type: 'group', id: group.id })}
    />
  );
}
