import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/ui/EmptyState';
import { FilterPill } from '../../components/ui/FilterPill';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { PillGroup } from '../../components/ui/PillGroup';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import {
  clearRecentSearches,
  type SearchSelection,
  useRecentSearchesStore,
} from '../../stores/recentSearchesStore';
import { SPACING } from '../../theme/spacing';

interface SearchSuggestionsProps {
  onSelect: (selection: SearchSelection) => void;
  onSearch: (searchText: string) => void;
}

const DESTINATION_NAMES = [
  'Red Sea',
  'Raja Ampat',
  'Bonaire',
  'Maldives',
  'Cozumel',
  'Koh Tao',
  'Palau',
  'Gozo',
  'Scapa Flow',
];

/** What the map's search shows before the user types. */
export function SearchSuggestions({ onSelect, onSearch }: SearchSuggestionsProps): ReactElement {
  const selections = useRecentSearchesStore((state) => state.selections);

  return (
    <View style={styles.sections}>
      {selections.length === 0 ? (
        <EmptyState
          compact
          icon="map-search-outline"
          title="Where are you diving?"
          message="Type an island, a town, a sea, a dive site or GPS coordinates."
        />
      ) : (
        <Section
          title="Recent"
          action={{
            label: 'Clear',
            accessibilityLabel: 'Clear recent searches',
            onPress: clearRecentSearches,
          }}
        >
          <RowGroup variant="plain">
            {selections.map((selection) => (
              <ListRow
                key={selection.id}
                title={selection.name}
                subtitle={selection.region}
                leading={
                  selection.type === 'site' ? (
                    <IconTile icon="diving-scuba-flag" />
                  ) : (
                    <IconTile icon="history" accent="neutral" />
                  )
                }
                onPress={() => onSelect(selection)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title="Classic destinations">
        <PillGroup>
          {DESTINATION_NAMES.map((name) => (
            <FilterPill key={name} label={name} onPress={() => onSearch(name)} />
          ))}
        </PillGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.xl },
});
