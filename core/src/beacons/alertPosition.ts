import { getApproximatePosition, getGeohash, type Position } from '../geo/position';
import type { AccountSettings } from '../users/user';

export type AlertPosition = Pick<AccountSettings, 'lastLat' | 'lastLng' | 'geohash'>;

/** Returns the account fields for `devicePosition`, on the privacy grid. Null erases the position. */
export function createAlertPosition(devicePosition: Position | null): AlertPosition {
  if (devicePosition === null) return { lastLat: null, lastLng: null, geohash: null };
  const position = getApproximatePosition(devicePosition);
  return { lastLat: position.lat, lastLng: position.lng, geohash: getGeohash(position) };
}
