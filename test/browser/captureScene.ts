import type { Browser, BrowserContextOptions } from '@playwright/test';
import { uniq } from 'es-toolkit';

import { getEmulatorAdminApp } from '../../dev/emulatorAdminApp';
import { createDevServerServices } from '../../dev/fakes/createDevServerServices';
import { collectPageErrors, openPreview, PHONE_CONTEXT } from './preview';
import type { Scene } from './scene';
import { waitUntilSettled } from './waitUntilSettled';

const STEP_TIMEOUT_MS = 20_000;
const LOAD_TIMEOUT_MS = 90_000;

interface CaptureOptions extends Pick<
  BrowserContextOptions,
  'colorScheme' | 'viewport' | 'deviceScaleFactor'
> {
  portOffset: number;
  outputPath: string;
}

/** Writes a screenshot of `scene`, also after a failed step, and returns the errors that occurred. */
export async function captureScene(browser: Browser, scene: Scene, options: CaptureOptions) {
  const { portOffset, outputPath, ...contextOptions } = options;
  const services = createDevServerServices(getEmulatorAdminApp(portOffset));
  const page = await browser.newPage({ ...PHONE_CONTEXT, ...contextOptions });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  const errors = collectPageErrors(page);

  try {
    const path = typeof scene.path === 'string' ? scene.path : await scene.path(services);
    await openPreview(page, portOffset, path, scene.login);
    await waitUntilSettled(page);
    if (scene.steps) {
      await scene.steps(page, services);
      await waitUntilSettled(page);
    }
  } catch (error) {
    errors.push(String(error));
  }

  await page.screenshot({ path: outputPath, timeout: LOAD_TIMEOUT_MS });
  await page.close();
  return uniq(errors);
}
