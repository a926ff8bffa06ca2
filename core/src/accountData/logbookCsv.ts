import { sortBy } from 'es-toolkit';
import Papa from 'papaparse';

import { FREE_TEXT_TAXON_ID, getSightingDate, type Sighting } from '../sightings/sighting';
import { getCalendarDate } from '../time/calendarDate';

const COLUMN_NAMES = [
  'Date',
  'Common name',
  'Species',
  'iNaturalist taxon id',
  'Site',
  'Latitude',
  'Longitude',
  'Depth (m)',
  'Note',
  'Photo',
];

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Returns one row for each sighting, oldest first. Text that a spreadsheet would evaluate gets a leading `'`. */
export function formatLogbookCsv(
  sightings: Sighting[],
  timeZone: string,
  getPhotoUri: (photoPath: string) => string,
): string {
  const rows = sortBy(sightings, ['seenAt']).map((sighting) => [
    getCalendarDate(getSightingDate(sighting, timeZone), 'UTC'),
    sighting.commonName,
    sighting.taxonName,
    sighting.taxonId === FREE_TEXT_TAXON_ID ? null : sighting.taxonId,
    sighting.siteName,
    sighting.lat,
    sighting.lng,
    sighting.depthM,
    sighting.note,
    getPhotoUri(sighting.photoUrl),
  ]);
  return BYTE_ORDER_MARK + Papa.unparse([COLUMN_NAMES, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
