import type { Position } from '../geo/position';

export const EVENT_TYPES = ['trip', 'club_night', 'course', 'wreck_dive', 'social'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export interface ItineraryDay {
  dayIndex: number;
  /** A calendar date in the event's time zone, as `yyyy-MM-dd`. */
  date: string;
  title: string;
  notes: string;
}

/** `events/{id}`: one occurrence. The occurrences of a weekly series share a `seriesId`. */
export interface DiveEvent extends Position {
  id: string;
  organiserId: string;
  groupId: string | null;
  type: EventType;
  title: string;
  description: string;
  siteId: string | null;
  /** The name of the site or venue. */
  locationName: string;
  region: string;
  geohash: string;
  timeZone: string;
  startAt: number;
  endAt: number;
  itinerary: ItineraryDay[];
  capacity: number | null;
  attendeeCount: number;
  seriesId: string | null;
  boostedUntil: number | null;
  status: 'scheduled' | 'cancelled';
  hidden: boolean;
  createdAt: number;
}

export const EVENT_SUMMARY_FIELDS = [
  'id',
  'organiserId',
  'type',
  'title',
  'lat',
  'lng',
  'timeZone',
  'startAt',
  'endAt',
  'capacity',
  'attendeeCount',
  'seriesId',
  'boostedUntil',
  'status',
  'hidden',
] as const;

/** What a pin and a list row show. */
export type EventSummary = Pick<DiveEvent, (typeof EVENT_SUMMARY_FIELDS)[number]>;
