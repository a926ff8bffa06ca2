import type { GroupKind } from '@reefcall/core/groups/group';

import type { AreaFilter } from './areaFilter';
import { createPersistedStore } from './persistedStore';

interface GroupFiltersState {
  area: AreaFilter | null;
  kind: GroupKind | null;
}

export const INITIAL_GROUP_FILTERS: GroupFiltersState = { area: null, kind: null };

export const useGroupFiltersStore = createPersistedStore({
  name: 'groupFilters',
  scope: 'device',
  initialState: INITIAL_GROUP_FILTERS,
});
