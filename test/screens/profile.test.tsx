import { ERROR_MESSAGES } from '@reefcall/app/src/format/errorMessages';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listFilePaths, seedFiles } from '../support/bucket';
import { devicePhotos } from '../support/device/photos';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { readDocument, seedReview, seedSite, seedUser } from '../support/seedDocuments';
import { getTestFirestore } from '../support/testFirebase';

const OLD_AVATAR = 'users/sofia/avatars/old.jpg';

async function openOwnProfile(overrides: Parameters<typeof seedUser>[0] = {}) {
  const user = await seedUser({ id: 'sofia', displayName: 'Sofia', ...overrides });
  return renderApp({ user, url: 'reefcall://profile', services: { openSettings: jest.fn() } });
}

async function openProfileForm(overrides?: Parameters<typeof seedUser>[0]) {
  const app = await openOwnProfile(overrides);
  await pressButton('Edit profile');
  await screen.findByLabelText('Display name');
  return app;
}

async function saveProfile() {
  await pressButton('Save profile');
  await screen.findByText('Profile saved');
  return readDocument('profiles', 'sofia');
}

describe('the Profile tab', () => {
  it("counts only the user's visible reviews and sites", async () => {
    await Promise.all([
      seedSite({ createdBy: 'sofia' }),
      seedSite({ createdBy: 'sofia' }),
      seedSite({ createdBy: 'sofia', hidden: true }),
      seedSite({ createdBy: 'jonas' }).then((site) => seedReview({ siteId: site.id, userId: 'sofia' })),
    ]);

    await openOwnProfile();

    expect(await screen.findByLabelText('Sites added: 2')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Reviews: 1')).toBeOnTheScreen();
  });

  it('shows a banner to a suspended user', async () => {
    await openOwnProfile({ suspended: true });

    expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
  });

  it('shows Moderation only while isModerator is true', async () => {
    await openOwnProfile({ isModerator: true });
    await screen.findByRole('button', { name: 'Moderation' });

    await getTestFirestore().doc('users/sofia').update({ isModerator: false });

    await waitFor(() => expect(screen.queryByText('Moderation')).not.toBeOnTheScreen());
  });
});

describe('editing the profile', () => {
  it('saves trimmed text', async () => {
    await openProfileForm();
    fireEvent.changeText(screen.getByLabelText('Certification (optional)'), ' Rescue Diver ');

    expect(await saveProfile()).toMatchObject({ certification: 'Rescue Diver' });
    expect(await screen.findByText('Rescue Diver (self-stated)')).toBeOnTheScreen();
  });

  it('keeps a bio that is too long, and counts its characters', async () => {
    await openProfileForm();
    fireEvent.changeText(screen.getByLabelText('Bio (optional)'), 'a'.repeat(301));

    await pressButton('Save profile');

    expect(await screen.findByText('Use at most 300 characters')).toBeOnTheScreen();
    expect(screen.getByText('301 / 300')).toBeOnTheScreen();
  });

  it('keeps the edits when the user declines to discard them', async () => {
    await openProfileForm();
    fireEvent.changeText(screen.getByLabelText('Bio (optional)'), 'Unsaved');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Bio (optional)')).toHaveDisplayValue('Unsaved');
  });

  it('closes when the user confirms discarding the edits', async () => {
    await openProfileForm();
    fireEvent.changeText(screen.getByLabelText('Bio (optional)'), 'Unsaved');

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('the avatar', () => {
  it('leaves only the new file after a replacement', async () => {
    await seedFiles(OLD_AVATAR);
    await openProfileForm({ profile: { avatarUrl: OLD_AVATAR } });
    await pressButton('Change photo');
    await pressButton('Choose from library');
    await waitFor(() => expect(devicePhotos.savedImages).toHaveLength(1));

    const { avatarUrl } = await saveProfile();

    expect(avatarUrl).not.toBe(OLD_AVATAR);
    await waitFor(async () => expect(await listFilePaths()).toEqual([avatarUrl]));
  });

  it('leaves no file after a refused save', async () => {
    await openProfileForm();
    await pressButton('Add a photo');
    await pressButton('Take a photo');
    await screen.findByRole('button', { name: 'Change photo' });
    await getTestFirestore().doc('profiles/sofia').update({ hidden: true });

    await pressButton('Save profile');

    await screen.findByText(ERROR_MESSAGES.permission_denied);
    await waitFor(async () => expect(await listFilePaths()).toEqual([]));
  });

  it.each([
    ['Take a photo', { isCameraAllowed: false }],
    ['Choose from library', { isLibraryAllowed: false }],
  ])('links to Settings when the permission for "%s" is denied', async (actionName, permission) => {
    Object.assign(devicePhotos, permission);
    const app = await openProfileForm();
    await pressButton('Add a photo');

    await pressButton(actionName);
    await pressButton('Open Settings');

    await waitFor(() => expect(app.openSettings).toHaveBeenCalled());
  });

  it('restores a photo that was picked while Android destroyed the activity', async () => {
    devicePhotos.pendingSelection = devicePhotos.selection;

    await openProfileForm();

    expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
  });
});

describe('a public profile', () => {
  it('shows a guest the bio and the self-stated certification', async () => {
    await seedUser({ id: 'amira', profile: { bio: 'Sharm local', certification: 'Rescue Diver' } });

    await renderApp({ url: 'reefcall://profile/amira' });

    expect(await screen.findByText('Sharm local')).toBeOnTheScreen();
    expect(screen.getByText('Rescue Diver (self-stated)')).toBeOnTheScreen();
  });

  it('shows a hidden profile as "Diver" with no bio', async () => {
    await seedUser({ id: 'amira', displayName: 'Amira', profile: { bio: 'Sharm local', hidden: true } });

    await renderApp({ url: 'reefcall://profile/amira' });

    expect(await screen.findByText('Diver')).toBeOnTheScreen();
    expect(screen.queryByText(/Amira|Sharm local/)).toBeNull();
  });

  it('is unavailable for a removed user', async () => {
    await renderApp({ url: 'reefcall://profile/removed' });

    expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
  });
});
