import AsyncStorage from '@react-native-async-storage/async-storage';
import { COLORS } from '@reefcall/app/src/theme/colors';
import { fireEvent, screen } from '@testing-library/react-native';

import { confirmDialog } from '../support/confirmDialog';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { readDocument, seedUser } from '../support/seedDocuments';

const PROFILE_URL = 'reefcall://profile';

async function launchSignedIn() {
  const user = await seedUser({ displayName: 'Sofia', pushToken: 'token' });
  const app = await renderApp({ user, url: PROFILE_URL });
  await screen.findByText('Sofia');
  return { app, user };
}

async function signOut() {
  await pressButton('Settings');
  fireEvent.press(await screen.findByText('Sign out'));
  await confirmDialog('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

async function readAsyncStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('preferences', () => {
  it('keeps the dark appearance after a restart', async () => {
    const app = await renderApp({ url: PROFILE_URL });
    await pressButton('Settings');
    fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

    await app.restartApp({ url: PROFILE_URL });

    expect(await screen.findByRole('heading', { name: 'Profile' })).toHaveStyle({
      color: COLORS.dark.onSurface,
    });
  });

  it('applies the chosen appearance to system dialogs', async () => {
    const app = await renderApp({ url: PROFILE_URL, services: { setNativeColorScheme: jest.fn() } });
    await pressButton('Settings');

    fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

    expect(app.setNativeColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
  });

  it("overrides the region's units", async () => {
    await renderApp({ url: PROFILE_URL });
    await pressButton('Settings');
    await screen.findByText('Metres, kilometres and °C');

    fireEvent.press(screen.getByRole('radio', { name: 'Imperial' }));

    expect(screen.getByText('Feet, miles and °F')).toBeOnTheScreen();
  });
});

describe('the session', () => {
  it('survives a restart while offline', async () => {
    const { app, user } = await launchSignedIn();

    await app.restartApp({ url: PROFILE_URL, isOffline: true });

    await app.firebase.auth.authStateReady();
    expect(app.firebase.auth.currentUser?.uid).toBe(user.id);
    expect(await screen.findByText('Sofia')).toBeOnTheScreen();
  });

  it("leaves none of the user's data on the phone after sign-out and a restart", async () => {
    const { app, user } = await launchSignedIn();
    const draftFileName = await app.draftFiles.saveFile('file:///cache/photo.jpg');
    await app.restartApp({ url: PROFILE_URL });
    expect(await readAsyncStorage()).toContain('Sofia');

    await signOut();
    await app.restartApp({ url: PROFILE_URL });

    await app.firebase.auth.authStateReady();
    expect(app.firebase.auth.currentUser).toBeNull();
    expect(await readAsyncStorage()).not.toMatch(new RegExp(`Sofia|${user.id}|${user.email}`));
    expect(app.draftFiles.getFileUri(draftFileName)).toBeNull();
  });

  it('removes the push token from the account at sign-out', async () => {
    const { user } = await launchSignedIn();

    await signOut();

    expect(await readDocument('users', user.id)).toMatchObject({ pushToken: null });
  });

  it('ends while offline', async () => {
    const { app } = await launchSignedIn();
    await app.goOffline();

    await signOut();

    expect(app.firebase.auth.currentUser).toBeNull();
  });
});
