import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResourceView } from '../../components/ui/ResourceView';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StackScreen } from '../../components/ui/StackScreen';
import { useGroup } from '../../hooks/useGroups';
import { useRoster } from '../../hooks/useMemberships';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { RemovedMembersList } from './RemovedMembersList';
import { RosterList, type RosterListProps } from './RosterList';
import { useCanManageGroup } from './useCanManageGroup';

type RosterTab = 'members' | 'removed';

const TAB_OPTIONS: { value: RosterTab; label: string }[] = [
  { value: 'members', label: 'Members' },
  { value: 'removed', label: 'Removed' },
];

function RosterTabs({ group, roster }: RosterListProps): ReactElement {
  const canManage = useCanManageGroup(group);
  const [tab, setTab] = useState<RosterTab>('members');

  return (
    <>
      {canManage && (
        <View style={styles.tabs}>
          <SegmentedControl type="tab" options={TAB_OPTIONS} value={tab} onChange={setTab} />
        </View>
      )}
      {canManage && tab === 'removed' ? (
        <RemovedMembersList groupId={group.id} />
      ) : (
        <RosterList group={group} roster={roster} />
      )}
    </>
  );
}

export function GroupRosterScreen({ route }: StackScreenProps<'GroupRoster'>): ReactElement {
  const { groupId } = route.params;
  const group = useGroup(groupId);
  const roster = useRoster(groupId, group.data);

  return (
    <StackScreen title="Roster">
      <ResourceView resource={group}>
        {(loadedGroup) => <RosterTabs group={loadedGroup} roster={roster} />}
      </ResourceView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
