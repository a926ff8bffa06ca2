import { randomUUID } from 'node:crypto';

import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';

import { createEmulatorFirebase } from '../../dev/createEmulatorFirebase';
import { getPreviewUrl, METRO_PORTS, PREVIEW_ORIGIN } from '../../dev/launcher/metro';
import { LOOPBACK_HOST } from '../../dev/launcher/ports';
import { findChromium } from '../../dev/launcher/prerequisites';
import { TEST_LOGINS, type TestLoginName } from '../../dev/testLogins';

/** A phone near Sharm el-Sheikh, where the seeded community dives. */
export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Africa/Cairo',
  geolocation: { latitude: 27.91, longitude: 34.33 },
  permissions: ['geolocation'],
} satisfies BrowserContextOptions;

export function getLaunchOptions(): LaunchOptions {
  // The map needs WebGL, which only SwiftShader provides without a GPU.
  return { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader', '--disable-quic'] };
}

/** Has Metro build the preview's bundle, and rejects with Metro's message if it cannot. */
export async function buildPreviewBundle() {
  const html = await (await fetch(PREVIEW_ORIGIN, { headers: { Accept: 'text/html' } })).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`${PREVIEW_ORIGIN} does not serve the browser preview.`);

  const response = await fetch(new URL(bundlePath, PREVIEW_ORIGIN));
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview does not bundle: ${JSON.parse(body).message}`);
}

/** Returns a list that collects the page's uncaught exceptions and console errors. */
export function collectPageErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // An offline scene fails its requests on purpose.
    const isOfflineRequest = message.text().includes('ERR_INTERNET_DISCONNECTED');
    if (message.type() === 'error' && !isOfflineRequest) errors.push(message.text());
  });
  return errors;
}

export async function openPreview(page: Page, portOffset: number, path: string, login?: TestLoginName) {
  // Without Metro's sockets, a source change cannot reload the page.
  await page.routeWebSocket(new RegExp(`:${METRO_PORTS.preview}/`), () => undefined);
  if (login) await storeSession(page, portOffset, login);
  await page.goto(getPreviewUrl(portOffset, path));
}

/** Signs in outside the page, and stores the session where the page's Firebase Auth restores it from. */
async function storeSession(page: Page, portOffset: number, login: TestLoginName) {
  const { email, password } = TEST_LOGINS[login];
  const { auth } = createEmulatorFirebase({
    host: LOOPBACK_HOST,
    portOffset,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  await page.addInitScript(({ key, value }) => localStorage.setItem(key, value), {
    key: `firebase:authUser:${auth.config.apiKey}:[DEFAULT]`,
    value: JSON.stringify(user),
  });
}
