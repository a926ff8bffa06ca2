import type { Review } from '@reefcall/core/reviews/review';

import type { DocumentChange } from '../platform/defineTrigger';
import type { ProjectServices } from '../services';
import { recalculateSiteRating } from './recalculateSiteRating';

function getCountedRating(review: Review | null): number | null {
  return review === null || review.hidden ? null : review.rating;
}

/** Recalculates the site's rating, unless the write cannot change it, as with an edit of the text. */
export async function handleReviewWrite(
  services: ProjectServices,
  { before, after }: DocumentChange<Review>,
): Promise<void> {
  const review = after ?? before;
  if (review !== null && getCountedRating(before) !== getCountedRating(after)) {
    await recalculateSiteRating(services, review.siteId);
  }
}
