import { calculateSiteRating, REVIEW_SCORES } from '@reefcall/core/reviews/rating';
import type { RatingDistribution } from '@reefcall/core/sites/site';
import type { Transaction } from 'firebase-admin/firestore';

import type { ProjectServices } from '../services';
import { rebuildMapTiles } from '../mapTiles/rebuildMapTiles';

/** Uses count aggregations, which cost one read per 1,000 reviews. */
async function countVisibleReviews(
  services: ProjectServices,
  transaction: Transaction,
  siteId: string,
): Promise<RatingDistribution> {
  const visibleReviews = services.collections.reviews
    .where('siteId', '==', siteId)
    .where('hidden', '==', false);
  const snapshots = await Promise.all(
    REVIEW_SCORES.map((rating) => transaction.get(visibleReviews.where('rating', '==', rating).count())),
  );
  return snapshots.map((snapshot) => snapshot.data().count) as RatingDistribution;
}

/**
 * Sets the rating of `siteId` and its map tiles from its visible reviews, and does nothing for a deleted site.
 * It recounts instead of applying a difference, so calls can repeat, overlap and arrive in any order.
 */
export async function recalculateSiteRating(services: ProjectServices, siteId: string): Promise<void> {
  const reference = services.collections.sites.doc(siteId);
  const geohash = await services.firestore.runTransaction(async (transaction) => {
    const site = (await transaction.get(reference)).data();
    if (site === undefined) return null;
    transaction.update(
      reference,
      calculateSiteRating(await countVisibleReviews(services, transaction, siteId)),
    );
    return site.geohash;
  });
  if (geohash !== null) await rebuildMapTiles(services, [geohash]);
}
