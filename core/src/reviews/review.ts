import type { Position } from '../geo/position';
import type { Site } from '../sites/site';

/** `reviews/{siteId}_{userId}`. It keeps the site's name and position, since the site can be deleted. */
export interface Review extends Position {
  id: string;
  siteId: string;
  siteName: string;
  userId: string;
  rating: number;
  difficulty: number;
  visibilityM: number | null;
  text: string;
  /** Midnight UTC of the calendar date, so it reads the same in every time zone. */
  diveDate: number;
  /** The server time of the last write. */
  updatedAt: number;
  hidden: boolean;
}

export function getReviewId(siteId: string, userId: string): string {
  return `${siteId}_${userId}`;
}

/** Returns false for the site's creator and for a hidden site. A guest, with a null `userId`, can sign in first. */
export function canReviewSite(site: Pick<Site, 'createdBy' | 'hidden'>, userId: string | null): boolean {
  return !site.hidden && (userId === null || site.createdBy !== userId);
}
