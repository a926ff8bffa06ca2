import Papa from 'papaparse';

import type { Sighting } from '../sightings/sighting';
import { formatLogbookCsv } from './logbookCsv';

const SIGHTING = {
  photoUrl: 'photo.jpg',
  taxonId: 0,
  taxonName: 'Octopus',
  lat: -8.5,
  lng: 115,
  seenAt: 0,
  note: '',
};

function exportRow(overrides: Partial<Sighting>, timeZone = 'UTC') {
  const csv = formatLogbookCsv(
    [{ ...SIGHTING, ...overrides } as Sighting],
    timeZone,
    (path) => `https://photos/${path}`,
  );
  return Papa.parse<Record<string, string>>(csv, { header: true }).data[0];
}

it.each(['=SUM(A1:A9)', '+1', '-1', '@A1', '=A1\n+A2'])('keeps the note %j as text', (note) => {
  expect(exportRow({ note }).Note).toBe(`'${note}`);
});

it('keeps commas, quotes, accents and line breaks in a note', () => {
  const note = 'Très "curious",\nthen gone';

  expect(exportRow({ note }).Note).toBe(note);
});

it('writes the date in timeZone', () => {
  expect(exportRow({ seenAt: Date.parse('2027-03-12T20:00Z') }, 'Asia/Makassar').Date).toBe('2027-03-13');
});

it('gives the date that the author chose, in any time zone', () => {
  expect(exportRow({ diveDate: Date.parse('2027-03-13') }, 'Pacific/Honolulu').Date).toBe('2027-03-13');
});

it('keeps a negative latitude as a number', () => {
  expect(exportRow({ lat: -8.5 }).Latitude).toBe('-8.5');
});

it('leaves the taxon id of a free-text name empty', () => {
  expect(exportRow({ taxonId: 0 })['iNaturalist taxon id']).toBe('');
});

it('writes only the header for an empty logbook', () => {
  expect(formatLogbookCsv([], 'UTC', String)).toMatch(/^\uFEFFDate,.*,Photo$/);
});
