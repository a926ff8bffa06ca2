import { getSearchWords } from './searchTerms';

/** Returns `text` in a form that compares equal whatever its case, accents and punctuation. */
export function createSearchKey(text: string): string {
  return getSearchWords(text).join(' ');
}
