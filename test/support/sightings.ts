import { fireEvent, screen } from '@testing-library/react-native';

import { setDevicePosition } from './device/location';
import { pressButton } from './pressButton';
import { renderApp } from './renderApp';
import { seedUser, type TestUser } from './seedDocuments';

export const PROFILE_URL = 'reefcall://profile';

export async function openLogbook(user?: TestUser) {
  const app = await renderApp({ user: user ?? (await seedUser()), url: PROFILE_URL });
  await pressButton('Logbook');
  return app;
}

/** Opens the form on a phone at a position that rounds to 27.86, 34.3. */
export async function openSightingForm() {
  setDevicePosition({ lat: 27.8634, lng: 34.3051 });
  const app = await openLogbook();
  await pressButton('Log sighting');
  return app;
}

export async function typeSpecies(searchText: string) {
  await pressButton('Species');
  fireEvent.changeText(await screen.findByLabelText('Search species'), searchText);
}

export async function attachPhoto() {
  await pressButton('Take or choose a photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Change photo', disabled: false });
}

/** Attaches a photo and enters the free-text name "Tiny goby". */
export async function fillSightingForm() {
  await attachPhoto();
  await typeSpecies('Tiny goby');
  await pressButton(/Use “Tiny goby”/);
}

export async function saveSighting() {
  await pressButton('Save sighting');
  await screen.findByText('Added to your logbook');
}
