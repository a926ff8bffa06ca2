import { readFileSync, statSync } from 'node:fs';

import { readCsv } from './readCsv';
import { readGeoJson } from './readGeoJson';
import type { SourceFile } from './sourceRecord';

const MAX_FILE_SIZE_MB = 200;
const BYTES_PER_MB = 1024 * 1024;

/** Reads a UTF-8 GeoJSON or CSV file. An error names `filePath` and the cause. */
export function readSourceFile(filePath: string): SourceFile {
  try {
    if (statSync(filePath).size > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
      throw new Error(`the file is larger than the limit of ${MAX_FILE_SIZE_MB} MB; split it`);
    }
    const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
    if (text.trim() === '') throw new Error('the file is empty');
    const isJson = /json$/i.test(filePath) || text.trimStart().startsWith('{');
    return isJson ? readGeoJson(text) : readCsv(text);
  } catch (error) {
    throw new Error(`Cannot import ${filePath}: ${(error as Error).message}`, { cause: error });
  }
}
