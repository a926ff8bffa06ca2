import { LOCATION_KINDS, type LocationKind } from './geocodingService';

/** The contents of `gazetteer.generated.json`, which `npm run build:gazetteer` writes. */
export interface GazetteerData {
  credits: string[];
  regions: string[];
  /** Encoded rows, the most prominent location first. Strings load faster than objects. */
  rows: string[];
  /** For each prefix, the space-separated indexes of the rows that have a word starting with it. */
  rowIndexesByPrefix: Record<string, string>;
}

/** One name of a location. A location with aliases has a row for each. */
export interface GazetteerRow {
  name: string;
  regionIndex: number;
  kind: LocationKind;
  lat: number;
  lng: number;
  zoom: number;
  /** The result of `createSearchKey` for the name or an alias. */
  searchKey: string;
}

export const MAX_PREFIX_LENGTH = 3;

const FIELD_SEPARATOR = '|';

/** Omits `searchKey` when it is the name in lower case, as it is for most rows. */
export function encodeRow({ name, regionIndex, kind, lat, lng, zoom, searchKey }: GazetteerRow): string {
  const fields = [name, regionIndex, LOCATION_KINDS.indexOf(kind), lat, lng, zoom];
  return (searchKey === name.toLowerCase() ? fields : [...fields, searchKey]).join(FIELD_SEPARATOR);
}

export function decodeRow(encodedRow: string): GazetteerRow {
  const [name = '', regionIndex, kindIndex, lat, lng, zoom, searchKey] = encodedRow.split(FIELD_SEPARATOR);
  return {
    name,
    regionIndex: Number(regionIndex),
    kind: LOCATION_KINDS[Number(kindIndex)] as LocationKind,
    lat: Number(lat),
    lng: Number(lng),
    zoom: Number(zoom),
    searchKey: searchKey ?? name.toLowerCase(),
  };
}
