import type {
  GeocodingResult,
  GeocodingService,
} from '@reefcall/app/src/services/geocoding/geocodingService';
import { matchesSearchText } from '@reefcall/core/text/searchTerms';

const DEFAULT_LOCATIONS: GeocodingResult[] = [
  {
    id: 'dahab',
    name: 'Dahab',
    region: 'South Sinai, Egypt',
    kind: 'destination',
    lat: 28.5,
    lng: 34.515,
    zoom: 10,
  },
  { id: 'gozo', name: 'Gozo', region: 'Malta', kind: 'island', lat: 36.045, lng: 14.25, zoom: 10 },
];

/** Returns a service that searches only `locations`. */
export function createFakeGeocodingService(locations = DEFAULT_LOCATIONS): GeocodingService {
  return {
    searchLocations: async (searchText, limit) =>
      locations.filter(({ name }) => matchesSearchText(name, searchText)).slice(0, limit),
  };
}
