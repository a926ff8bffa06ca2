/** The contents of `regions.generated.json`, which `npm run build:gazetteer` writes. */
export interface RegionData {
  credits: string[];
  timeZonesByCountryCode: Record<string, string[]>;
  regions: Region[];
  seas: Sea[];
}

/** An administrative area or an island. */
export interface Region {
  label: string;
  countryCode: string;
  timeZone: string;
  /** Sample positions in the region, as "lat,lng lat,lng …". */
  samples: string;
}

export interface Sea {
  name: string;
  lat: number;
  lng: number;
  radiusKm: number;
}
