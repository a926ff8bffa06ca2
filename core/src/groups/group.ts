import type { Position } from '../geo/position';

export const GROUP_KINDS = ['club', 'weekend_trip', 'expedition'] as const;
export type GroupKind = (typeof GROUP_KINDS)[number];

export interface HomeArea extends Position {
  name: string;
}

/** `groups/{id}`. `ownerId` is the organiser. */
export interface Group {
  id: string;
  ownerId: string;
  name: string;
  kind: GroupKind;
  description: string;
  homeArea: HomeArea | null;
  geohash: string | null;
  searchTerms: string[];
  memberCount: number;
  hidden: boolean;
  createdAt: number;
}
