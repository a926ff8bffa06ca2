import { isBeaconActive } from '@reefcall/core/beacons/beacon';
import type { BeaconIdInput } from '@reefcall/core/beacons/contracts';
import { AppError } from '@reefcall/core/errors';
import type { UserAccount } from '@reefcall/core/users/user';
import { FieldValue } from 'firebase-admin/firestore';

import { assertNotBlocked } from '../moderation/blocks';
import { assertSafetyAcknowledged } from '../platform/authorization';
import { requireVisibleDocument } from '../platform/documents';
import type { ServerServices } from '../services';

export async function joinBeacon(
  services: ServerServices,
  user: UserAccount,
  { beaconId }: BeaconIdInput,
): Promise<void> {
  assertSafetyAcknowledged(user);
  const reference = services.collections.beacons.doc(beaconId);
  await services.firestore.runTransaction(async (transaction) => {
    const beacon = requireVisibleDocument(await transaction.get(reference));
    if (beacon.userId === user.id) {
      throw new AppError('permission_denied', `userId=${user.id} is the author of beaconId=${beaconId}`);
    }
    await assertNotBlocked(services, transaction, user.id, beacon.userId);
    if (!isBeaconActive(beacon, services.getCurrentTime())) {
      throw new AppError(
        'beacon_ended',
        `beaconId=${beaconId} has status=${beacon.status}, expiresAt=${beacon.expiresAt}`,
      );
    }
    transaction.update(reference, { joinerIds: FieldValue.arrayUnion(user.id) });
  });
}
