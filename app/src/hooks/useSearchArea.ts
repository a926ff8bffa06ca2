import type { SearchArea } from '@reefcall/core/geo/position';

import type { AreaFilter } from '../stores/areaFilter';
import { useDevicePosition } from './useDevicePosition';

/** Resolves `filter` to a centre and a radius. "Near me" follows the phone's current position. */
export function useSearchArea(filter: AreaFilter | null): SearchArea | null {
  const { position } = useDevicePosition();
  if (filter === null) return null;
  const center = filter.locationName === null && position !== null ? position : filter.center;
  return { center, radiusKm: filter.radiusKm };
}
