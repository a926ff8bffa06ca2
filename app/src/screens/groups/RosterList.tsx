import type { Group } from '@reefcall/core/groups/group';
import type { Membership } from '@reefcall/core/groups/membership';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import { ResourceList } from '../../components/ui/ResourceList';
import { formatCount, joinDetails } from '../../format/text';
import type { PagedResource } from '../../hooks/query/resource';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { useCanManageGroup } from './useCanManageGroup';

export interface RosterListProps {
  group: Group;
  roster: PagedResource<Membership>;
}

export function RosterList({ group, roster }: RosterListProps): ReactElement {
  const canManage = useCanManageGroup(group);
  const [selectedMembership, setSelectedMembership] = useState<Membership | null>(null);

  return (
    <>
      <ResourceList
        resource={roster}
        header={
          <AppText variant="secondary">
            {canManage
              ? 'Tap a member to set their roles, hand the group over to them or remove them.'
              : joinDetails([group.name, formatCount(group.memberCount, 'member')])}
          </AppText>
        }
        renderItem={(membership) => (
          <MemberRow group={group} membership={membership} onManage={setSelectedMembership} />
        )}
        empty={
          <EmptyState
            icon="account-group-outline"
            title="No members to show"
            message="Pull down to check again."
          />
        }
      />
      {selectedMembership && (
        <MemberSheet
          group={group}
          membership={selectedMembership}
          onDismiss={() => setSelectedMembership(null)}
        />
      )}
    </>
  );
}
