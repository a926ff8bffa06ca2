import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResourceView } from '../../components/ui/ResourceView';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { useChatSummaries } from '../../hooks/useChatSummaries';
import { SPACING } from '../../theme/spacing';
import { MyGroupRow } from './MyGroupRow';

const COLLAPSED_GROUP_COUNT = 4;

/** A group with unread messages is listed even while the section is collapsed. */
export function MyGroupsSection(): ReactElement | null {
  const summaries = useChatSummaries();
  const [isExpanded, setIsExpanded] = useState(false);
  const groupCount = summaries.data?.length;
  if (groupCount === 0) return null;

  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `See all ${groupCount}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  const isCollapsible = groupCount !== undefined && groupCount > COLLAPSED_GROUP_COUNT;

  return (
    <View style={styles.section}>
      <SectionHeader title="My groups" action={isCollapsible ? toggleAction : undefined} />
      <ResourceView resource={summaries} compact skeleton={<SkeletonList count={2} />}>
        {(items) => (
          <RowGroup>
            {items
              .filter((item, index) => isExpanded || item.isUnread || index < COLLAPSED_GROUP_COUNT)
              .map((item) => (
                <MyGroupRow key={item.group.id} {...item} />
              ))}
          </RowGroup>
        )}
      </ResourceView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingVertical: SPACING.sm },
});
