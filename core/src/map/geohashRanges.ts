import type { Position } from '../geo/position';
import { getBoundsAround } from './bounds';
import { GEOHASH_ALPHABET, getCoveringCells } from './cells';

/** Selects the documents with `geohash >= start` and `geohash < end`. */
export interface GeohashRange {
  start: string;
  end: string;
}

export interface RangeResult<Document> {
  range: GeohashRange;
  documents: Document[];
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

export function containsGeohash({ start, end }: GeohashRange, geohash: string): boolean {
  return geohash >= start && geohash < end;
}

/** Returns ranges that cover `cells`, and reuses each of `reusableRanges` that contains one of them. */
export function selectGeohashRanges(cells: string[], reusableRanges: GeohashRange[]): GeohashRange[] {
  const containsCell = (range: GeohashRange, cell: string): boolean =>
    cell.length >= range.start.length && containsGeohash(range, cell);
  const reusedRanges = reusableRanges.filter((range) => cells.some((cell) => containsCell(range, cell)));
  const remainingCells = cells.filter((cell) => !reusedRanges.some((range) => containsCell(range, cell)));
  return [...reusedRanges, ...getGeohashRanges(remainingCells)];
}

/** Merges the results of ranges that may overlap. Where they do, the earlier result in the array wins. */
export function mergeRangeResults<Document extends { geohash: string }>(
  results: RangeResult<Document>[],
): Document[] {
  return results.flatMap((result) =>
    result.documents.filter(
      ({ geohash }) => results.find(({ range }) => containsGeohash(range, geohash)) === result,
    ),
  );
}
