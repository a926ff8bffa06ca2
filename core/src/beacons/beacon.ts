import type { Position } from '../geo/position';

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
