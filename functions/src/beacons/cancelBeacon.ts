import { isBeaconActive } from '@reefcall/core/beacons/beacon';
import type { BeaconIdInput } from '@reefcall/core/beacons/contracts';
import type { UserAccount } from '@reefcall/core/users/user';

import { assertEditable } from '../platform/authorization';
import { requireDocument } from '../platform/documents';
import type { ServerServices } from '../services';

/** Cancelling a Beacon that has already ended changes nothing. */
export function cancelBeacon(
  services: ServerServices,
  user: UserAccount,
  { beaconId }: BeaconIdInput,
): Promise<void> {
  const reference = services.collections.beacons.doc(beaconId);
  return services.firestore.runTransaction(async (transaction) => {
    const beacon = requireDocument(await transaction.get(reference));
    assertEditable(beacon, beacon.userId, user);
    if (isBeaconActive(beacon, services.getCurrentTime()))
      transaction.update(reference, { status: 'cancelled' });
  });
}
