import { REMOVED_USER_ID } from '@reefcall/core/accountData/accountRemoval';
import { REPORT_TARGET_TYPES } from '@reefcall/core/moderation/report';
import { range } from 'es-toolkit';

import { seedFiles } from '../../support/bucket';
import { fileReport, seedReportTarget } from '../../support/reportTargets';
import { readCollection, seedEvent, seedSighting, seedSite, seedUser } from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

it.each(REPORT_TARGET_TYPES)('opens a case that names the author of a %s', async (targetType) => {
  const { author, reporter, target } = await seedReportTarget(targetType);

  const reportCase = await fileReport(reporter, target);

  expect(reportCase).toMatchObject({ ...target, authorId: author.id, status: 'open', reportCount: 1 });
});

it("opens a case with no author for a removed user's content", async () => {
  const { id: targetId } = await seedEvent({ organiserId: REMOVED_USER_ID });

  const reportCase = await fileReport(await seedUser(), { targetType: 'event', targetId });

  expect(reportCase.authorId).toBeNull();
});

it('groups concurrent reports on one target into one case', async () => {
  const { target } = await seedReportTarget('event');
  const reporters = await Promise.all(range(3).map(() => seedUser()));

  await Promise.all(reporters.map((reporter) => fileReport(reporter, target)));

  expect(await readCollection('reportCases')).toMatchObject([{ reportCount: 3 }]);
});

it('groups reports on different dates of a series into one case', async () => {
  const occurrences = [await seedEvent({ seriesId: 'series' }), await seedEvent({ seriesId: 'series' })];

  for (const { id } of occurrences) await fileReport(await seedUser(), { targetType: 'event', targetId: id });

  expect(await readCollection('reportCases')).toMatchObject([{ reportCount: 2 }]);
});

it('keeps one open report per user and target', async () => {
  const { reporter, target } = await seedReportTarget('event');
  await fileReport(reporter, target);

  const reportCase = await fileReport(reporter, target);

  expect(reportCase.reportCount).toBe(1);
});

it.each([
  ['unsafe', true],
  ['harassment', true],
  ['false_info', false],
] as const)('sets isUrgent after a later %s report to %s', async (reason, isUrgent) => {
  const { reporter, target } = await seedReportTarget('event');
  await fileReport(reporter, target);

  expect(await fileReport(await seedUser(), target, { reason })).toMatchObject({ isUrgent });
});

it('keeps the snapshot after the content is deleted', async () => {
  const { reporter, target } = await seedReportTarget('message');
  await fileReport(reporter, target);

  await createTestServices().collections.messages.doc(target.targetId).delete();

  expect(await readCollection('reports')).toMatchObject([
    { snapshot: { text: 'Meet at the jetty at eight' } },
  ]);
});

it('keeps a copy of a reported photo after the original is deleted', async () => {
  const { bucket } = createTestServices();
  const sighting = await seedSighting();
  await seedFiles(sighting.photoUrl);
  const { snapshot } = await fileReport(await seedUser(), { targetType: 'sighting', targetId: sighting.id });

  await bucket.file(sighting.photoUrl).delete();

  expect(await bucket.file(String(snapshot.photoUrl)).exists()).toEqual([true]);
});

it('rejects a report on a seeded site', async () => {
  const site = await seedSite({ source: 'seeded' });

  const result = fileReport(await seedUser(), { targetType: 'site', targetId: site.id });

  await expect(result).rejects.toMatchObject({ code: 'target_not_reportable' });
});

it('rejects a report by the author', async () => {
  const { author, target } = await seedReportTarget('event');

  await expect(fileReport(author, target)).rejects.toMatchObject({ code: 'target_not_reportable' });
});

it('rejects a report on a message by a non-member', async () => {
  const { target } = await seedReportTarget('message');

  await expect(fileReport(await seedUser(), target)).rejects.toMatchObject({ code: 'not_a_member' });
});

it('rejects a report on a missing target', async () => {
  const result = fileReport(await seedUser(), { targetType: 'event', targetId: 'missing' });

  await expect(result).rejects.toMatchObject({ code: 'not_found' });
});
