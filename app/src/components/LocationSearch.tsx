import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/spacing';
import { LocationSearchResults, type LocationSelectionProps } from './LocationSearchResults';
import { SearchField } from './ui/SearchField';

interface LocationSearchProps extends LocationSelectionProps {
  placeholder: string;
  autoFocus?: boolean;
  /** Replaces the results while the field is empty, for example nearby sites. */
  children?: ReactNode;
}

/** A search field above its results, for a sheet or another scrolling parent. */
export function LocationSearch({
  placeholder,
  autoFocus,
  children,
  ...selectionProps
}: LocationSearchProps): ReactElement {
  const [searchText, setSearchText] = useState('');

  return (
    <View style={styles.search}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={placeholder}
        autoFocus={autoFocus}
      />
      {searchText.trim() === '' ? (
        children
      ) : (
        <LocationSearchResults searchText={searchText} {...selectionProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACING.lg },
});
