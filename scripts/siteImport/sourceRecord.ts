import { stripVTControlCharacters } from 'node:util';

import type { Position } from '@reefcall/core/geo/position';
import { getSearchWords } from '@reefcall/core/text/searchTerms';
import { memoize } from 'es-toolkit';

/** A CSV row or a GeoJSON feature. */
export interface SourceRecord {
  /** Where the record is in its file, such as "row 12". */
  label: string;
  /** The non-empty values, by the result of `normalizeKey` for their column or property name. */
  values: Map<string, string>;
  /** The centre of a feature's geometry. */
  position: Position | null;
  /** Why the record cannot be read, or null. */
  syntaxError: string | null;
}

export interface SourceFile {
  records: SourceRecord[];
  attribution: string | null;
}

/** The keys that each field is read from, in order of preference. */
export const FIELD_KEYS = {
  id: ['id', 'siteid', 'sourceid'],
  name: [
    'name',
    'sitename',
    'divesitename',
    'divesite',
    'site',
    'spot',
    'title',
    'scubadivingname',
    'nameen',
    'seamarkname',
  ],
  lat: ['lat', 'latitude', 'latdd', 'latitudedd', 'decimallatitude', 'gpslat', 'gpslatitude', 'y'],
  lng: [
    'lng',
    'lon',
    'long',
    'longitude',
    'londd',
    'longitudedd',
    'decimallongitude',
    'gpslon',
    'gpslng',
    'gpslongitude',
    'x',
  ],
  position: ['coordinates', 'coords', 'position', 'gps', 'gpscoordinates', 'latlng', 'latlon', 'latlong'],
  difficulty: ['difficulty', 'difficultylevel', 'scubadivingdifficulty', 'skilllevel', 'experience', 'level'],
  entry: ['entry', 'entrytype', 'scubadivingentry', 'accesstype', 'access'],
  description: ['description', 'descriptionen', 'desc', 'notes', 'comments', 'comment', 'details'],
  attribution: ['attribution', 'credit'],
};

/** The placeholders that spreadsheets and databases use for a missing value. */
const MISSING_VALUE_PATTERN = /^(|[-–—?]+|#?n\/?a|null|none|nan|unknown|\\N)$/i;

const CONTROL_CHARACTER_PATTERN = /(?!\s)\p{Cc}/gu;
const EXPONENT_NUMBER_PATTERN = /^-?\d([.,]\d+)?e[+-]\d+$/i;

/** Returns "maxdepthm" for "Max depth (m)", "max_depth_m" and "maxDepthM". */
export const normalizeKey = memoize((key: string): string => getSearchWords(key).join(''));

function cleanValue(value: string): string {
  const text = stripVTControlCharacters(value).replace(CONTROL_CHARACTER_PATTERN, '').trim();
  return EXPONENT_NUMBER_PATTERN.test(text) ? String(Number(text.replace(',', '.'))) : text;
}

export function collectValues(entries: [key: string, value: string][]): Map<string, string> {
  const values = new Map<string, string>();
  for (const [key, value] of entries) {
    const text = cleanValue(value);
    if (!MISSING_VALUE_PATTERN.test(text)) values.set(normalizeKey(key), text);
  }
  return values;
}

export function getFieldText({ values }: SourceRecord, field: keyof typeof FIELD_KEYS): string | null {
  const key = FIELD_KEYS[field].find((candidate) => values.has(candidate));
  return key === undefined ? null : (values.get(key) ?? null);
}
