import { useEffect, useState } from 'react';

import { useServices } from '../services/appServices';
import type { GeocodingResult } from '../services/geocoding/geocodingService';

interface GeocodingState {
  results: GeocodingResult[];
  /** True while `results` are still those of an earlier `searchText`. */
  isSearching: boolean;
}

interface GeocodingResponse {
  searchText: string;
  results: GeocodingResult[];
}

/** Searches locations on each keystroke. It bypasses the query cache, which pauses while offline. */
export function useGeocodingResults(searchText: string, limit: number): GeocodingState {
  const { geocoding } = useServices();
  const [response, setResponse] = useState<GeocodingResponse>({ searchText: '', results: [] });

  useEffect(() => {
    if (searchText === '') return undefined;
    let isCurrent = true;
    void geocoding.searchLocations(searchText, limit).then((results) => {
      if (isCurrent) setResponse({ searchText, results });
    });
    return () => {
      isCurrent = false;
    };
  }, [geocoding, searchText, limit]);

  if (searchText === '') return { results: [], isSearching: false };
  return { results: response.results, isSearching: response.searchText !== searchText };
}
