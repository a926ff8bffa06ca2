import type { Position } from '@reefcall/core/geo/position';
import { uniqBy } from 'es-toolkit';

import { createPersistedStore } from './persistedStore';

/** A location or site that the user chose from the map's search results. */
export interface SearchSelection extends Position {
  type: 'location' | 'site';
  id: string;
  name: string;
  region: string | null;
  zoom?: number;
}

const MAX_SELECTION_COUNT = 5;

export const useRecentSearchesStore = createPersistedStore<{ selections: SearchSelection[] }>({
  name: 'recentSearches',
  scope: 'user',
  initialState: { selections: [] },
});

export function addRecentSearch({ type, id, name, region, lat, lng, zoom }: SearchSelection): void {
  const selection = { type, id, name, region, lat, lng, zoom };
  useRecentSearchesStore.setState(({ selections }) => ({
    selections: uniqBy([selection, ...selections], (item) => item.id).slice(0, MAX_SELECTION_COUNT),
  }));
}

export function clearRecentSearches(): void {
  useRecentSearchesStore.setState({ selections: [] });
}
