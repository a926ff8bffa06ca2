import type { CreateReportInput } from '@reefcall/core/moderation/contracts';
import type { ReportTarget, ReportTargetType } from '@reefcall/core/moderation/report';
import type { UserAccount } from '@reefcall/core/users/user';
import { createReport } from '@reefcall/functions/moderation/createReport';
import { range } from 'es-toolkit';

import {
  readCollection,
  seedBeacon,
  seedDocuments,
  seedEvent,
  seedGroup,
  seedMembership,
  seedMessage,
  seedReview,
  seedSighting,
  seedSite,
  seedUser,
} from './seedDocuments';
import { createTestServices } from './testServices';

async function seedSharedMessage(authorId: string, readerId: string) {
  const group = await seedGroup({ ownerId: authorId });
  await seedMembership(group, readerId);
  return seedMessage({ groupId: group.id, userId: authorId });
}

const TARGET_SEEDERS: Record<
  ReportTargetType,
  (authorId: string, readerId: string) => Promise<{ id: string }>
> = {
  beacon: (userId) => seedBeacon({ userId }),
  event: (organiserId) => seedEvent({ organiserId }),
  group: (ownerId) => seedGroup({ ownerId }),
  message: seedSharedMessage,
  profile: async (id) => ({ id }),
  review: (userId) => seedReview({ userId }),
  sighting: (userId) => seedSighting({ userId }),
  site: (createdBy) => seedSite({ createdBy }),
};

/** Seeds content of `targetType`, its author, a user who can read it and a moderator. */
export async function seedReportTarget(targetType: ReportTargetType) {
  const [author, reporter, moderator] = await Promise.all([
    seedUser(),
    seedUser(),
    seedUser({ isModerator: true }),
  ]);
  const { id: targetId } = await TARGET_SEEDERS[targetType](author.id, reporter.id);
  return { author, reporter, moderator, target: { targetType, targetId } };
}

/** Reports `target` with the default reason `spam`, and returns the target's open case. */
export async function fileReport(
  reporter: UserAccount,
  target: ReportTarget,
  overrides?: Partial<CreateReportInput>,
) {
  await createReport(createTestServices(), reporter, {
    ...target,
    reason: 'spam',
    details: '',
    ...overrides,
  });
  const reports = await readCollection('reports');
  const caseId = reports.find(
    ({ targetId, status }) => targetId === target.targetId && status === 'open',
  )?.caseId;
  const reportCase = (await readCollection('reportCases')).find(({ id }) => id === caseId);
  if (!reportCase) throw new Error(`No open case has targetId=${target.targetId}`);
  return reportCase;
}

export async function seedReportCase(targetType: ReportTargetType) {
  const scenario = await seedReportTarget(targetType);
  return { ...scenario, caseId: (await fileReport(scenario.reporter, scenario.target)).id };
}

/** Seeds one real case and copies of it, so that the queue has `caseCount` rows. */
export async function seedModerationQueue(caseCount: number) {
  const scenario = await seedReportCase('event');
  const [reportCase] = await readCollection('reportCases');
  const copies = range(1, caseCount).map((index) => ({
    ...reportCase,
    id: `case-${index}`,
    targetKey: `event_${index}`,
    createdAt: reportCase.createdAt + index,
  }));
  await seedDocuments('reportCases', copies);
  return scenario;
}
