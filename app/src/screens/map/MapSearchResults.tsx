import { formatPosition, parsePosition } from '@reefcall/core/geo/coordinateText';
import type { Position } from '@reefcall/core/geo/position';
import { positionSchema } from '@reefcall/core/schemas';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { LocationSearchResults } from '../../components/LocationSearchResults';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { useOpenContent } from '../../hooks/useOpenContent';
import { addRecentSearch, type SearchSelection } from '../../stores/recentSearchesStore';
import { SCREEN_MARGIN } from '../../theme/spacing';
import { SearchSuggestions } from './SearchSuggestions';

interface MapSearchResultsProps {
  searchText: string;
  onSearch: (searchText: string) => void;
  onSelect: (position: Position, zoom?: number) => void;
}

export function MapSearchResults({ searchText, onSearch, onSelect }: MapSearchResultsProps): ReactElement {
  const openContent = useOpenContent();
  const typedPosition = positionSchema.safeParse(parsePosition(searchText)).data;

  function handleSelect(selection: SearchSelection): void {
    addRecentSearch(selection);
    onSelect(selection, selection.zoom);
    if (selection.type === 'site') openContent({ type: 'site', id: selection.id });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {searchText.trim() === '' && <SearchSuggestions onSelect={handleSelect} onSearch={onSearch} />}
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
          onSelectLocation={(location) => handleSelect({ ...location, type: 'location' })}
          onSelectSite={(site) => handleSelect({ ...site, type: 'site' })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN },
});
