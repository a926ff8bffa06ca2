import { formatPosition, parsePosition } from '@reefcall/core/geo/coordinateText';
import type { Position } from '@reefcall/core/geo/position';
import { positionSchema } from '@reefcall/core/schemas';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { LocationSearchResults } from '../../components/LocationSearchResults';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { useOpenContent } from '../../hooks/useOpenContent';
import { SCREEN_MARGIN } from '../../theme/spacing';

interface MapSearchResultsProps {
  searchText: string;
  onSelect: (position: Position, zoom?: number) => void;
}

export function MapSearchResults({ searchText, onSelect }: MapSearchResultsProps): ReactElement {
  const openContent = useOpenContent();
  const typedPosition = positionSchema.safeParse(parsePosition(searchText)).data;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {searchText.trim() === '' && (
        <EmptyState
          icon="map-search-outline"
          title="Where are you diving?"
          message="Type an island, a town, a sea, a dive site or GPS coordinates."
        />
      )}
      {typedPosition ? (
        <ListRow
          title={formatPosition(typedPosition)}
          subtitle="Go to these coordinates"
          leading={<IconTile icon="crosshairs" accent="neutral" />}
          onPress={() => onSelect(typedPosition)}
        />
      ) : (
        <LocationSearchResults
          searchText={searchText}
          onSelectLocation={(location) => onSelect(location, location.zoom)}
          onSelectSite={(site) => {
            onSelect(site);
            openContent({ type: 'site', id: site.id });
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN },
});
