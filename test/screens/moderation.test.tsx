import { ERROR_MESSAGES } from '@reefcall/app/src/format/errorMessages';
import { resolveReport } from '@reefcall/functions/moderation/resolveReport';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../support/buildDocuments';
import { confirmDialog } from '../support/confirmDialog';
import { moveMapCamera, waitForPins } from '../support/map';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { fileReport, seedReportCase, seedReportTarget } from '../support/reportTargets';
import {
  readCollection,
  seedBlock,
  seedEvent,
  seedGroup,
  seedSite,
  seedUser,
} from '../support/seedDocuments';
import { createTestServices } from '../support/testServices';

const UNAVAILABLE_TEXT = 'This is no longer available';

async function openReportSheet() {
  const { author, reporter, target } = await seedReportTarget('event');
  const app = await renderApp({ user: reporter, url: `reefcall://event/${target.targetId}` });
  await pressButton('More options');
  await pressButton('Report event');
  fireEvent.press(await screen.findByRole('radio', { name: 'Unsafe' }));
  return { app, author };
}

async function openModeration(user: { id: string }) {
  await renderApp({ user, url: 'reefcall://profile' });
  await pressButton('Moderation');
}

describe('the Report sheet', () => {
  it('blocks the author after a report', async () => {
    const { author } = await openReportSheet();
    await pressButton('Send report');

    await pressButton('Block this diver');
    await confirmDialog('Block');

    await screen.findByText(UNAVAILABLE_TEXT);
    await waitFor(async () =>
      expect(await readCollection('blocks')).toMatchObject([{ blockedId: author.id }]),
    );
  });

  it('keeps the details after a lost reply, and the retry makes one report', async () => {
    const { app } = await openReportSheet();
    fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'No oxygen on board');
    app.loseNextReply('createReport');
    await pressButton('Send report');
    await screen.findByText(ERROR_MESSAGES.unreachable);

    await pressButton('Send report');

    await screen.findByText('Report sent');
    expect(await readCollection('reports')).toMatchObject([{ details: 'No oxygen on board' }]);
  });

  it('is not offered on a seeded site', async () => {
    const site = await seedSite({ source: 'seeded' });

    await renderApp({ url: `reefcall://site/${site.id}` });

    await screen.findByRole('button', { name: 'Share' });
    expect(screen.queryByRole('button', { name: 'More options' })).not.toBeOnTheScreen();
  });
});

describe('Moderation', () => {
  it('is not offered to a non-moderator', async () => {
    await renderApp({ user: await seedUser(), url: 'reefcall://profile' });

    await screen.findByText('Edit profile');
    expect(screen.queryByText('Moderation')).not.toBeOnTheScreen();
  });

  describe('with three open cases', () => {
    const listCaseTitles = () => screen.getAllByText(/^Case /).map(({ props }) => props.children);

    beforeEach(async () => {
      const moderator = await seedUser({ isModerator: true });
      for (const [title, reason] of [
        ['Case 1', 'spam'],
        ['Case 2', 'other'],
        ['Case 3', 'harassment'],
      ] as const) {
        const { id: targetId } = await seedEvent({ title });
        await fileReport(moderator, { targetType: 'event', targetId }, { reason });
      }
      await openModeration(moderator);
    });

    it('lists urgent cases first, then the oldest', async () => {
      await waitFor(() => expect(listCaseTitles()).toEqual(['Case 3', 'Case 1', 'Case 2']));
    });

    it('filters by reason', async () => {
      await pressButton('All reasons');
      fireEvent.press(await screen.findByRole('radio', { name: 'Other' }));

      await waitFor(() => expect(listCaseTitles()).toEqual(['Case 2']));
    });
  });

  it('names the author before a suspension', async () => {
    const { author, moderator } = await seedReportCase('event');
    await openModeration(moderator);
    await screen.findByText(`By ${author.displayName}`);

    await pressButton('Suspend');

    expect(await screen.findByText(`Suspend ${author.displayName}?`)).toBeOnTheScreen();
  });

  it('restores removed content with Undo in the history', async () => {
    const { caseId, moderator } = await seedReportCase('event');
    await resolveReport(createTestServices(), moderator, { caseId, action: 'remove' });
    await openModeration(moderator);
    fireEvent.press(await screen.findByRole('tab', { name: 'History' }));

    await pressButton('Undo');

    await waitFor(async () => expect(await readCollection('events')).toMatchObject([{ hidden: false }]));
  });

  it('opens the live content of an author who has blocked the moderator', async () => {
    const { author, moderator } = await seedReportCase('event');
    await seedBlock(author.id, moderator.id);
    await openModeration(moderator);
    fireEvent.press(await screen.findByHintText('Opens the reports'));

    await pressButton('Open the live content');

    expect(await screen.findByText('Organiser')).toBeOnTheScreen();
  });
});

describe("an author's open app", () => {
  it('shows the banner when the content is removed', async () => {
    const { author, caseId, moderator, target } = await seedReportCase('event');
    await renderApp({ user: author, url: `reefcall://event/${target.targetId}` });
    await screen.findByText('Sharks Bay jetty');

    await resolveReport(createTestServices(), moderator, { caseId, action: 'remove' });

    expect(await screen.findByText('Removed by a moderator')).toBeOnTheScreen();
  });

  it('refuses a write as soon as the user is suspended', async () => {
    const { author, caseId, moderator } = await seedReportCase('event');
    await renderApp({ user: author, url: 'reefcall://profile' });
    await screen.findByText('Edit profile');
    await resolveReport(createTestServices(), moderator, { caseId, action: 'suspend' });
    await screen.findByText('Your account is suspended');

    fireEvent.press(screen.getByText('Edit profile'));

    expect(await screen.findByText(ERROR_MESSAGES.account_suspended)).toBeOnTheScreen();
  });
});

describe('blocking', () => {
  it.each(['beacon', 'event', 'group', 'profile', 'sighting'] as const)(
    "makes a link to the blocker's %s unavailable",
    async (targetType) => {
      const { author, reporter, target } = await seedReportTarget(targetType);
      await seedBlock(author.id, reporter.id);

      await renderApp({ user: reporter, url: `reefcall://${targetType}/${target.targetId}` });

      expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
    },
  );

  it("removes the blocked user's event pin from the open map", async () => {
    const { author, reporter, target } = await seedReportTarget('event');
    await renderApp({ user: reporter });
    await moveMapCamera(DEFAULT_POSITION);
    await waitForPins('event', [{ id: target.targetId }]);

    await seedBlock(reporter.id, author.id);

    await waitForPins('event', []);
  });

  it('filters the cached Groups tab after an offline restart', async () => {
    const { author, reporter } = await seedReportTarget('group');
    await seedGroup({ name: 'Other Club' });
    await seedBlock(reporter.id, author.id);
    const app = await renderApp({ user: reporter, url: 'reefcall://groups' });
    await screen.findByText('Other Club');

    await app.restartApp({ url: 'reefcall://groups', isOffline: true });

    await screen.findByText('Other Club');
    expect(screen.queryByText('Friday Divers')).not.toBeOnTheScreen();
  });

  it("unblocks from the list in Settings, which omits the user's blockers", async () => {
    const [user, blockedUser, blocker] = await Promise.all([seedUser(), seedUser(), seedUser()]);
    await Promise.all([seedBlock(user.id, blockedUser.id), seedBlock(blocker.id, user.id)]);
    await renderApp({ user, url: 'reefcall://profile' });
    await pressButton('Settings');
    await pressButton('Blocked users');

    await pressButton(/^Unblock/);

    await screen.findByText('You haven’t blocked anyone');
    await waitFor(async () =>
      expect(await readCollection('blocks')).toMatchObject([{ blockerId: blocker.id }]),
    );
  });
});
