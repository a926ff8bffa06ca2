import { getGeohash, type Position } from '@reefcall/core/geo/position';

/** The fields that the server derives from a position. */
export interface LocationDescription {
  geohash: string;
  /** An IANA time zone. */
  timeZone: string;
  /** For example "South Sinai, Egypt", or the name of the sea far from land. */
  region: string;
}

/** Hermes throws for a zone that the phone's OS lacks, so recent names map to older ones with the same rules. */
const COMPATIBLE_TIME_ZONES: Partial<Record<string, string>> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

export async function describeLocation(position: Position): Promise<LocationDescription> {
  // Imported on first use, so that other functions do not load the region data on a cold start.
  const { findRegion } = await import('./findRegion');
  const { region, timeZone } = findRegion(position);
  return { geohash: getGeohash(position), timeZone: COMPATIBLE_TIME_ZONES[timeZone] ?? timeZone, region };
}
