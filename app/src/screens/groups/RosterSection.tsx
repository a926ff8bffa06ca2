import { useNavigation } from '@react-navigation/native';
import type { Group } from '@reefcall/core/groups/group';
import type { Membership } from '@reefcall/core/groups/membership';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { ResourceView } from '../../components/ui/ResourceView';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SkeletonList } from '../../components/ui/SkeletonList';
import type { Resource } from '../../hooks/query/resource';
import { useIsMember } from '../../hooks/useMemberships';
import { useShareContent } from '../../hooks/useShareContent';
import { SPACING } from '../../theme/spacing';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

interface RosterSectionProps {
  group: Group;
  roster: Resource<Membership[]>;
}

export function RosterSection({ group, roster }: RosterSectionProps): ReactElement {
  const navigation = useNavigation();
  const shareContent = useShareContent();
  const isMember = useIsMember(group.id);
  const [selectedMembership, setSelectedMembership] = useState<Membership | null>(null);
  const hasMoreMembers = roster.data !== undefined && group.memberCount > roster.data.length;
  const seeAllAction = {
    label: `See all ${group.memberCount}`,
    onPress: () => navigation.navigate('GroupRoster', { groupId: group.id }),
  };

  return (
    <View style={styles.section}>
      <SectionHeader title="Roster" action={hasMoreMembers ? seeAllAction : undefined} />
      <ResourceView resource={roster} compact skeleton={<SkeletonList count={3} />}>
        {(memberships) => (
          <RowGroup variant="plain">
            {memberships.map((membership) => (
              <MemberRow
                key={membership.id}
                group={group}
                membership={membership}
                onManage={setSelectedMembership}
              />
            ))}
            {isMember && !group.hidden && (
              <ListRow
                leading={<IconTile icon="account-plus-outline" />}
                title="Invite divers"
                titleColor="primary"
                subtitle="Share a link to this group"
                trailing={null}
                onPress={() => shareContent(group.name, { type: 'group', id: group.id })}
              />
            )}
          </RowGroup>
        )}
      </ResourceView>
      {selectedMembership && (
        <MemberSheet
          group={group}
          membership={selectedMembership}
          onDismiss={() => setSelectedMembership(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
});
