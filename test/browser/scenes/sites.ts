import type { Page } from '@playwright/test';

import { getSearchField } from '../map';
import { pressButtons } from '../pressButtons';
import type { Scene } from '../scene';

async function fillFormWithWarnings(page: Page) {
  await pressButtons('Add a site', /Type coordinates/)(page);
  await page.getByLabel('Coordinates', { exact: true }).fill('N27 57.82 E34 25.02');
  await page.getByLabel('Name', { exact: true }).fill('Coral Steps');
  await page.getByLabel('Max depth').fill('240');
  await page.getByLabel('Shallowest').fill('4');
  await page.getByText('Is it the same site?').waitFor();
}

async function searchSites(page: Page) {
  await getSearchField(page).fill('blue');
  await page.getByText('Blue Corner').waitFor();
}

export const scenes: Scene[] = [
  { name: 'site-form', path: '/', login: 'diver', steps: pressButtons('Add a site') },
  { name: 'site-form-warnings', path: '/', login: 'diver', steps: fillFormWithWarnings },
  {
    name: 'site-form-edit',
    path: '/profile',
    login: 'diver',
    steps: pressButtons(/My sites/, 'Options for Seagrass Corner', /Edit site/),
  },
  {
    name: 'site-delete',
    path: '/profile',
    login: 'diver',
    steps: pressButtons(/My sites/, 'Options for Seagrass Corner', /Delete site/),
  },
  { name: 'my-sites', path: '/profile', login: 'diver', steps: pressButtons(/My sites/) },
  { name: 'my-sites-empty', path: '/profile', login: 'moderator', steps: pressButtons(/My sites/) },
  { name: 'site-search', path: '/', steps: searchSites },
];
