import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Position } from '@reefcall/core/geo/position';
import { getItemKey, type MapItem } from '@reefcall/core/map/mapItem';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeaconAlertsOffer } from '../../components/beacons/BeaconAlertsOffer';
import { AppText } from '../../components/ui/AppText';
import { Divider } from '../../components/ui/Divider';
import { ResourceView } from '../../components/ui/ResourceView';
import { SkeletonList } from '../../components/ui/SkeletonList';
import type { Resource } from '../../hooks/query/resource';
import { useConditionsSummaries } from '../../hooks/useConditions';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { AreaEmptyState } from './AreaEmptyState';
import { MapItemRow } from './MapItemRow';

interface AreaListProps {
  items: MapItem[];
  resource: Resource<unknown>;
  /** True when some items are in clusters, and so have no row. */
  hasUnlistedItems: boolean;
  origin: Position | null;
  onZoomOut: () => void;
}

/** About one screen of rows. */
const CONDITIONS_SITE_COUNT = 6;

export function AreaList({
  items,
  resource,
  hasUnlistedItems,
  origin,
  onZoomOut,
}: AreaListProps): ReactElement {
  const siteIds = items.filter(({ kind }) => kind === 'site').map(({ document }) => document.id);
  const conditions = useConditionsSummaries(siteIds.slice(0, CONDITIONS_SITE_COUNT));

  return (
    <BottomSheetFlatList
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item }) => (
        <MapItemRow {...item} origin={origin} conditions={conditions[item.document.id]} />
      )}
      windowSize={3}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={BeaconAlertsOffer}
      ListEmptyComponent={
        <View style={styles.placeholder}>
          <ResourceView resource={resource} skeleton={<SkeletonList count={3} />} compact>
            {() => !hasUnlistedItems && <AreaEmptyState onZoomOut={onZoomOut} />}
          </ResourceView>
        </View>
      }
      ListFooterComponent={
        hasUnlistedItems ? (
          <AppText variant="secondary" align="center" style={styles.footer}>
            These are the highlights. Zoom in to list everything.
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  placeholder: { paddingTop: SPACING.sm },
  footer: { paddingVertical: SPACING.md },
});
