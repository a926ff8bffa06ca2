import { tz } from '@date-fns/tz';
import type { Beacon } from '@reefcall/core/beacons/beacon';
import { format } from 'date-fns';

import type { NotificationContent } from '../notifications/sendNotifications';
import type { ProjectServices } from '../services';

type BeaconContent = Pick<NotificationContent, 'body' | 'target' | 'deduplicationKey'>;

/** The cancellation of a Beacon that is deleted or hidden. It names no user, so account removal keeps it. */
export const REMOVED_BEACON_FIELDS = {
  actorId: null,
  title: 'A Beacon that you joined was removed',
  target: null,
};

function createBeaconContent(beacon: Beacon): BeaconContent {
  const plannedTime = format(beacon.plannedAt, "EEEE 'at' HH:mm", { in: tz(beacon.timeZone) });
  return {
    body: `${beacon.locationName} · ${plannedTime}`,
    target: { type: 'beacon', id: beacon.id },
    deduplicationKey: beacon.id,
  };
}

async function fetchActorName(services: ProjectServices, userId: string): Promise<string> {
  const profile = (await services.collections.profiles.doc(userId).get()).data();
  return profile === undefined || profile.hidden ? 'A diver' : profile.displayName;
}

export async function createAlertNotification(
  services: ProjectServices,
  beacon: Beacon,
): Promise<NotificationContent> {
  const title = `${await fetchActorName(services, beacon.userId)} is diving near you`;
  return { ...createBeaconContent(beacon), type: 'beacon_nearby', actorId: beacon.userId, title };
}

export async function createJoinNotification(
  services: ProjectServices,
  beacon: Beacon,
  joinerId: string,
): Promise<NotificationContent> {
  return {
    ...createBeaconContent(beacon),
    type: 'beacon_joined',
    actorId: joinerId,
    title: `${await fetchActorName(services, joinerId)} is in`,
    deduplicationKey: `${beacon.id}/${joinerId}`,
  };
}

export async function createCancellationNotification(
  services: ProjectServices,
  beacon: Beacon,
): Promise<NotificationContent> {
  const title = `${await fetchActorName(services, beacon.userId)} cancelled their Beacon`;
  return { ...createBeaconContent(beacon), type: 'beacon_cancelled', actorId: beacon.userId, title };
}

export function createRemovalNotification(beacon: Beacon): NotificationContent {
  return {
    ...createBeaconContent(beacon),
    ...REMOVED_BEACON_FIELDS,
    type: 'beacon_cancelled',
    deduplicationKey: `${beacon.id}/removed`,
  };
}
