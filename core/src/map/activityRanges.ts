import { ROOT_CELL } from './cells';
import { type GeohashRange, selectGeohashRanges } from './geohashRanges';
import { MAX_PIN_COUNT } from './pins';

/** One query for the map's Beacons or events. */
export interface ActivityRange extends GeohashRange {
  limit: number;
}

/** Also the limit of the world view, on which a first launch opens. */
const MIN_RANGE_LIMIT = 100;

/** Returns ranges that cover `cells` and share `MAX_PIN_COUNT` documents. A reused range keeps its limit. */
export function selectActivityRanges(cells: string[], reusableRanges: ActivityRange[]): ActivityRange[] {
  const ranges = selectGeohashRanges(cells, reusableRanges);
  const sharedLimit = Math.max(Math.floor(MAX_PIN_COUNT / ranges.length), MIN_RANGE_LIMIT);
  const limit = cells.includes(ROOT_CELL) ? MIN_RANGE_LIMIT : sharedLimit;
  return ranges.map((range) => ({ limit, ...range }));
}
