import type { Page } from '@playwright/test';

import { pressButtons } from '../pressButtons';
import type { Scene } from '../scene';

async function submitWrongPassword(page: Page) {
  await pressButtons('Sign in')(page);
  await page.getByLabel('E-mail').fill('sofia@example.com');
  await page.getByLabel('Password', { exact: true }).fill('wrong password');
  await pressButtons('Sign in')(page);
  await page.getByRole('alert').waitFor();
}

export const scenes: Scene[] = [
  { name: 'profile-guest', path: '/profile' },
  { name: 'sign-in', path: '/profile', steps: pressButtons('Sign in') },
  { name: 'sign-in-refused', path: '/profile', steps: submitWrongPassword, expectedError: /status of 400/ },
  { name: 'sign-in-create-account', path: '/profile', steps: pressButtons('Create account') },
  { name: 'sign-in-reset-password', path: '/profile', steps: pressButtons('Sign in', 'Forgot password?') },
  { name: 'profile', path: '/profile', login: 'diver' },
  { name: 'profile-edit', path: '/profile', login: 'diver', steps: pressButtons('Edit profile') },
  {
    name: 'profile-photo-sheet',
    path: '/profile',
    login: 'diver',
    steps: pressButtons('Edit profile', 'Add a photo'),
  },
  { name: 'profile-public', path: '/profile/sofia' },
  { name: 'profile-long-name', path: '/profile/alexandra' },
  { name: 'settings', path: '/profile', login: 'diver', steps: pressButtons('Settings') },
  {
    name: 'settings-sign-out',
    path: '/profile',
    login: 'diver',
    steps: pressButtons('Settings', /Sign out/),
  },
  { name: 'info-safety', path: '/profile', steps: pressButtons(/Safety notice/) },
  { name: 'info-guidelines', path: '/profile', steps: pressButtons('Settings', /Community guidelines/) },
  { name: 'info-privacy', path: '/profile', steps: pressButtons('Settings', /Privacy/) },
  { name: 'info-credits', path: '/profile', steps: pressButtons('Settings', /Data credits/) },
];
