import type { Position } from '../geo/position';
import { getBoundsAround } from './bounds';
import { GEOHASH_ALPHABET, getCoveringCells } from './cells';

/** Selects the documents with `geohash >= start` and `geohash < end`. */
export interface GeohashRange {
  start: string;
  end: string;
}

/** Sorts after every character of the alphabet. */
const RANGE_END_SUFFIX = '~';

/** Returns the index of `cell` among the sorted cells of its precision. */
function getCellIndex(cell: string): number {
  return [...cell].reduce(
    (index, character) => index * GEOHASH_ALPHABET.length + GEOHASH_ALPHABET.indexOf(character),
    0,
  );
}

export function getCellRange(cell: string): GeohashRange {
  return { start: cell, end: cell + RANGE_END_SUFFIX };
}

/** Returns one range for each run of consecutive `cells`, which must be sorted and of one precision. */
export function getGeohashRanges(cells: string[]): GeohashRange[] {
  const ranges: GeohashRange[] = [];
  let previousIndex = 0;
  for (const cell of cells) {
    const index = getCellIndex(cell);
    const range = getCellRange(cell);
    const lastRange = ranges.at(-1);
    if (lastRange && index === previousIndex + 1) lastRange.end = range.end;
    else ranges.push(range);
    previousIndex = index;
  }
  return ranges;
}

/**
 * Returns disjoint ranges that contain every position within `radiusKm` of `position`. They also contain
 * positions beyond it, so the caller filters by `getDistanceKm`.
 */
export function getGeohashRangesAround(position: Position, radiusKm: number): GeohashRange[] {
  return getGeohashRanges(getCoveringCells(getBoundsAround(position, radiusKm)));
}
