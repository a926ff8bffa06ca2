import type { BeaconIdInput } from '@reefcall/core/beacons/contracts';
import type { UserAccount } from '@reefcall/core/users/user';
import { FieldValue } from 'firebase-admin/firestore';

import { requireDocument } from '../platform/documents';
import type { ServerServices } from '../services';

export async function leaveBeacon(
  services: ServerServices,
  user: UserAccount,
  { beaconId }: BeaconIdInput,
): Promise<void> {
  const reference = services.collections.beacons.doc(beaconId);
  const beacon = requireDocument(await reference.get());
  if (beacon.joinerIds.includes(user.id))
    await reference.update({ joinerIds: FieldValue.arrayRemove(user.id) });
}
