import { createGroupQueryFields } from '@reefcall/core/groups/groupQueryFields';
import { createSiteSearchTerms } from '@reefcall/core/sites/siteSearch';
import { randomUUID } from 'node:crypto';

import type { Beacon } from '@reefcall/core/beacons/beacon';
import type { DiveEvent } from '@reefcall/core/events/event';
import { getGeohash, type Position } from '@reefcall/core/geo/position';
import type { Group } from '@reefcall/core/groups/group';
import type { Message } from '@reefcall/core/groups/message';
import type { InboxNotification } from '@reefcall/core/notifications/notification';
import { getReviewId, type Review } from '@reefcall/core/reviews/review';
import { getSightingId, type Sighting } from '@reefcall/core/sightings/sighting';
import type { Site } from '@reefcall/core/sites/site';
import { getDiveDate } from '@reefcall/core/time/calendarDate';
import { DAY_MS, HOUR_MS } from '@reefcall/core/time/durations';

// Each builder returns a valid document with `overrides` applied. None of them touches the database.

/** In the Strait of Tiran, on the privacy grid. */
export const DEFAULT_POSITION = { lat: 28, lng: 34.46 };

function buildLocation({ lat = DEFAULT_POSITION.lat, lng = DEFAULT_POSITION.lng }: Partial<Position>) {
  return { lat, lng, geohash: getGeohash({ lat, lng }), timeZone: 'Africa/Cairo' };
}

export function buildSite({ name = 'Coral Garden', ...overrides }: Partial<Site> = {}): Site {
  return {
    id: randomUUID(),
    name,
    ...buildLocation(overrides),
    minDepthM: null,
    maxDepthM: 18,
    difficulty: 1,
    entry: 'shore',
    description: '',
    source: overrides.createdBy ? 'community' : 'seeded',
    createdBy: null,
    attribution: null,
    region: 'South Sinai, Egypt',
    searchTerms: createSiteSearchTerms(name),
    ratingAvg: 0,
    ratingCount: 0,
    ratingDistribution: [0, 0, 0, 0, 0],
    hidden: false,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildBeacon({ createdAt = Date.now(), ...overrides }: Partial<Beacon> = {}): Beacon {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    siteId: null,
    locationName: 'South Sinai, Egypt',
    ...buildLocation(overrides),
    plannedAt: createdAt + 2 * HOUR_MS,
    note: '',
    createdAt,
    expiresAt: createdAt + DAY_MS,
    status: 'active',
    joinerIds: [],
    hidden: false,
    ...overrides,
  };
}

export function buildEvent({
  startAt = Date.now() + 3 * DAY_MS,
  ...overrides
}: Partial<DiveEvent> = {}): DiveEvent {
  return {
    id: randomUUID(),
    organiserId: randomUUID(),
    groupId: null,
    type: 'trip',
    title: 'Tiran day trip',
    description: '',
    siteId: null,
    locationName: 'Sharks Bay jetty',
    region: 'South Sinai, Egypt',
    ...buildLocation(overrides),
    startAt,
    endAt: startAt + 2 * HOUR_MS,
    itinerary: [],
    capacity: null,
    attendeeCount: 0,
    seriesId: null,
    boostedUntil: null,
    status: 'scheduled',
    hidden: false,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildGroup({
  name = 'Friday Divers',
  homeArea = null,
  ...overrides
}: Partial<Group> = {}): Group {
  return {
    id: randomUUID(),
    ownerId: randomUUID(),
    name,
    kind: 'club',
    description: '',
    homeArea,
    ...createGroupQueryFields({ name, homeArea }),
    memberCount: 1,
    hidden: false,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    groupId: randomUUID(),
    userId: randomUUID(),
    requestId: randomUUID(),
    text: 'Meet at the jetty at eight',
    sentAt: Date.now(),
    hidden: false,
    ...overrides,
  };
}

export function buildReview({
  siteId = randomUUID(),
  userId = randomUUID(),
  ...overrides
}: Partial<Review> = {}): Review {
  return {
    id: getReviewId(siteId, userId),
    siteId,
    siteName: 'Coral Garden',
    ...DEFAULT_POSITION,
    userId,
    rating: 4,
    difficulty: 2,
    visibilityM: null,
    text: 'An easy entry and healthy coral all the way.',
    diveDate: Date.now() - DAY_MS,
    updatedAt: Date.now(),
    hidden: false,
    ...overrides,
  };
}

export function buildSighting({
  seenAt = Date.now() - HOUR_MS,
  userId = randomUUID(),
  ...overrides
}: Partial<Sighting> = {}): Sighting {
  const id = overrides.id ?? getSightingId(userId, randomUUID());
  return {
    id,
    userId,
    photoUrl: `users/${userId}/sightings/${id}/photo.jpg`,
    thumbnailUrl: `users/${userId}/sightings/${id}/photo-thumbnail.jpg`,
    taxonId: 47459,
    taxonName: 'Octopus',
    commonName: 'octopuses',
    ...DEFAULT_POSITION,
    siteId: null,
    siteName: null,
    seenAt,
    diveDate: getDiveDate(seenAt, 'UTC'),
    depthM: null,
    note: '',
    createdAt: Date.now(),
    hidden: false,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<InboxNotification> = {}): InboxNotification {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    actorId: null,
    type: 'event_changed',
    title: 'Tiran day trip has changed',
    body: 'It starts at a new time.',
    target: null,
    createdAt: Date.now(),
    expiresAt: Date.now() + 30 * DAY_MS,
    readAt: null,
    ...overrides,
  };
}
