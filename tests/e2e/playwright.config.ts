import { defineConfig } from '@playwright/test';

import { createWebServer, PHONE_BROWSER_OPTIONS, PORT } from '@/dev/browserConfig';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../build/e2e-results',
  reporter: 'list',
  forbidOnly: true,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: PHONE_BROWSER_OPTIONS,
  webServer: createWebServer('build/web', PORT),
});
