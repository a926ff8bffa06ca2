import type { Page } from '@playwright/test';

/** Returns scene steps that press each of `names` in turn. Of several matches, the last is the topmost. */
export function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
  };
}
