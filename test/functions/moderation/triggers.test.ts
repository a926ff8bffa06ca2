import { DAY_MS } from '@reefcall/core/time/durations';
import { rebuildAllMapTiles } from '@reefcall/functions/mapTiles/rebuildAllMapTiles';
import { handleCaseWrite } from '@reefcall/functions/moderation/handleCaseWrite';
import { resolveReport } from '@reefcall/functions/moderation/resolveReport';
import { separateBlockedUsers } from '@reefcall/functions/moderation/separateBlockedUsers';

import { fileReport, seedReportCase } from '../../support/reportTargets';
import { readCollection, seedBeacon, seedBlock, seedEvent, seedRsvp } from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';
import { resolveCase, undoCase } from './caseFixtures';

const services = createTestServices();

describe('handleCaseWrite', () => {
  it.each([
    ['dismiss', []],
    ['remove', ['content_removed']],
    ['suspend', ['account_suspended']],
  ] as const)('after %s notifies the author with %j', async (action, types) => {
    const { author, moderator } = await seedReportCase('group');

    await handleCaseWrite(services, await resolveCase(moderator, action));

    expect(await readCollection('notifications')).toMatchObject(
      types.map((type) => ({ type, userId: author.id })),
    );
  });

  it('notifies once when the trigger is repeated', async () => {
    const { moderator } = await seedReportCase('group');
    const change = await resolveCase(moderator, 'remove');

    await handleCaseWrite(services, change);
    await handleCaseWrite(services, change);

    expect(await readCollection('notifications')).toHaveLength(1);
  });

  it('notifies an author who has blocked the moderator', async () => {
    const { author, moderator } = await seedReportCase('group');
    await seedBlock(author.id, moderator.id);

    await handleCaseWrite(services, await resolveCase(moderator, 'remove'));

    expect(await readCollection('notifications')).toMatchObject([{ userId: author.id }]);
  });

  it('does not identify the reporter to the author', async () => {
    const { moderator, reporter } = await seedReportCase('group');

    await handleCaseWrite(services, await resolveCase(moderator, 'remove'));

    const [notification] = await readCollection('notifications');
    expect(JSON.stringify(notification)).not.toContain(reporter.id);
  });

  it.each([
    ['remove', 'content_restored'],
    ['suspend', 'account_restored'],
  ] as const)('after the undo of %s notifies the author with %s', async (action, type) => {
    const { caseId, moderator } = await seedReportCase('group');
    await resolveCase(moderator, action);

    await handleCaseWrite(services, await undoCase(moderator, caseId));

    expect(await readCollection('notifications')).toMatchObject([{ type }]);
  });

  it('does not announce the end of a suspension that another case also imposed', async () => {
    const { author, caseId, moderator, reporter } = await seedReportCase('group');
    const otherCase = await fileReport(reporter, { targetType: 'profile', targetId: author.id });
    await resolveReport(services, moderator, { caseId, action: 'suspend' });
    await resolveReport(services, moderator, { caseId: otherCase.id, action: 'suspend' });

    await handleCaseWrite(services, await undoCase(moderator, caseId));

    expect(await readCollection('notifications')).toMatchObject([{ type: 'content_restored' }]);
  });

  it('does not announce the restoration of deleted content', async () => {
    const { caseId, moderator, target } = await seedReportCase('group');
    await services.collections.groups.doc(target.targetId).delete();
    await resolveCase(moderator, 'remove');

    await handleCaseWrite(services, await undoCase(moderator, caseId));

    expect(await readCollection('notifications')).toEqual([]);
  });

  it('notifies the attendees of a hidden event', async () => {
    const { moderator, reporter } = await seedReportCase('event');
    const [event] = await readCollection('events');
    await seedRsvp(event, reporter.id);

    await handleCaseWrite(services, await resolveCase(moderator, 'remove'));

    expect(await readCollection('notifications')).toContainEqual(
      expect.objectContaining({ type: 'event_hidden', userId: reporter.id }),
    );
  });

  it('removes a hidden site from the tiles', async () => {
    const { moderator } = await seedReportCase('site');
    await rebuildAllMapTiles(services);

    await handleCaseWrite(services, await resolveCase(moderator, 'remove'));

    expect(await readCollection('mapTiles')).toEqual([]);
  });
});

describe('separateBlockedUsers', () => {
  const DIRECTIONS = [
    ['author', 'joiner'],
    ['joiner', 'author'],
  ];

  it.each(DIRECTIONS)('removes the Beacon joiner when %s blocks %s', async (blockerId, blockedId) => {
    await seedBeacon({ userId: 'author', joinerIds: ['joiner', 'other'] });

    await separateBlockedUsers(services, await seedBlock(blockerId, blockedId));

    expect(await readCollection('beacons')).toMatchObject([{ joinerIds: ['other'] }]);
  });

  it.each(DIRECTIONS)('cancels the upcoming RSVP when %s blocks %s', async (blockerId, blockedId) => {
    await seedRsvp(await seedEvent({ organiserId: 'author' }), 'joiner');

    await separateBlockedUsers(services, await seedBlock(blockerId, blockedId));

    expect(await readCollection('rsvps')).toMatchObject([{ status: 'cancelled' }]);
    expect(await readCollection('events')).toMatchObject([{ attendeeCount: 0 }]);
  });

  it.each([
    ['a past event', { organiserId: 'author', startAt: Date.now() - DAY_MS }],
    ["another organiser's event", { organiserId: 'other' }],
  ])('keeps the RSVP to %s', async (_description, overrides) => {
    await seedRsvp(await seedEvent(overrides), 'joiner');

    await separateBlockedUsers(services, await seedBlock('author', 'joiner'));

    expect(await readCollection('rsvps')).toMatchObject([{ status: 'going' }]);
  });
});
