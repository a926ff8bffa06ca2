import { isBeaconActive, type Beacon } from '@reefcall/core/beacons/beacon';
import { difference } from 'es-toolkit';

import { sendNotifications } from '../notifications/sendNotifications';
import type { DocumentChange } from '../platform/defineTrigger';
import type { ServerServices } from '../services';
import { createCancellationNotification, createJoinNotification } from './beaconNotifications';
import { sendBeaconAlerts } from './sendBeaconAlerts';

/** Tells nearby divers of a new Beacon, its author of each joiner, and its joiners of a cancellation. */
export async function sendBeaconNotifications(
  services: ServerServices,
  { before, after }: DocumentChange<Beacon>,
): Promise<void> {
  if (before === null) {
    if (after !== null) await sendBeaconAlerts(services, after.id);
    return;
  }

  for (const joinerId of difference(after?.joinerIds ?? [], before.joinerIds)) {
    const content = await createJoinNotification(services, before, joinerId);
    await sendNotifications(services, { ...content, recipientIds: [before.userId] });
  }

  // Account removal deletes the Beacon, which for its joiners is a cancellation.
  const isCancelled = after === null || after.status === 'cancelled';
  if (isCancelled && isBeaconActive(before, services.getCurrentTime())) {
    const content = await createCancellationNotification(services, before);
    await sendNotifications(services, { ...content, recipientIds: before.joinerIds });
  }
}
