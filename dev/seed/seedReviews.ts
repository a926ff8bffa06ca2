import { getDiveDate } from '@reefcall/core/time/calendarDate';
import { createHash } from 'node:crypto';

import { calculateSiteRating, REVIEW_SCORES } from '@reefcall/core/reviews/rating';
import { getReviewId, type Review } from '@reefcall/core/reviews/review';
import type { RatingDistribution, Site } from '@reefcall/core/sites/site';
import { DAY_MS } from '@reefcall/core/time/durations';
import { getDocuments } from '@reefcall/functions/platform/documents';
import type { ProjectServices } from '@reefcall/functions/services';

import { OPINIONS_BY_RATING, SITE_REVIEW_PLANS, TIPS } from './reviewTexts';
import { SEED_USER_IDS } from './seedUsers';

const FAMOUS_SITE_RATINGS = [5, 5, 5, 5, 5, 5, 5, 5, 4, 4, 4, 3];
const OTHER_SITE_RATINGS = [5, 5, 5, 5, 4, 4, 4, 4, 4, 3, 3, 2];
/** The seeded divers live in Egypt, so its sites have the most reviews. */
const LOCAL_REVIEW_COUNTS = [2, 3, 4, 5, 6];
const DISTANT_REVIEW_COUNTS = [0, 0, 0, 1, 2, 3];

function hashKey(key: string): number {
  return createHash('sha256').update(key).digest().readUInt32BE();
}

/** Selects by hash, so every run seeds the same data. */
function selectOption<Option>(options: Option[], key: string): Option {
  return options[hashKey(key) % options.length] as Option;
}

/** Creates the review of `site` at `index`, where 0 is the latest dive. */
function createReview(site: Site, userId: string, index: number, currentTime: number): Review {
  const key = `${site.name} ${userId}`;
  const plan = SITE_REVIEW_PLANS[site.name];
  const highlight = plan?.highlights[index];
  const rating = highlight
    ? 5
    : selectOption(plan ? FAMOUS_SITE_RATINGS : OTHER_SITE_RATINGS, `${key} rating`);
  const opinion = selectOption(OPINIONS_BY_RATING[rating] ?? [], `${key} opinion`);
  const typicalVisibilityM = Math.abs(site.lat) < 38 ? 26 : 10;
  const visibilityOffsetM = selectOption([null, -6, -1, 2, 4, 4], `${key} visibility`);
  const diveTime = currentTime - (index * 4 + selectOption([1, 2, 3, 4], `${key} age`)) * DAY_MS;

  return {
    id: getReviewId(site.id, userId),
    siteId: site.id,
    siteName: site.name,
    lat: site.lat,
    lng: site.lng,
    userId,
    rating,
    difficulty: (site.difficulty ?? 2) + selectOption([0, 0, 1], `${key} difficulty`),
    visibilityM: visibilityOffsetM === null ? null : typicalVisibilityM + visibilityOffsetM,
    text: highlight ?? `${opinion} ${selectOption(TIPS, `${key} tip`)}`,
    diveDate: getDiveDate(diveTime, site.timeZone),
    updatedAt: diveTime,
    hidden: false,
  };
}

function createSiteReviews(site: Site, currentTime: number): Review[] {
  const reviewCount =
    SITE_REVIEW_PLANS[site.name]?.reviewCount ??
    selectOption(site.region.includes('Egypt') ? LOCAL_REVIEW_COUNTS : DISTANT_REVIEW_COUNTS, site.name);
  return SEED_USER_IDS.filter((userId) => userId !== site.createdBy)
    .sort((first, second) => hashKey(site.name + first) - hashKey(site.name + second))
    .slice(0, reviewCount)
    .map((userId, index) => createReview(site, userId, index, currentTime));
}

/** Reviews the seeded sites. It writes the ratings itself, because one trigger per review would be slow. */
export async function seedReviews(services: ProjectServices): Promise<void> {
  const { collections, firestore } = services;
  const batch = firestore.batch();

  for (const site of getDocuments(await collections.sites.get())) {
    const reviews = createSiteReviews(site, services.getCurrentTime());
    if (reviews.length === 0) continue;
    const distribution = REVIEW_SCORES.map(
      (score) => reviews.filter(({ rating }) => rating === score).length,
    );
    reviews.forEach((review) => batch.set(collections.reviews.doc(review.id), review));
    batch.update(collections.sites.doc(site.id), calculateSiteRating(distribution as RatingDistribution));
  }

  await batch.commit();
}
