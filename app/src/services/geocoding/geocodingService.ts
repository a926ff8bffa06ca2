import type { Position } from '@reefcall/core/geo/position';

export const LOCATION_KINDS = ['country', 'region', 'town', 'island', 'sea', 'destination'] as const;
export type LocationKind = (typeof LOCATION_KINDS)[number];

export interface GeocodingResult extends Position {
  id: string;
  name: string;
  /** The area that contains the location, such as "South Sinai, Egypt". Empty for an ocean. */
  region: string;
  kind: LocationKind;
  /** The map zoom level at which the location fills a phone screen. */
  zoom: number;
}

export interface GeocodingService {
  /** Returns at most `limit` locations that match `searchText`, the likeliest first. */
  searchLocations(searchText: string, limit: number): Promise<GeocodingResult[]>;
}
