import { TZDate } from '@date-fns/tz';
import { createAlertPosition } from '@reefcall/core/beacons/alertPosition';
import { BEACON_ALERT_RADIUS_KM, BEACON_DURATION_MS, type Beacon } from '@reefcall/core/beacons/beacon';
import { getApproximatePosition, getDistanceKm, getGeohash } from '@reefcall/core/geo/position';
import { HOUR_MS, MINUTE_MS } from '@reefcall/core/time/durations';
import {
  createAlertNotification,
  createCancellationNotification,
  createJoinNotification,
} from '@reefcall/functions/beacons/beaconNotifications';
import {
  sendNotifications,
  type NotificationRequest,
} from '@reefcall/functions/notifications/sendNotifications';
import { updateQueryResults } from '@reefcall/functions/platform/paging';
import type { ServerServices } from '@reefcall/functions/services';
import { addDays, setHours, startOfDay } from 'date-fns';

import { TEST_LOGINS } from '../testLogins';
import { findSeededSite } from './seedSites';
import type { SeedUserId } from './seedUsers';

interface SampleBeacon {
  userId: SeedUserId;
  siteName: string;
  /** Publishes the approximate area around the site instead of the site. */
  isApproximate?: boolean;
  isCancelled?: boolean;
  ageHours: number;
  /** In the site's time zone. */
  plannedHour: number;
  note: string;
  joinerIds?: SeedUserId[];
}

const SAMPLE_BEACONS: SampleBeacon[] = [
  {
    userId: 'amira',
    siteName: 'Jackson Reef',
    ageHours: 2.5,
    plannedHour: 14,
    note: 'Two easy dives along the south side. The boat leaves Sharks Bay at 13:00 and has room for two more.',
    joinerIds: ['jonas', 'lena'],
  },
  {
    userId: 'jonas',
    siteName: 'Ras Umm Sid',
    ageHours: 1,
    plannedHour: 7,
    note: 'Dawn dive on the fan corals, before the boats arrive. Meet at the lighthouse steps.',
    joinerIds: ['kenji', 'priya', 'tom', 'yasmin'],
  },
  {
    userId: 'alexandra',
    siteName: 'Near Garden',
    isApproximate: true,
    ageHours: 0.3,
    plannedHour: 18,
    note: 'Anyone for a shallow night dive? I have a spare torch.',
  },
  {
    userId: 'tariq',
    siteName: 'Tower',
    isCancelled: true,
    ageHours: 20,
    plannedHour: 10,
    note: 'The canyon, if the wind drops.',
    joinerIds: ['sofia'],
  },
  {
    userId: 'omar',
    siteName: 'The Canyon',
    ageHours: 4,
    plannedHour: 9,
    note: 'The pickup leaves Dahab at 08:15. Two seats free.',
    joinerIds: ['noah'],
  },
  {
    userId: 'marco',
    siteName: 'Cirkewwa',
    ageHours: 3,
    plannedHour: 10,
    note: 'The tug first, then the arch after lunch.',
    joinerIds: ['ines'],
  },
  {
    userId: 'wayan',
    siteName: 'USAT Liberty',
    ageHours: 2,
    plannedHour: 6,
    note: 'Sunrise on the wreck for the bumphead parrotfish.',
    joinerIds: ['mei', 'chloe'],
  },
  {
    userId: 'mateo',
    siteName: 'Salt Pier',
    ageHours: 1.5,
    plannedHour: 16,
    note: 'No ship is in. A slow dive with cameras.',
  },
  { userId: 'freya', siteName: 'Silfra', isApproximate: true, ageHours: 5, plannedHour: 11, note: '' },
];

/** The moderator keeps alerts off, and so sees the offer on the map. */
const SUBSCRIBER_IDS = [TEST_LOGINS.diver.userId, TEST_LOGINS.organiser.userId];
const SUBSCRIBER_POSITION = { lat: 27.92, lng: 34.34 };
const REPLY_INTERVAL_MS = 7 * MINUTE_MS;

export function getSeededBeaconId(userId: SeedUserId): string {
  return `beacon-${userId}`;
}

/** Returns the first time after `earliestTime` at which the clock in `timeZone` shows `hour`. */
function getNextTimeAtHour(earliestTime: number, hour: number, timeZone: string): number {
  const date = setHours(startOfDay(new TZDate(earliestTime, timeZone)), hour);
  return addDays(date, date.getTime() > earliestTime ? 0 : 1).getTime();
}

async function buildBeacon(services: ServerServices, sample: SampleBeacon): Promise<Beacon> {
  const site = await findSeededSite(services, sample.siteName);
  const { lat, lng } = sample.isApproximate ? getApproximatePosition(site) : site;
  const createdAt = services.getCurrentTime() - sample.ageHours * HOUR_MS;
  return {
    id: getSeededBeaconId(sample.userId),
    userId: sample.userId,
    siteId: sample.isApproximate ? null : site.id,
    locationName: sample.isApproximate ? site.region : site.name,
    lat,
    lng,
    geohash: getGeohash({ lat, lng }),
    timeZone: site.timeZone,
    plannedAt: getNextTimeAtHour(createdAt, sample.plannedHour, site.timeZone),
    note: sample.note,
    createdAt,
    expiresAt: createdAt + BEACON_DURATION_MS,
    status: sample.isCancelled ? 'cancelled' : 'active',
    joinerIds: sample.joinerIds ?? [],
    hidden: false,
  };
}

/** Sends, with past times, the notifications that the history of `beacon` would have caused. */
async function seedNotifications(services: ServerServices, beacon: Beacon): Promise<void> {
  const isNearby = getDistanceKm(beacon, SUBSCRIBER_POSITION) <= BEACON_ALERT_RADIUS_KM;
  const requests: NotificationRequest[] = [
    { ...(await createAlertNotification(services, beacon)), recipientIds: isNearby ? SUBSCRIBER_IDS : [] },
  ];
  for (const joinerId of beacon.joinerIds) {
    requests.push({
      ...(await createJoinNotification(services, beacon, joinerId)),
      recipientIds: [beacon.userId],
    });
  }
  if (beacon.status === 'cancelled') {
    requests.push({
      ...(await createCancellationNotification(services, beacon)),
      recipientIds: beacon.joinerIds,
    });
  }
  for (const [index, request] of requests.entries()) {
    await sendNotifications(
      { ...services, getCurrentTime: () => beacon.createdAt + index * REPLY_INTERVAL_MS },
      request,
    );
  }
}

export async function seedBeacons(services: ServerServices): Promise<void> {
  const { beacons, notifications, users } = services.collections;
  const alertSettings = { beaconAlerts: true, ...createAlertPosition(SUBSCRIBER_POSITION) };
  await Promise.all(SUBSCRIBER_IDS.map((id) => users.doc(id).update(alertSettings)));

  await Promise.all(
    SAMPLE_BEACONS.map(async (sample) => {
      const beacon = await buildBeacon(services, sample);
      await beacons.doc(beacon.id).set(beacon);
      await seedNotifications(services, beacon);
    }),
  );

  const readAt = new Date(services.getCurrentTime() - 2 * HOUR_MS);
  await updateQueryResults(notifications.where('createdAt', '<', readAt), { readAt });
}
