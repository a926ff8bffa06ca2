import Papa from 'papaparse';

import { collectValues, FIELD_KEYS, normalizeKey, type SourceFile, type SourceRecord } from './sourceRecord';

const DELIMITERS = [',', ';', '\t', '|'];

/** How many rows are searched for the header, which can follow title rows. */
const HEADER_SEARCH_ROW_COUNT = 50;

function isHeader(cells: string[]): boolean {
  const keys = cells.map((cell) => normalizeKey(cell));
  const hasColumn = (field: keyof typeof FIELD_KEYS): boolean =>
    FIELD_KEYS[field].some((key) => keys.includes(key));
  return hasColumn('name') && (hasColumn('position') || (hasColumn('lat') && hasColumn('lng')));
}

function findHeader(text: string): { delimiter: string; header: string[]; headerIndex: number } {
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data;
    const header = rows.find(isHeader);
    if (header) return { delimiter, header, headerIndex: rows.indexOf(header) };
  }
  throw new Error(
    `none of the first ${HEADER_SEARCH_ROW_COUNT} rows is a header with "name", "latitude" and "longitude" columns`,
  );
}

function assertUniqueColumns(header: string[]): void {
  const keys = header.map((cell) => normalizeKey(cell));
  const repeatedIndex = keys.findIndex((key, index) => key !== '' && keys.indexOf(key) < index);
  if (repeatedIndex >= 0)
    throw new Error(`column "${header[repeatedIndex]}" appears twice; rename or remove one`);
}

function createRecord(header: string[], cells: string[], rowNumber: number): SourceRecord {
  const hasExtraCells = cells.slice(header.length).some((cell) => cell.trim() !== '');
  return {
    label: `row ${rowNumber}`,
    values: collectValues(header.map((column, index) => [column, cells[index] ?? ''])),
    position: null,
    syntaxError: hasExtraCells
      ? `has ${cells.length} cells for ${header.length} columns; quote each value that contains the separator`
      : null,
  };
}

/** Reads delimited text. Row numbers count from 1, as in a spreadsheet. */
export function readCsv(fileText: string): SourceFile {
  const text = fileText.replace(/\r\n?/g, '\n');
  const { delimiter, header, headerIndex } = findHeader(text);
  assertUniqueColumns(header);

  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter });
  // A misplaced quote merges the rows after it, so no row of the file can be trusted.
  const [quoteError] = errors;
  if (quoteError) throw new Error(`row ${(quoteError.row ?? 0) + 1}: ${quoteError.message}`);

  const records = rows
    .map((cells, index) => createRecord(header, cells, index + 1))
    .filter(({ values }, index) => index > headerIndex && values.size > 0);
  return { records, attribution: null };
}
