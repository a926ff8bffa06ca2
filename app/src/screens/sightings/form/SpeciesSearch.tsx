import { hasErrorCode } from '@reefcall/core/errors';
import { TEXT_LIMITS } from '@reefcall/core/limits';
import { FREE_TEXT_TAXON_ID } from '@reefcall/core/sightings/sighting';
import { getSpeciesName, type Taxon } from '@reefcall/core/sightings/taxon';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SearchField } from '../../../components/ui/SearchField';
import { ERROR_MESSAGES, getErrorMessage } from '../../../format/errorMessages';
import { useSpeciesSearch, type SpeciesSearchResult } from '../../../hooks/useSpeciesSearch';
import { SPACING } from '../../../theme/spacing';

interface SpeciesSearchProps {
  initialText: string;
  onChangeText: (text: string) => void;
  onSelect: (taxon: Taxon) => void;
}

function getStatusText(search: SpeciesSearchResult | null): string {
  if (search === null) return 'Type a common or scientific name.';
  if (search.status === 'offline') return 'You’re offline. You can type the name yourself.';
  if (search.status === 'error') {
    const isRateLimited = hasErrorCode(
      search.error,
      'rate_limit_speciesSearches',
      'rate_limit_speciesSource',
    );
    return isRateLimited ? getErrorMessage(search.error) : ERROR_MESSAGES.species_unavailable;
  }
  if (search.isSearching) return 'Searching…';
  return search.data?.length ? 'Suggestions' : 'No species found. You can use the name as typed.';
}

/** Suggests taxa as the user types. The typed name can always be chosen, whatever the search does. */
export function SpeciesSearch({ initialText, onChangeText, onSelect }: SpeciesSearchProps): ReactElement {
  // Props cross the sheet's portal one render late, which would drop keystrokes, so the input's state is here.
  const [searchText, setSearchText] = useState(initialText);
  const search = useSpeciesSearch(searchText);
  const typedName = searchText.trim();

  function changeText(text: string): void {
    setSearchText(text);
    onChangeText(text);
  }

  return (
    <View style={styles.search}>
      <SearchField
        autoFocus
        value={searchText}
        onChangeText={changeText}
        placeholder="Search species"
        maxLength={TEXT_LIMITS.speciesName.max}
        loading={search?.isSearching}
      />
      <AppText variant="secondary" aria-live="polite">
        {getStatusText(search)}
      </AppText>
      <RowGroup variant="plain">
        {search?.data?.map((taxon) => (
          <ListRow
            key={taxon.taxonId}
            icon="fish"
            title={getSpeciesName(taxon)}
            subtitle={taxon.commonName && taxon.taxonName}
            trailing={null}
            onPress={() => onSelect(taxon)}
          />
        ))}
        {typedName !== '' && (
          <ListRow
            icon="pencil-outline"
            title={`Use “${typedName}”`}
            trailing={null}
            onPress={() => onSelect({ taxonId: FREE_TEXT_TAXON_ID, taxonName: typedName, commonName: null })}
          />
        )}
        {search?.status === 'error' && (
          <ListRow
            icon="refresh"
            title="Search again"
            trailing={null}
            onPress={() => void search.refetch()}
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the sheet from resizing on every keystroke.
  search: { minHeight: 340, gap: SPACING.md },
});
