import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ResourceList } from '../../components/ui/ResourceList';
import { SearchField } from '../../components/ui/SearchField';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { TabScreen } from '../../components/ui/TabScreen';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFilteredGroups } from '../../hooks/useGroups';
import { useOwnGroupIds } from '../../hooks/useMemberships';
import { useSearchArea } from '../../hooks/useSearchArea';
import { useWriteGate } from '../../hooks/useWriteGate';
import type { TabScreenProps } from '../../navigation/routeTypes';
import { INITIAL_GROUP_FILTERS, useGroupFiltersStore } from '../../stores/groupFiltersStore';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { GroupCard } from './GroupCard';
import { GroupFilterBar } from './GroupFilterBar';
import { MyGroupsSection } from './MyGroupsSection';
import { UnsentMessageNotice } from './UnsentMessageNotice';

const SKELETON_CARD_HEIGHT = 212;

export function GroupsScreen({ navigation }: TabScreenProps<'Groups'>): ReactElement {
  const { runGatedAction } = useWriteGate();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const { kind, area: areaFilter } = useGroupFiltersStore();
  const area = useSearchArea(areaFilter);
  const groups = useFilteredGroups({ searchText, kind, area });
  const ownGroupIds = useOwnGroupIds().data ?? [];
  const isSearching = searchText !== '';
  const isFiltered = isSearching || kind !== null || area !== null;

  function openGroupForm(): void {
    runGatedAction({ reason: 'create a group', onAllowed: () => navigation.navigate('GroupForm') });
  }

  function clearFilters(): void {
    setTypedText('');
    useGroupFiltersStore.setState(INITIAL_GROUP_FILTERS);
  }

  return (
    <TabScreen
      title="Groups"
      actions={<Button requiresConnection size="small" icon="plus" label="Create" onPress={openGroupForm} />}
    >
      <SearchField
        placeholder="Search groups"
        value={typedText}
        onChangeText={setTypedText}
        style={styles.search}
      />
      <ResourceList
        // A new key returns the list to its top when the search changes.
        key={searchText}
        resource={groups}
        separator="gap"
        skeleton={<SkeletonList count={3} cardHeight={SKELETON_CARD_HEIGHT} />}
        header={
          <>
            <UnsentMessageNotice />
            {!isSearching && ownGroupIds.length > 0 && (
              <>
                <MyGroupsSection />
                <SectionHeader title="Find a group" />
              </>
            )}
            <GroupFilterBar />
          </>
        }
        renderItem={(group) => (
          <GroupCard group={group} isMember={ownGroupIds.includes(group.id)} origin={area?.center} />
        )}
        empty={
          <>
            <EmptyState
              icon="account-group-outline"
              title={isFiltered ? 'No groups match' : 'No groups yet'}
              message="Start a club, a weekend trip or an expedition, and other divers can join."
              action={{ label: 'Create a group', onPress: openGroupForm }}
            />
            {isFiltered && <Button variant="text" label="Clear filters" onPress={clearFilters} />}
          </>
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
