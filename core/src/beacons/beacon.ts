import type { Position } from '../geo/position';
import { DAY_MS, MINUTE_MS } from '../time/durations';

export const BEACON_DURATION_MS = DAY_MS;
export const BEACON_ALERT_RADIUS_KM = 30;

/** Covers the error of a phone's clock, and the time between choosing "now" and sending. */
const PAST_TIME_TOLERANCE_MS = 10 * MINUTE_MS;

/** `beacons/{id}`. Without a `siteId`, the position is approximate. */
export interface Beacon extends Position {
  id: string;
  userId: string;
  siteId: string | null;
  /** The site's name, or the region of an approximate position. */
  locationName: string;
  geohash: string;
  timeZone: string;
  plannedAt: number;
  note: string;
  createdAt: number;
  expiresAt: number;
  status: 'active' | 'cancelled' | 'expired';
  joinerIds: string[];
  hidden: boolean;
}

/** A Beacon is inactive from `expiresAt`, whether or not the sweep has updated `status`. */
export function isBeaconActive(beacon: Beacon, currentTime: number): boolean {
  return beacon.status === 'active' && beacon.expiresAt > currentTime;
}

/** Returns true when `plannedAt` is in the next 24 hours. */
export function isPlannedTimeInRange(plannedAt: number, currentTime: number): boolean {
  return plannedAt >= currentTime - PAST_TIME_TOLERANCE_MS && plannedAt <= currentTime + BEACON_DURATION_MS;
}
