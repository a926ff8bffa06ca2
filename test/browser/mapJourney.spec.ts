import { execFileSync } from 'node:child_process';

import { expect, type Page, test } from '@playwright/test';
import { containsPosition } from '@reefcall/core/map/bounds';
import type { Site } from '@reefcall/core/sites/site';
import { createProjectServices } from '@reefcall/functions/services';
import { minBy } from 'es-toolkit';

import { getEmulatorAdminApp } from '../../dev/emulatorAdminApp';
import { findSeededSite } from '../../dev/seed/seedSites';
import { getBrowserPortOffset } from '../support/workerPortOffset';
import { getRenderedSitePins, waitForMapIdle } from './map';
import { openPreview } from './preview';
import { waitUntilSettled } from './waitUntilSettled';

const MAX_TAP_COUNT = 8;
const portOffset = getBrowserPortOffset();

/** Taps the pin of `site`, or the smallest cluster around it. Resolves to true for the pin itself. */
async function tapTowardsSite(page: Page, site: Site) {
  await waitUntilSettled(page);
  await waitForMapIdle(page);
  const enclosingPins = (await getRenderedSitePins(page)).filter((pin) => containsPosition(pin, site));
  const pin = minBy(enclosingPins, ({ count }) => count);
  if (!pin) throw new Error(`No drawn pin or cluster contains sites/${site.id}`);
  await test.step(`tap ${pin.label ?? `a cluster of ${pin.count}`}`, () => page.mouse.click(pin.x, pin.y));
  return pin.id === site.id;
}

// `SITES_FILE` adds the sites of a GeoJSON or CSV file to the seed data.
test.beforeAll(() => {
  if (!process.env.SITES_FILE) return;
  execFileSync('npm', ['run', 'import:sites', '--', process.env.SITES_FILE], {
    env: { ...process.env, PORT_OFFSET: String(portOffset) },
    stdio: 'inherit',
  });
});

test('travels by taps from the world view to a site in Malta and opens it', async ({ page }) => {
  test.slow();
  const site = await findSeededSite(createProjectServices(getEmulatorAdminApp(portOffset)), 'Um El Faroud');
  await openPreview(page, portOffset, '/');

  for (let tapCount = 0; tapCount < MAX_TAP_COUNT; tapCount++) {
    if (await tapTowardsSite(page, site)) break;
  }

  await expect(page.getByText(site.description)).toBeVisible();
});
