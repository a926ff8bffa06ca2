import { GROUP_KINDS } from '@reefcall/core/groups/group';
import type { ReactElement } from 'react';

import { AreaFilterPill } from '../../components/AreaFilterPill';
import { GROUP_KIND_LABELS } from '../../components/groups/groupLabels';
import { FilterPill } from '../../components/ui/FilterPill';
import { HorizontalScroll } from '../../components/ui/HorizontalScroll';
import { useGroupFiltersStore } from '../../stores/groupFiltersStore';

export function GroupFilterBar(): ReactElement {
  const filters = useGroupFiltersStore();

  return (
    <HorizontalScroll>
      <AreaFilterPill value={filters.area} onChange={(area) => useGroupFiltersStore.setState({ area })} />
      {GROUP_KINDS.map((kind) => (
        <FilterPill
          key={kind}
          label={GROUP_KIND_LABELS[kind].pluralLabel}
          selected={kind === filters.kind}
          onPress={() => useGroupFiltersStore.setState({ kind: kind === filters.kind ? null : kind })}
        />
      ))}
    </HorizontalScroll>
  );
}
