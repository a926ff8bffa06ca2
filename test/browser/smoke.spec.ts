import { expect, test } from '@playwright/test';

import { TEST_LOGINS } from '../../dev/testLogins';
import { getBrowserPortOffset } from '../support/workerPortOffset';
import { getRenderedSitePins, waitForMapIdle } from './map';
import { collectPageErrors, openPreview } from './preview';

const portOffset = getBrowserPortOffset();
let pageErrors: string[];

test.beforeEach(({ page }) => {
  pageErrors = collectPageErrors(page);
});

test.afterEach(() => expect(pageErrors).toEqual([]));

test('draws the seeded sites on the map for a guest', async ({ page }) => {
  await openPreview(page, portOffset, '/');
  await waitForMapIdle(page);

  await expect.poll(() => getRenderedSitePins(page)).not.toEqual([]);
});

test('opens each tab', async ({ page }) => {
  await openPreview(page, portOffset, '/', 'diver');

  for (const name of ['Discover', 'Events', 'Groups', 'Profile', 'Map']) {
    const tab = page.getByRole('tablist').last().getByRole('tab', { name, exact: true });
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
  }
});

test('signs in with a test login', async ({ page }) => {
  await openPreview(page, portOffset, '/profile');

  await page.getByRole('button', { name: /^Sign in/ }).click();
  await page.getByRole('textbox', { name: /^E-?mail/ }).fill(TEST_LOGINS.diver.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_LOGINS.diver.password);
  await page.keyboard.press('Enter');

  await expect(page.getByText('Sofia', { exact: true })).toBeVisible();
});
