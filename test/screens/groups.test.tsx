import { ERROR_MESSAGES } from '@reefcall/app/src/format/errorMessages';
import { removeMember } from '@reefcall/functions/groups/removeMember';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { submitSignIn } from '../support/authForm';
import { buildGroup } from '../support/buildDocuments';
import { confirmDialog } from '../support/confirmDialog';
import { seedClub } from '../support/groups';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import {
  readCollection,
  readDocument,
  seedBlock,
  seedDocuments,
  seedEvent,
  seedGroup,
  seedMembership,
  seedMessage,
  seedUser,
} from '../support/seedDocuments';
import { createTestServices } from '../support/testServices';
import { waitForCards } from '../support/waitForCards';

const GROUPS_URL = 'reefcall://groups';

function renderGroup(groupId: string, user?: { id: string }) {
  return renderApp({ user, url: `reefcall://group/${groupId}` });
}

describe('the Groups tab', () => {
  it('finds a group by part of its name, ignoring case and accents', async () => {
    const [match] = await Promise.all([seedGroup({ name: 'Plongée Côte Bleue' }), seedGroup()]);
    await renderApp({ url: GROUPS_URL });

    fireEvent.changeText(await screen.findByLabelText('Search groups'), 'COTE plon');

    await waitForCards('group', [match]);
  });

  it('finds a match that is several pages behind groups that share one word', async () => {
    await seedDocuments(
      'groups',
      range(45).map(() => buildGroup({ name: 'Friday Divers', memberCount: 9 })),
    );
    const match = await seedGroup({ name: 'Gozo Divers' });
    await renderApp({ url: GROUPS_URL });

    fireEvent.changeText(await screen.findByLabelText('Search groups'), 'gozo divers');

    await waitForCards('group', [match]);
  });

  it('filters by kind', async () => {
    const [expedition] = await Promise.all([seedGroup({ kind: 'expedition' }), seedGroup()]);
    await renderApp({ url: GROUPS_URL });

    await pressButton('Expeditions');

    await waitForCards('group', [expedition]);
  });

  it('lists only the groups near a searched location', async () => {
    const nearbyGroup = await seedGroup({ homeArea: { name: 'Nuweiba', lat: 29.03, lng: 34.66 } });
    await seedGroup({ homeArea: { name: 'Hurghada', lat: 27.26, lng: 33.81 } });
    await seedGroup({ homeArea: null });
    await renderApp({ url: GROUPS_URL });

    await pressButton('Anywhere');
    fireEvent.changeText(await screen.findByLabelText('Search for a destination'), 'Dahab');
    await pressButton(/^Dahab/);
    await pressButton('Done');

    await waitForCards('group', [nearbyGroup]);
  });

  it("omits a blocked organiser's group, unless the user belongs to it", async () => {
    const { group: sharedGroup, organiser, member } = await seedClub();
    await seedGroup({ ownerId: organiser.id });
    await seedBlock(member.id, organiser.id);

    await renderApp({ user: member, url: GROUPS_URL });

    await waitForCards('group', [sharedGroup]);
  });
});

describe('group detail', () => {
  it('shows a guest the description, the roster with roles and the upcoming events', async () => {
    const { group, groupId } = await seedClub({ description: 'Shore dives every Friday' });
    await seedMembership(group, (await seedUser({ displayName: 'Kenji' })).id, {
      roles: ['equipment_lender'],
    });
    await seedEvent({ groupId, title: 'Night dive' });

    await renderGroup(groupId);

    for (const text of [
      'Shore dives every Friday',
      '3 members',
      'Jonas',
      'Kenji',
      /Equipment Lender/,
      'Night dive',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('lists the organiser although they joined after the members of the preview', async () => {
    const { group, groupId } = await seedClub();
    await Promise.all(range(6).map((index) => seedMembership(group, `member-${index}`, { joinedAt: index })));

    await renderGroup(groupId);

    expect(await screen.findByText('Jonas')).toBeOnTheScreen();
  });

  it('shows a guest that a hidden group is no longer available', async () => {
    await renderGroup((await seedGroup({ hidden: true })).id);

    expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
  });

  it('shows the organiser that a hidden group was removed', async () => {
    const { groupId, organiser } = await seedClub({ hidden: true });

    await renderGroup(groupId, organiser);

    expect(await screen.findByText('Removed by a moderator')).toBeOnTheScreen();
  });

  it("completes a guest's Join after sign-in", async () => {
    const [{ groupId }, user] = await Promise.all([seedClub(), seedUser()]);
    await renderGroup(groupId);

    await pressButton('Join');
    await submitSignIn(user);

    expect(await screen.findByRole('button', { name: 'Open chat' })).toBeOnTheScreen();
    expect(await screen.findByText('3 members')).toBeOnTheScreen();
  });

  it('leaves after a confirmation', async () => {
    const { groupId, member } = await seedClub();
    await renderGroup(groupId, member);

    await pressButton('Leave');
    await confirmDialog('Leave group');

    expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
    expect(await screen.findByText('1 member')).toBeOnTheScreen();
  });

  it('shows the member_banned message when a removed member joins', async () => {
    const { groupId, organiser, member } = await seedClub();
    await removeMember(createTestServices(), organiser, { groupId, userId: member.id });
    await renderGroup(groupId, member);

    await pressButton('Join');

    expect(await screen.findByText(ERROR_MESSAGES.member_banned)).toBeOnTheScreen();
  });
});

describe('the group form', () => {
  async function openNewGroupForm() {
    await renderApp({ user: await seedUser(), url: GROUPS_URL });
    await pressButton('Create a group');
    return screen.findByLabelText('Name');
  }

  it('creates a group and opens it', async () => {
    fireEvent.changeText(await openNewGroupForm(), ' Canyon Weekend ');
    fireEvent.press(screen.getByRole('radio', { name: 'Weekend trip' }));
    await pressButton('Home area (optional)');
    fireEvent.changeText(await screen.findByLabelText('Search for a town, island or region'), 'dah');
    await pressButton(/^Dahab/);

    await pressButton('Create group');

    expect(await screen.findByText('Dahab, Egypt · 1 member')).toBeOnTheScreen();
    expect(await readCollection('groups')).toMatchObject([{ name: 'Canyon Weekend', kind: 'weekend_trip' }]);
  });

  it('shows an error under a name that is too short', async () => {
    fireEvent.changeText(await openNewGroupForm(), 'Hi');

    await pressButton('Create group');

    expect(await screen.findByText('Enter at least 3 characters')).toBeOnTheScreen();
  });
});

describe('the organiser', () => {
  async function renderOwnGroup() {
    const club = await seedClub();
    await renderGroup(club.groupId, club.organiser);
    return club;
  }

  it('renames the group', async () => {
    await renderOwnGroup();
    await pressButton('More options');
    await pressButton('Edit group');

    fireEvent.changeText(await screen.findByDisplayValue('Friday Divers'), 'Sunday Divers');
    await pressButton('Save changes');

    expect(await screen.findByText('Sunday Divers')).toBeOnTheScreen();
  });

  it('gives a member several roles', async () => {
    const { membership } = await renderOwnGroup();
    await pressButton(/Amira/);

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Driver' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Guide' }));
    await pressButton('Save roles');

    await screen.findByText('Roles saved');
    expect(await readDocument('memberships', membership.id)).toMatchObject({ roles: ['guide', 'driver'] });
  });

  it('removes a member from the roster', async () => {
    await renderOwnGroup();
    await pressButton('Manage');
    await pressButton(/Amira/);

    await pressButton('Remove from group');
    await confirmDialog('Remove');

    await screen.findByText('Removed from the group');
    await waitFor(() => expect(screen.queryByText('Amira')).not.toBeOnTheScreen());
  });

  it('readmits a removed member', async () => {
    const { groupId, organiser, member } = await seedClub();
    await removeMember(createTestServices(), organiser, { groupId, userId: member.id });
    await renderGroup(groupId, organiser);
    await pressButton('Manage');
    fireEvent.press(await screen.findByRole('tab', { name: 'Removed' }));

    await pressButton('Readmit Amira');

    expect(await screen.findByText('Nobody has been removed')).toBeOnTheScreen();
  });

  it('hands the group over, and can then leave', async () => {
    const { groupId, member } = await renderOwnGroup();
    await pressButton(/Amira/);

    await pressButton('Hand the group over');
    await confirmDialog('Hand over');

    expect(await screen.findByRole('button', { name: 'Leave' })).toBeOnTheScreen();
    expect(await readDocument('groups', groupId)).toMatchObject({ ownerId: member.id });
  });

  it('leaves a hidden group that they inherited', async () => {
    const { groupId, organiser, member } = await seedClub({ hidden: true });
    await renderGroup(groupId, organiser);

    await pressButton('Leave');
    await confirmDialog('Leave group');

    await screen.findByText('You’ve left the group');
    expect(await readDocument('groups', groupId)).toMatchObject({ ownerId: member.id });
  });

  it('deletes the group with its roster and chat', async () => {
    const { groupId, organiser, member } = await seedClub();
    await seedMessage({ groupId, userId: member.id });
    await renderGroup(groupId, organiser);

    await pressButton('More options');
    await pressButton('Delete group');
    await confirmDialog('Delete');

    await screen.findByText('Group deleted');
    await waitFor(async () => expect(await readCollection('messages')).toEqual([]));
    await waitFor(async () => expect(await readCollection('memberships')).toEqual([]));
  });
});
