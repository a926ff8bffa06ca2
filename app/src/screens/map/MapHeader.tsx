import type { Position } from '@reefcall/core/geo/position';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundIconButton } from '../../components/ui/RoundIconButton';
import { SearchField } from '../../components/ui/SearchField';
import { useIsScreenFocused } from '../../hooks/query/useIsScreenFocused';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { countActiveFilters, useMapStore } from '../../stores/mapStore';
import { SPACING } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';
import { MapFiltersSheet } from './MapFiltersSheet';
import { MapSearchResults } from './MapSearchResults';
import { MapToolbar } from './MapToolbar';

interface MapHeaderProps {
  onSelectPosition: (position: Position, zoom?: number) => void;
  onAddSite: () => void;
  /** Shown under the filter pills. */
  children: ReactNode;
}

/** The search field and the filters. While the user searches, it covers the whole map. */
export function MapHeader({ onSelectPosition, onAddSite, children }: MapHeaderProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  const filterCount = useMapStore(countActiveFilters);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;

  function closeSearch(): void {
    Keyboard.dismiss();
    setSearchText(null);
  }

  function handleSelect(position: Position, zoom?: number): void {
    closeSearch();
    onSelectPosition(position, zoom);
  }

  useBackHandler(useIsScreenFocused() && isSearching, closeSearch);

  return (
    <View
      aria-modal={isSearching}
      style={[
        StyleSheet.absoluteFill,
        { paddingTop: insets.top + SPACING.sm },
        isSearching ? { backgroundColor: colors.background } : styles.passThrough,
      ]}
    >
      <View style={[styles.searchRow, styles.passThrough]}>
        {isSearching && (
          <RoundIconButton icon="chevron-left" accessibilityLabel="Close search" onPress={closeSearch} />
        )}
        <SearchField
          placeholder={isNarrow ? 'Search places and sites' : 'Search places and dive sites'}
          value={searchText ?? ''}
          onChangeText={setSearchText}
          onFocus={() => setSearchText((text) => text ?? '')}
          style={styles.searchField}
        />
        {!isSearching && (
          <RoundIconButton
            icon="tune-variant"
            accessibilityLabel="Filters"
            badgeCount={filterCount}
            onPress={() => setIsFilterSheetOpen(true)}
          />
        )}
      </View>
      {isSearching ? (
        <MapSearchResults searchText={searchText} onSearch={setSearchText} onSelect={handleSelect} />
      ) : (
        <View style={[styles.filters, styles.passThrough]}>
          <MapToolbar onAddSite={onAddSite} />
          {children}
        </View>
      )}
      <MapFiltersSheet visible={isFilterSheetOpen} onDismiss={() => setIsFilterSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  searchField: { flex: 1 },
  filters: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: 6 },
});
