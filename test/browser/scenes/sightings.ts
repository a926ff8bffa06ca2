import type { Page } from '@playwright/test';

import { drawUnderwaterScene } from '../../../dev/seed/images/drawUnderwaterScene';
import { getSeededSightingId } from '../../../dev/seed/seedSightings';
import { pressButtons } from '../pressButtons';
import type { Scene } from '../scene';

const SIGHTING_PATH = `/sighting/${getSeededSightingId('amira', 0)}`;

const openPhoto = pressButtons(/^Enlarge the photo/);
const openForm = pressButtons('Logbook', 'Log sighting');

async function searchSpecies(page: Page) {
  await openForm(page);
  await pressButtons('Species')(page);
  await page.getByPlaceholder('Search species').pressSequentially('octopus');
  await page.getByText('Coconut Octopus').waitFor();
}

async function fillForm(page: Page) {
  await searchSpecies(page);
  await pressButtons(/Coconut Octopus/, 'Take or choose a photo')(page);
  const buffer = await drawUnderwaterScene({ seed: 'form', icon: 'octopus', water: 'ocean' });
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButtons('Choose from library')(page),
  ]);
  await fileChooser.setFiles({ name: 'octopus.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
  await page.getByRole('textbox', { name: 'Depth' }).fill('14');
}

async function zoomPhoto(page: Page) {
  await openPhoto(page);
  await page
    .getByRole('img', { name: /^Photo of/ })
    .last()
    .dblclick({ delay: 50 });
}

export const scenes: Scene[] = [
  { name: 'discover', path: '/discover', login: 'diver' },
  { name: 'popular-sites', path: '/discover', steps: pressButtons('See all popular sites') },
  { name: 'sighting-feed', path: '/discover', steps: pressButtons('See all sightings') },
  { name: 'sighting', path: SIGHTING_PATH, login: 'diver' },
  { name: 'sighting-photo', path: SIGHTING_PATH, steps: openPhoto },
  { name: 'sighting-photo-zoomed', path: SIGHTING_PATH, steps: zoomPhoto },
  { name: 'profile-sightings', path: '/profile/sofia' },
  { name: 'logbook', path: '/profile', login: 'diver', steps: pressButtons('Logbook') },
  {
    name: 'logbook-species',
    path: '/profile',
    login: 'diver',
    steps: pressButtons('Logbook', /^Day Octopus/),
  },
  {
    name: 'sighting-edit',
    path: `/sighting/${getSeededSightingId('sofia', 0)}`,
    login: 'diver',
    steps: pressButtons('More options', /^Edit/),
  },
  { name: 'sighting-unavailable', path: '/sighting/deleted' },
  { name: 'sighting-form-empty', path: '/profile', login: 'diver', steps: openForm },
  { name: 'species-search', path: '/profile', login: 'diver', steps: searchSpecies },
  { name: 'sighting-form', path: '/profile', login: 'diver', steps: fillForm },
  {
    name: 'sighting-draft',
    path: '/profile',
    login: 'diver',
    steps: async (page) => {
      await fillForm(page);
      await pressButtons('Close', 'Continue')(page);
    },
  },
  {
    name: 'sighting-saved',
    path: '/profile',
    login: 'moderator',
    steps: async (page) => {
      await fillForm(page);
      await pressButtons('Save sighting')(page);
      await page.getByText('Added to your logbook').waitFor();
    },
  },
];
