import type { CreateReportInput } from '@reefcall/core/moderation/contracts';
import { HOUR_MS } from '@reefcall/core/time/durations';
import { createReport } from '@reefcall/functions/moderation/createReport';
import { resolveReport } from '@reefcall/functions/moderation/resolveReport';
import { requireDocument } from '@reefcall/functions/platform/documents';
import type { ProjectServices } from '@reefcall/functions/services';

import { getSeededBeaconId } from './seedBeacons';
import { getSeededEventId } from './seedEvents';
import { getSeededSiteId } from './seedSites';
import type { SeedUserId } from './seedUsers';

interface SampleReport extends CreateReportInput {
  reporterId: SeedUserId;
  ageHours: number;
}

const PHOTO_NIGHT = { targetType: 'event', targetId: getSeededEventId('photoNight') } as const;
const CHIMNEY = { targetType: 'site', targetId: getSeededSiteId('Salt Pan Chimney') } as const;
const BEACON = { targetType: 'beacon', targetId: getSeededBeaconId('amira') } as const;
const PROFILE = { targetType: 'profile', targetId: 'tom' } as const;

const SAMPLE_REPORTS: SampleReport[] = [
  {
    ...PROFILE,
    reporterId: 'ines',
    ageHours: 52,
    reason: 'false_info',
    details: 'Told our boat a different level.',
  },
  {
    ...PHOTO_NIGHT,
    reporterId: 'noah',
    ageHours: 30,
    reason: 'spam',
    details: 'Reads like a camera shop advert.',
  },
  { ...PHOTO_NIGHT, reporterId: 'freya', ageHours: 26, reason: 'spam', details: '' },
  {
    ...CHIMNEY,
    reporterId: 'lena',
    ageHours: 9,
    reason: 'unsafe',
    details: 'No exit in a north-westerly swell.',
  },
  {
    ...CHIMNEY,
    reporterId: 'kenji',
    ageHours: 4,
    reason: 'false_info',
    details: 'My computer showed 8 m deeper.',
  },
  { ...CHIMNEY, reporterId: 'chloe', ageHours: 2, reason: 'unsafe', details: '' },
  { ...BEACON, reporterId: 'callum', ageHours: 1, reason: 'other', details: 'Sent by mistake, sorry.' },
];

/** Fills the moderation queue, and dismisses one case so that the history has an entry. */
export async function seedReports(services: ProjectServices): Promise<void> {
  const { reportCases, users } = services.collections;

  for (const { reporterId, ageHours, ...input } of SAMPLE_REPORTS) {
    const reportTime = services.getCurrentTime() - ageHours * HOUR_MS;
    const reporter = requireDocument(await users.doc(reporterId).get());
    await createReport({ ...services, getCurrentTime: () => reportTime }, reporter, input);
  }

  const moderator = requireDocument(await users.doc('maya').get());
  for (const { id: caseId } of (await reportCases.where('targetId', '==', BEACON.targetId).get()).docs) {
    await resolveReport(services, moderator, { caseId, action: 'dismiss' });
  }
}
