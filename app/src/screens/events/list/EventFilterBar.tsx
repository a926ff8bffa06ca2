import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AreaFilterPill } from '../../../components/AreaFilterPill';
import { FilterPill } from '../../../components/ui/FilterPill';
import { HorizontalScroll } from '../../../components/ui/HorizontalScroll';
import { useFormatters } from '../../../hooks/useFormatters';
import { useEventFiltersStore } from '../../../stores/eventFiltersStore';
import { SCREEN_MARGIN, SPACING } from '../../../theme/spacing';
import { formatDateFilter } from './dateFilter';
import { DateFilterSheet } from './DateFilterSheet';
import { formatTypeFilter, TypeFilterSheet } from './TypeFilterSheet';

export function EventFilterBar(): ReactElement {
  const filters = useEventFiltersStore();
  const formatters = useFormatters();
  const [openSheet, setOpenSheet] = useState<'dates' | 'types' | null>(null);
  return (
    <View style={styles.bar}>
      <HorizontalScroll>
        <AreaFilterPill value={filters.area} onChange={(area) => useEventFiltersStore.setState({ area })} />
        <FilterPill
          label={formatDateFilter(filters.dates, formatters)}
          selected={filters.dates !== null}
          onPress={() => setOpenSheet('dates')}
        />
        <FilterPill
          label={formatTypeFilter(filters.types)}
          selected={filters.types.length > 0}
          onPress={() => setOpenSheet('types')}
        />
      </HorizontalScroll>
      <DateFilterSheet
        visible={openSheet === 'dates'}
        value={filters.dates}
        onChange={(dates) => useEventFiltersStore.setState({ dates })}
        onDismiss={() => setOpenSheet(null)}
      />
      <TypeFilterSheet
        visible={openSheet === 'types'}
        value={filters.types}
        onChange={(types) => useEventFiltersStore.setState({ types })}
        onDismiss={() => setOpenSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
