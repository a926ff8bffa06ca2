import { BEACON_ALERT_RADIUS_KM, isBeaconActive } from '@reefcall/core/beacons/beacon';
import { getDistanceKm, type Position } from '@reefcall/core/geo/position';
import { getGeohashRangesAround, type GeohashRange } from '@reefcall/core/map/geohashRanges';
import type { UserAccount } from '@reefcall/core/users/user';

import { notifyUsers } from '../notifications/sendNotifications';
import { iteratePages } from '../platform/paging';
import type { ServerServices } from '../services';
import { createAlertNotification } from './beaconNotifications';

function isInAlertRadius({ lastLat: lat, lastLng: lng }: UserAccount, center: Position): boolean {
  return lat !== null && lng !== null && getDistanceKm(center, { lat, lng }) <= BEACON_ALERT_RADIUS_KM;
}

/** Only a user with alerts on has a `geohash`, so the query reads nobody else. */
async function fetchNearbyUsers(
  services: ServerServices,
  center: Position,
  range: GeohashRange,
): Promise<UserAccount[]> {
  const query = services.collections.users
    .where('geohash', '>=', range.start)
    .where('geohash', '<', range.end);
  const users: UserAccount[] = [];
  for await (const page of iteratePages(query)) {
    users.push(...page.map((snapshot) => snapshot.data()).filter((user) => isInAlertRadius(user, center)));
  }
  return users;
}

export async function sendBeaconAlerts(services: ServerServices, beaconId: string): Promise<void> {
  // A trigger can be delivered after the Beacon was cancelled, hidden or deleted.
  const beacon = (await services.collections.beacons.doc(beaconId).get()).data();
  if (beacon === undefined || beacon.hidden || !isBeaconActive(beacon, services.getCurrentTime())) return;

  const ranges = getGeohashRangesAround(beacon, BEACON_ALERT_RADIUS_KM);
  const [content, usersByRange] = await Promise.all([
    createAlertNotification(services, beacon),
    Promise.all(ranges.map((range) => fetchNearbyUsers(services, beacon, range))),
  ]);
  await notifyUsers(services, usersByRange.flat(), content);
}
