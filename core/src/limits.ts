import { DAY_MS, MINUTE_MS, SECOND_MS } from './time/durations';

/** An inclusive range. */
export interface Range {
  min: number;
  max: number;
}

/** Text lengths in UTF-16 code units, which is also what the Firestore rules count. */
export const TEXT_LIMITS = {
  displayName: { min: 2, max: 40 },
  certification: { min: 0, max: 60 },
  bio: { min: 0, max: 300 },
  siteName: { min: 3, max: 60 },
  siteDescription: { min: 0, max: 1000 },
  beaconNote: { min: 0, max: 200 },
  eventTitle: { min: 3, max: 80 },
  eventDescription: { min: 0, max: 2000 },
  locationName: { min: 2, max: 120 },
  itineraryTitle: { min: 0, max: 80 },
  itineraryNotes: { min: 0, max: 1000 },
  groupName: { min: 3, max: 60 },
  groupDescription: { min: 0, max: 1000 },
  message: { min: 1, max: 2000 },
  speciesName: { min: 1, max: 120 },
  sightingNote: { min: 0, max: 500 },
  reviewText: { min: 20, max: 2000 },
  reportDetails: { min: 0, max: 500 },
} as const satisfies Record<string, Range>;

export const NUMBER_LIMITS = {
  siteDepthM: { min: 1, max: 200 },
  sightingDepthM: { min: 0, max: 200 },
  visibilityM: { min: 0, max: 100 },
  eventCapacity: { min: 1, max: 1000 },
  eventDayCount: { min: 1, max: 31 },
  occurrenceCount: { min: 1, max: 12 },
} as const satisfies Record<string, Range>;

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** Sliding-window limits. `speciesSource` and `conditionsSource` count all users; the rest count one user. */
export const RATE_LIMITS = {
  beacons: { maxCount: 5, windowMs: DAY_MS },
  groups: { maxCount: 10, windowMs: DAY_MS },
  events: { maxCount: 30, windowMs: DAY_MS },
  sites: { maxCount: 50, windowMs: DAY_MS },
  reports: { maxCount: 50, windowMs: DAY_MS },
  exports: { maxCount: 20, windowMs: DAY_MS },
  messages: { maxCount: 60, windowMs: MINUTE_MS },
  joinsAndLeaves: { maxCount: 60, windowMs: MINUTE_MS },
  speciesSearches: { maxCount: 20, windowMs: MINUTE_MS },
  speciesSource: { maxCount: 60, windowMs: MINUTE_MS },
  conditionsSource: { maxCount: 600, windowMs: MINUTE_MS },
} as const satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
export const UPLOAD_TIMEOUT_MS = 120 * SECOND_MS;
