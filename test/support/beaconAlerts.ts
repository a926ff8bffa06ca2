import { getGeohash, type Position } from '@reefcall/core/geo/position';
import { wrapLongitude } from '@reefcall/core/map/bounds';
import { destination } from '@turf/destination';

import { seedUser } from './seedDocuments';

/** `bearing` is in degrees clockwise from north. */
export function getPositionAtDistance(origin: Position, distanceKm: number, bearing = 0): Position {
  const [lng, lat] = destination([origin.lng, origin.lat], distanceKm, bearing).geometry.coordinates;
  return { lat, lng: wrapLongitude(lng) };
}

/** Seeds a user with Beacon alerts on, whose stored position is exactly `position`. */
export function seedAlertSubscriber(position: Position, overrides?: Parameters<typeof seedUser>[0]) {
  return seedUser({
    beaconAlerts: true,
    lastLat: position.lat,
    lastLng: position.lng,
    geohash: getGeohash(position),
    ...overrides,
  });
}
