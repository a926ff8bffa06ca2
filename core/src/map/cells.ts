import { uniq } from 'es-toolkit';
import ngeohash from 'ngeohash';

import { type Bounds, splitAtAntimeridian } from './bounds';

export const GEOHASH_ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
/** A cell is a geohash prefix. The empty prefix is the whole world. */
export const ROOT_CELL = '';
/** Cells of this precision are about 1.2 km by 0.6 km. */
export const MAX_CELL_PRECISION = 6;
const MAX_COVERING_CELL_COUNT = 15;

function getCellsOfPrecision(bounds: Bounds, precision: number): string[] {
  const cells = splitAtAntimeridian(bounds).flatMap(({ west, south, east, north }) =>
    ngeohash.bboxes(south, west, north, east, precision),
  );
  return uniq(cells).sort();
}

/** Returns the sorted cells of the finest precision that covers `bounds` within `MAX_COVERING_CELL_COUNT`. */
export function getCoveringCells(bounds: Bounds): string[] {
  let cells = [ROOT_CELL];
  for (let precision = 1; precision <= MAX_CELL_PRECISION; precision += 1) {
    const finerCells = getCellsOfPrecision(bounds, precision);
    if (finerCells.length > MAX_COVERING_CELL_COUNT) break;
    cells = finerCells;
  }
  return cells;
}

export function getLeafCell(geohash: string): string {
  return geohash.slice(0, MAX_CELL_PRECISION);
}

export function getParentCell(cell: string): string {
  return cell.slice(0, -1);
}

export function getChildCells(cell: string): string[] {
  return [...GEOHASH_ALPHABET].map((character) => cell + character);
}
