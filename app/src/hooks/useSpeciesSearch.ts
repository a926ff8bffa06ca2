import {
  normalizeSpeciesSearch,
  searchSpeciesContract,
  SPECIES_SEARCH_LENGTH,
} from '@reefcall/core/sightings/contracts';
import type { Taxon } from '@reefcall/core/sightings/taxon';
import { DAY_MS } from '@reefcall/core/time/durations';

import { callFunction } from '../api/callFunction';
import { useServices } from '../services/appServices';
import { mapResource, type Resource } from './query/resource';
import { useRequest } from './query/useRequest';
import { useDebouncedValue } from './useDebouncedValue';

export interface SpeciesSearchResult extends Resource<Taxon[]> {
  /** True until the response for the current text arrives. Meanwhile `data` holds the previous response. */
  isSearching: boolean;
}

/** Longer than for other searches, because uncached species searches are rate limited. */
const DEBOUNCE_DELAY_MS = 350;

/** Returns null while `text` is too short to search for. */
export function useSpeciesSearch(text: string): SpeciesSearchResult | null {
  const { firebase } = useServices();
  const currentText = normalizeSpeciesSearch(text);
  const searchText = useDebouncedValue(currentText, DEBOUNCE_DELAY_MS);
  // Each text has its own cache entry, so a slow response cannot replace a newer one.
  const response = useRequest({
    queryKey: ['species', searchText],
    fetchData: async () => ({
      searchText,
      taxa: await callFunction(firebase, searchSpeciesContract, { searchText }),
    }),
    enabled: searchText.length >= SPECIES_SEARCH_LENGTH.min,
    keepsPreviousData: true,
    staleTimeMs: DAY_MS,
  });
  if (currentText.length < SPECIES_SEARCH_LENGTH.min) return null;

  const isSearching = response.data
    ? response.data.searchText !== currentText
    : response.status === 'loading';
  return { ...mapResource(response, ({ taxa }) => taxa), isSearching };
}
