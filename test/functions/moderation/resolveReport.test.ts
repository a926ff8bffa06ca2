import { resolveReport } from '@reefcall/functions/moderation/resolveReport';
import { undoResolution } from '@reefcall/functions/moderation/undoResolution';
import { range } from 'es-toolkit';

import { fileReport, seedReportCase } from '../../support/reportTargets';
import { readCollection, readDocument, seedBeacon, seedEvent, seedUser } from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

const CURRENT_TIME = Date.UTC(2027, 2, 1);
const services = createTestServices({ getCurrentTime: () => CURRENT_TIME });

describe('resolveReport', () => {
  it('closes all ten reports on one event with one action', async () => {
    const { caseId, moderator, target } = await seedReportCase('event');
    for (const reporter of await Promise.all(range(9).map(() => seedUser())))
      await fileReport(reporter, target);

    await resolveReport(services, moderator, { caseId, action: 'remove' });

    expect((await readCollection('reports')).map(({ status }) => status)).toEqual(Array(10).fill('actioned'));
  });

  it('records the moderator and the time', async () => {
    const { caseId, moderator } = await seedReportCase('event');

    await resolveReport(services, moderator, { caseId, action: 'dismiss' });

    expect(await readDocument('reportCases', caseId)).toMatchObject({
      resolvedBy: moderator.id,
      resolvedAt: CURRENT_TIME,
    });
  });

  it.each([
    ['dismiss', false, false],
    ['remove', true, false],
    ['suspend', true, true],
  ] as const)('%s sets hidden=%s and suspended=%s', async (action, hidden, suspended) => {
    const { author, caseId, moderator, target } = await seedReportCase('event');

    await resolveReport(services, moderator, { caseId, action });

    expect(await readDocument('events', target.targetId)).toMatchObject({ hidden });
    expect(await readDocument('users', author.id)).toMatchObject({ suspended });
  });

  it('hides every date of a series', async () => {
    const [event] = [await seedEvent({ seriesId: 'series' }), await seedEvent({ seriesId: 'series' })];
    const { id: caseId } = await fileReport(await seedUser(), { targetType: 'event', targetId: event.id });

    await resolveReport(services, await seedUser({ isModerator: true }), { caseId, action: 'remove' });

    expect(await readCollection('events')).toMatchObject([{ hidden: true }, { hidden: true }]);
  });

  it('suspends the author of content that has been deleted', async () => {
    const { author, caseId, moderator, target } = await seedReportCase('message');
    await services.collections.messages.doc(target.targetId).delete();

    await resolveReport(services, moderator, { caseId, action: 'suspend' });

    expect(await readDocument('users', author.id)).toMatchObject({ suspended: true });
  });

  it('leaves one outcome when two moderators act at once', async () => {
    const { caseId, moderator, target } = await seedReportCase('event');
    const secondModerator = await seedUser({ isModerator: true });

    const [removal, dismissal] = await Promise.allSettled([
      resolveReport(services, moderator, { caseId, action: 'remove' }),
      resolveReport(services, secondModerator, { caseId, action: 'dismiss' }),
    ]);

    const isRemoved = removal.status === 'fulfilled';
    expect(isRemoved ? dismissal : removal).toMatchObject({ reason: { code: 'report_already_resolved' } });
    expect(await readDocument('events', target.targetId)).toMatchObject({ hidden: isRemoved });
  });

  it('accepts a retry of the same action by the same moderator', async () => {
    const { caseId, moderator } = await seedReportCase('event');
    await resolveReport(services, moderator, { caseId, action: 'remove' });

    await expect(resolveReport(services, moderator, { caseId, action: 'remove' })).resolves.toBeUndefined();
  });

  it('rejects a moderator who suspends their own account', async () => {
    const { author, caseId } = await seedReportCase('event');

    const result = resolveReport(services, { ...author, isModerator: true }, { caseId, action: 'suspend' });

    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

describe('undoResolution', () => {
  it('reopens the case and its reports', async () => {
    const { caseId, moderator } = await seedReportCase('event');
    await resolveReport(services, moderator, { caseId, action: 'dismiss' });

    await undoResolution(services, moderator, { caseId });

    expect(await readCollection('reportCases')).toMatchObject([{ status: 'open', resolvedAt: null }]);
    expect(await readCollection('reports')).toMatchObject([{ status: 'open' }]);
  });

  it('ends a suspension', async () => {
    const { author, caseId, moderator } = await seedReportCase('event');
    await resolveReport(services, moderator, { caseId, action: 'suspend' });

    await undoResolution(services, moderator, { caseId });

    expect(await readDocument('users', author.id)).toMatchObject({ suspended: false });
  });

  it('keeps a suspension that another case also imposed', async () => {
    const { author, caseId, moderator, reporter } = await seedReportCase('event');
    const beacon = await seedBeacon({ userId: author.id });
    const otherCase = await fileReport(reporter, { targetType: 'beacon', targetId: beacon.id });
    await resolveReport(services, moderator, { caseId, action: 'suspend' });
    await resolveReport(services, moderator, { caseId: otherCase.id, action: 'suspend' });

    await undoResolution(services, moderator, { caseId });

    expect(await readDocument('users', author.id)).toMatchObject({ suspended: true });
  });

  it('leaves one open case when the target was reported again', async () => {
    const { caseId, moderator, reporter, target } = await seedReportCase('event');
    await resolveReport(services, moderator, { caseId, action: 'dismiss' });
    const newerCase = await fileReport(reporter, target);

    await undoResolution(services, moderator, { caseId });

    expect((await readCollection('reportCases')).filter(({ status }) => status === 'open')).toEqual([
      newerCase,
    ]);
  });
});
