import { compact, range, sortBy, uniq, windowed } from 'es-toolkit';

import { createSearchKey } from '../text/searchKey';
import { createSearchTerms, getQueryTerm, getSearchWords, matchesSearchText } from '../text/searchTerms';
import type { Site } from './site';

/** How many letters of its second word a pair term keeps. */
const PAIR_PREFIX_LENGTH = 3;

/** How many matching sites a search shows. */
export const SITE_RESULT_COUNT = 8;

export interface SiteQueryTerms {
  /** The values of `searchTerms` to query, most selective first. */
  searchTerms: string[];
  /** Every word that a match must have. */
  searchKey: string;
}

function createPairTerm([firstWord, secondWord = '']: string[], prefixLength = PAIR_PREFIX_LENGTH): string {
  return `${firstWord} ${[...secondWord].slice(0, prefixLength).join('')}`;
}

/**
 * Returns the `searchTerms` of a site. Site names share common words, so the terms include each pair of
 * adjacent words: "blue hol" finds Blue Hole among hundreds of sites with "blue" or "hole" in their name.
 */
export function createSiteSearchTerms(name: string): string[] {
  const pairTerms = windowed(getSearchWords(name), 2).flatMap((pair) =>
    range(1, PAIR_PREFIX_LENGTH + 1).map((prefixLength) => createPairTerm(pair, prefixLength)),
  );
  return uniq([...createSearchTerms(name), ...pairTerms]);
}

/** Returns the terms to query: the last two words of `searchText` as a pair, then its longest word. */
export function getSiteQueryTerms(searchText: string): SiteQueryTerms {
  const words = getSearchWords(searchText);
  return {
    searchTerms: compact([words.length > 1 && createPairTerm(words.slice(-2)), getQueryTerm(searchText)]),
    searchKey: createSearchKey(searchText),
  };
}

/** Returns the `sites` that match: the whole name first, then the start of the name, then by review count. */
export function rankSiteMatches(sites: Site[], searchText: string): Site[] {
  const queryKey = createSearchKey(searchText);
  const getMatchRank = ({ name }: Site): number => {
    const nameKey = createSearchKey(name);
    if (nameKey === queryKey) return 0;
    return nameKey.startsWith(queryKey) ? 1 : 2;
  };
  const matches = sites.filter(({ name }) => matchesSearchText(name, searchText));
  return sortBy(matches, [getMatchRank, ({ ratingCount }) => -ratingCount, 'name']);
}
