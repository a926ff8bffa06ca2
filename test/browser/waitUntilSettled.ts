import type { Page } from '@playwright/test';

const POLL_INTERVAL_MS = 250;
const STABLE_POLL_COUNT = 4;
const MAX_POLL_COUNT = 40;

/**
 * Waits until the page shows text that has stopped changing, and no loading indicator.
 * Gives up silently after `MAX_POLL_COUNT` polls, because a scene may show a loading state on purpose.
 */
export async function waitUntilSettled(page: Page) {
  const loadingIndicators = page
    .locator('[aria-busy="true"], [role="progressbar"]:not([aria-valuenow])')
    .filter({ visible: true });
  let previousText = '';
  let stablePollCount = 0;

  for (let pollCount = 0; pollCount < MAX_POLL_COUNT && stablePollCount < STABLE_POLL_COUNT; pollCount++) {
    await page.waitForTimeout(POLL_INTERVAL_MS);
    const text = await page.locator('body').innerText();
    const isStable = text !== '' && text === previousText && (await loadingIndicators.count()) === 0;
    stablePollCount = isStable ? stablePollCount + 1 : 0;
    previousText = text;
  }
}
