import type { GeocodingService } from './geocodingService';

/** Searches the bundled gazetteer, so it works offline. The data loads on the first search. */
export const gazetteerGeocodingService: GeocodingService = {
  async searchLocations(searchText, limit) {
    const { searchGazetteer } = await import('./searchGazetteer');
    return searchGazetteer(searchText, limit);
  },
};
