import { sum } from 'es-toolkit';

import type { RatingDistribution, Site } from '../sites/site';

/** The values of a review's `rating` and `difficulty`. */
export const REVIEW_SCORES = [1, 2, 3, 4, 5] as const;

export type SiteRating = Pick<Site, 'ratingAvg' | 'ratingCount' | 'ratingDistribution'>;

/** Returns a site's rating fields. `ratingAvg` is 0 when there is no review. */
export function calculateSiteRating(ratingDistribution: RatingDistribution): SiteRating {
  const ratingCount = sum(ratingDistribution);
  const starCount = sum(ratingDistribution.map((reviewCount, index) => reviewCount * (index + 1)));
  return { ratingAvg: ratingCount === 0 ? 0 : starCount / ratingCount, ratingCount, ratingDistribution };
}
