import { deburr, maxBy, range, uniq } from 'es-toolkit';

const MAX_TERM_LENGTH = 12;

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function getSearchWords(text: string): string[] {
  return deburr(text)
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter((word) => word !== '');
}

function getPrefixes(word: string): string[] {
  const characters = [...word].slice(0, MAX_TERM_LENGTH);
  return range(characters.length).map((index) => characters.slice(0, index + 1).join(''));
}

/** Returns the `searchTerms` field of a document: every prefix of every word of `name`. */
export function createSearchTerms(name: string): string[] {
  return uniq(getSearchWords(name).flatMap(getPrefixes));
}

/** Returns the most selective value for an `array-contains` query, or null when `searchText` has no word. */
export function getQueryTerm(searchText: string): string | null {
  return maxBy(createSearchTerms(searchText), (term) => term.length) ?? null;
}

/** Returns true when every word of `searchText` is a prefix of a word of `name`. */
export function matchesSearchText(name: string, searchText: string): boolean {
  const nameWords = getSearchWords(name);
  return getSearchWords(searchText).every((word) => nameWords.some((nameWord) => nameWord.startsWith(word)));
}
