import type { DatePreset } from '@reefcall/core/events/datePresets';
import type { EventType } from '@reefcall/core/events/event';
import type { DateRange } from '@reefcall/core/events/eventFilters';

import type { AreaFilter } from './areaFilter';
import { createPersistedStore } from './persistedStore';

/** A preset is stored by name, so "This week" still means the current week a month later. */
export type DateFilter = DatePreset | DateRange | null;

interface EventFiltersState {
  area: AreaFilter | null;
  dates: DateFilter;
  types: EventType[];
}

export const INITIAL_EVENT_FILTERS: EventFiltersState = { area: null, dates: null, types: [] };

export const useEventFiltersStore = createPersistedStore({
  name: 'eventFilters',
  scope: 'device',
  initialState: INITIAL_EVENT_FILTERS,
});
