import type { ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { countActiveFilters, resetMapFilters, useMapStore } from '../../stores/mapStore';

interface AreaEmptyStateProps {
  onZoomOut: () => void;
}

export function AreaEmptyState({ onZoomOut }: AreaEmptyStateProps): ReactElement {
  const hasFilters = useMapStore(countActiveFilters) > 0;
  return hasFilters ? (
    <EmptyState
      compact
      icon="tune-variant"
      title="Nothing matches here"
      message="Your filters hide some pins."
      action={{ label: 'Show all', onPress: resetMapFilters }}
    />
  ) : (
    <EmptyState
      compact
      icon="map-search-outline"
      title="Nothing here yet"
      message="Know a dive site here? Press and hold the map to add it."
      action={{ label: 'Zoom out', onPress: onZoomOut }}
    />
  );
}
