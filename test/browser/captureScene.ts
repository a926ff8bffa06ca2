import path from 'node:path';

import type { Browser, BrowserContextOptions } from '@playwright/test';
import { uniq } from 'es-toolkit';

import { getEmulatorAdminApp } from '../../dev/emulatorAdminApp';
import { createDevServerServices } from '../../dev/fakes/createDevServerServices';
import { collectPageErrors, openPreview, PHONE_CONTEXT } from './preview';
import type { Scene } from './scene';
import { waitUntilSettled } from './waitUntilSettled';

const STEP_TIMEOUT_MS = 20_000;
const LOAD_TIMEOUT_MS = 90_000;

interface CaptureOptions extends Pick<BrowserContextOptions, 'viewport' | 'deviceScaleFactor'> {
  portOffset: number;
  colorSchemes: ('light' | 'dark')[];
  outputDirectory: string;
}

/** Writes one screenshot of `scene` per colour scheme, also after a failed step. */
export async function captureScene(browser: Browser, scene: Scene, options: CaptureOptions) {
  const { portOffset, colorSchemes, outputDirectory, ...contextOptions } = options;
  const services = createDevServerServices(getEmulatorAdminApp(portOffset));
  const page = await browser.newPage({ ...PHONE_CONTEXT, ...contextOptions, colorScheme: colorSchemes[0] });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  const errors = collectPageErrors(page);

  try {
    const linkPath = typeof scene.path === 'string' ? scene.path : await scene.path(services);
    await openPreview(page, portOffset, linkPath, scene.login);
    if (scene.steps) {
      await waitUntilSettled(page);
      await scene.steps(page, services);
    }
  } catch (error) {
    errors.push(String(error));
  }

  const imagePaths = [];
  for (const colorScheme of colorSchemes) {
    const imagePath = path.join(outputDirectory, `${scene.name}-${colorScheme}.png`);
    await page.emulateMedia({ colorScheme });
    await waitUntilSettled(page);
    await page.screenshot({ path: imagePath, timeout: LOAD_TIMEOUT_MS });
    imagePaths.push(imagePath);
  }
  await page.close();
  return { imagePaths, errors: uniq(errors).filter((error) => !scene.expectedError?.test(error)) };
}
