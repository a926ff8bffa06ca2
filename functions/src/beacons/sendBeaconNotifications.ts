import { isBeaconActive, type Beacon } from '@reefcall/core/beacons/beacon';
import { difference } from 'es-toolkit';

import { sendNotifications } from '../notifications/sendNotifications';
import type { DocumentChange } from '../platform/defineTrigger';
import type { ServerServices } from '../services';
import {
  createCancellationNotification,
  createJoinNotification,
  createRemovalNotification,
} from './beaconNotifications';
import { sendBeaconAlerts } from './sendBeaconAlerts';

/** Notifies nearby divers of a new Beacon, its author of each joiner, and its joiners of a cancellation. */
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

  if (before.hidden || !isBeaconActive(before, services.getCurrentTime())) return;
  // Account removal deletes the Beacon and a moderator hides it. For its joiners, both are a cancellation.
  if (after === null || after.hidden) {
    await sendNotifications(services, {
      ...createRemovalNotification(before),
      recipientIds: before.joinerIds,
    });
  } else if (after.status === 'cancelled') {
    const content = await createCancellationNotification(services, before);
    await sendNotifications(services, { ...content, recipientIds: before.joinerIds });
  }
}
