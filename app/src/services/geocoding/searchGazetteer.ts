import { createSearchKey } from '@reefcall/core/text/searchKey';
import { getSearchWords } from '@reefcall/core/text/searchTerms';
import { memoize } from 'es-toolkit';

import gazetteerJson from './gazetteer.generated.json';
import { decodeRow, type GazetteerData, type GazetteerRow, MAX_PREFIX_LENGTH } from './gazetteerData';
import type { GeocodingResult } from './geocodingService';

interface Candidate {
  row: GazetteerRow;
  /** Lower is likelier. */
  rank: number;
}

/** Added to a row's index, so that the order of the most prominent locations counts for little. */
const BASE_RANK = 1000;

/** Multipliers of a row's rank, by how its name matches the search text. */
const RANK_FACTORS = { wholeName: 1, startOfName: 8, otherWords: 16 };

const { regions, rows, rowIndexesByPrefix }: GazetteerData = gazetteerJson;

const getCandidates = memoize((prefix: string): Candidate[] => {
  const rowIndexes = rowIndexesByPrefix[prefix]?.split(' ').map(Number) ?? [];
  return rowIndexes.map((index) => ({ row: decodeRow(rows[index] ?? ''), rank: BASE_RANK + index }));
});

const getRegionKey = memoize((regionIndex: number): string => createSearchKey(regions[regionIndex] ?? ''));

function hasWordWithPrefix(searchKey: string, prefix: string): boolean {
  return searchKey.startsWith(prefix) || searchKey.includes(` ${prefix}`);
}

/** The first word must be in the name. Later words can name the region, as in "London Canada". */
function matchesWords({ searchKey, regionIndex }: GazetteerRow, words: string[]): boolean {
  return words.every(
    (word, index) =>
      hasWordWithPrefix(searchKey, word) || (index > 0 && hasWordWithPrefix(getRegionKey(regionIndex), word)),
  );
}

function getRankFactor({ searchKey }: GazetteerRow, queryKey: string): number {
  if (searchKey === queryKey) return RANK_FACTORS.wholeName;
  return searchKey.startsWith(queryKey) ? RANK_FACTORS.startOfName : RANK_FACTORS.otherWords;
}

function createResult({ name, regionIndex, kind, lat, lng, zoom }: GazetteerRow): GeocodingResult {
  return { id: `${name}@${lat},${lng}`, name, region: regions[regionIndex] ?? '', kind, lat, lng, zoom };
}

export function searchGazetteer(searchText: string, limit: number): GeocodingResult[] {
  const words = getSearchWords(searchText);
  const queryKey = words.join(' ');
  const matches = getCandidates(words[0]?.slice(0, MAX_PREFIX_LENGTH) ?? '')
    .filter(({ row }) => matchesWords(row, words))
    .map(({ row, rank }) => ({ row, rank: rank * getRankFactor(row, queryKey) }))
    .sort((first, second) => first.rank - second.rank);

  // A location can match by several of its aliases, and is listed once.
  const resultsById = new Map<string, GeocodingResult>();
  for (const { row } of matches) {
    if (resultsById.size === limit) break;
    const result = createResult(row);
    resultsById.set(result.id, result);
  }
  return [...resultsById.values()];
}
