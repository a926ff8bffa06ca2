import { getGeohash, type Position } from '@reefcall/core/geo/position';

/** The fields that the server derives from a position. */
export interface LocationDescription {
  geohash: string;
  /** An IANA time zone. */
  timeZone: string;
  /** For example "South Sinai, Egypt", or the name of the sea far from land. */
  region: string;
}

export async function describeLocation(position: Position): Promise<LocationDescription> {
  // Imported on first use, so that other functions do not load the region data on a cold start.
  const { findRegion } = await import('./findRegion');
  return { geohash: getGeohash(position), ...findRegion(position) };
}
