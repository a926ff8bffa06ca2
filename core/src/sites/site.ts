import type { Position } from '../geo/position';

export const SITE_DIFFICULTIES = [1, 2, 3] as const;
export type SiteDifficulty = (typeof SITE_DIFFICULTIES)[number];

export const SITE_ENTRIES = ['shore', 'boat'] as const;
export type SiteEntry = (typeof SITE_ENTRIES)[number];

/** Review counts for 1 to 5 stars, in that order. */
export type RatingDistribution = [number, number, number, number, number];

/** `sites/{id}`. A seeded site can lack depth, difficulty and entry. */
export interface Site extends Position {
  id: string;
  name: string;
  geohash: string;
  minDepthM: number | null;
  maxDepthM: number | null;
  difficulty: SiteDifficulty | null;
  entry: SiteEntry | null;
  description: string;
  source: 'seeded' | 'community';
  createdBy: string | null;
  /** The credit for an imported site's data. */
  attribution: string | null;
  timeZone: string;
  /** For example "South Sinai, Egypt". */
  region: string;
  searchTerms: string[];
  ratingAvg: number;
  ratingCount: number;
  ratingDistribution: RatingDistribution;
  hidden: boolean;
  createdAt: number;
}

export const SITE_SUMMARY_FIELDS = [
  'id',
  'name',
  'lat',
  'lng',
  'maxDepthM',
  'difficulty',
  'entry',
  'ratingAvg',
  'ratingCount',
] as const;

/** What a pin and a list row show. */
export type SiteSummary = Pick<Site, (typeof SITE_SUMMARY_FIELDS)[number]>;
