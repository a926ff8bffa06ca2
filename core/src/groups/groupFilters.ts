import { sortBy } from 'es-toolkit';

import { getDistanceKm, type Position, type SearchArea } from '../geo/position';
import { matchesSearchText } from '../text/searchTerms';
import type { Group, GroupKind } from './group';

export interface GroupFilters {
  searchText: string;
  /** Null matches every kind. */
  kind: GroupKind | null;
  /** Null matches everywhere, including groups with no home area. */
  area: SearchArea | null;
}

function getHomeDistanceKm({ homeArea }: Group, origin: Position): number {
  return homeArea === null ? Infinity : getDistanceKm(origin, homeArea);
}

/** Returns the `groups` that match the filters: nearest first with an `area`, otherwise in the same order. */
export function selectMatchingGroups(groups: Group[], { searchText, kind, area }: GroupFilters): Group[] {
  const matches = groups.filter(
    (group) => (kind === null || group.kind === kind) && matchesSearchText(group.name, searchText),
  );
  if (area === null) return matches;

  const groupsInArea = matches.filter((group) => getHomeDistanceKm(group, area.center) <= area.radiusKm);
  return sortBy(groupsInArea, [
    (group) => getHomeDistanceKm(group, area.center),
    (group) => -group.memberCount,
  ]);
}
