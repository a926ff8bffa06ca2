import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT } from './test/browser/preview';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { ...PHONE_CONTEXT, launchOptions: getLaunchOptions(), screenshot: 'only-on-failure' },
  webServer: {
    command: 'node --import tsx test/browser/servePreview.ts',
    wait: { stdout: /The preview is ready/ },
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
