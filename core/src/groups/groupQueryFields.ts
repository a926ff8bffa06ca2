import { getGeohash } from '../geo/position';
import { createSearchTerms } from '../text/searchTerms';
import type { Group } from './group';

/** Returns the derived fields that the name search and the nearby query read. */
export function createGroupQueryFields({
  name,
  homeArea,
}: Pick<Group, 'name' | 'homeArea'>): Pick<Group, 'searchTerms' | 'geohash'> {
  return { searchTerms: createSearchTerms(name), geohash: homeArea === null ? null : getGeohash(homeArea) };
}
