import {
  BEACON_DURATION_MS,
  isBeaconActive,
  isPlannedTimeInRange,
  type Beacon,
} from '@reefcall/core/beacons/beacon';
import type { CreateBeaconInput } from '@reefcall/core/beacons/contracts';
import { AppError } from '@reefcall/core/errors';
import { getApproximatePosition } from '@reefcall/core/geo/position';
import type { UserAccount } from '@reefcall/core/users/user';
import { pick } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { describeLocation } from '../locations/describeLocation';
import { assertSafetyAcknowledged } from '../platform/authorization';
import { createDocumentId, getDocuments, requireVisibleDocument } from '../platform/documents';
import type { ServerServices } from '../services';

type BeaconLocation = Pick<Beacon, 'siteId' | 'locationName' | 'lat' | 'lng' | 'geohash' | 'timeZone'>;

/** Reads a site inside `transaction`, so that its name is not copied after a concurrent removal. */
async function resolveLocation(
  services: ServerServices,
  transaction: Transaction,
  location: CreateBeaconInput['location'],
): Promise<BeaconLocation> {
  if ('siteId' in location) {
    const site = requireVisibleDocument(
      await transaction.get(services.collections.sites.doc(location.siteId)),
    );
    return { siteId: site.id, locationName: site.name, ...pick(site, ['lat', 'lng', 'geohash', 'timeZone']) };
  }
  const position = getApproximatePosition(location.position);
  const { geohash, timeZone, region } = await describeLocation(position);
  return { siteId: null, locationName: region, ...position, geohash, timeZone };
}

/** Returns once the Beacon is stored. The `sendBeaconNotifications` trigger sends its alerts. */
export async function createBeacon(
  services: ServerServices,
  user: UserAccount,
  { requestId, location, plannedAt, note }: CreateBeaconInput,
): Promise<Beacon> {
  assertSafetyAcknowledged(user);
  const createdAt = services.getCurrentTime();
  if (!isPlannedTimeInRange(plannedAt, createdAt)) {
    throw new AppError(
      'beacon_time_out_of_range',
      `plannedAt=${plannedAt} is not within 24 hours after createdAt=${createdAt}`,
    );
  }

  const { beacons } = services.collections;
  const reference = beacons.doc(createDocumentId(user.id, requestId));

  return services.firestore.runTransaction(async (transaction) => {
    const [storedSnapshot, unsweptSnapshot, beaconLocation] = await Promise.all([
      transaction.get(reference),
      transaction.get(beacons.where('userId', '==', user.id).where('status', '==', 'active')),
      resolveLocation(services, transaction, location),
    ]);
    const storedBeacon = storedSnapshot.data();
    if (storedBeacon !== undefined) return storedBeacon;

    for (const earlierBeacon of getDocuments(unsweptSnapshot)) {
      if (isBeaconActive(earlierBeacon, createdAt) && !earlierBeacon.hidden) {
        throw new AppError(
          'beacon_already_active',
          `userId=${user.id} has active beaconId=${earlierBeacon.id}`,
        );
      }
      // A hidden Beacon ends too, so restoring it cannot give the user two active ones.
      transaction.update(beacons.doc(earlierBeacon.id), { status: 'expired' });
    }

    const beacon: Beacon = {
      ...beaconLocation,
      id: reference.id,
      userId: user.id,
      plannedAt,
      note,
      createdAt,
      expiresAt: createdAt + BEACON_DURATION_MS,
      status: 'active',
      joinerIds: [],
      hidden: false,
    };
    transaction.create(reference, beacon);
    return beacon;
  });
}
