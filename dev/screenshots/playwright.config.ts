import { defineConfig } from '@playwright/test';

import { createWebServer, PHONE_BROWSER_OPTIONS, PORT } from '@/dev/browserConfig';

import { DEV_EXPORTS } from './devExports';

const DEVICES = [
  { name: 'phone', viewport: { width: 390, height: 844 } },
  { name: 'small', viewport: { width: 320, height: 568 } },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, grep: /@main/ },
];

export default defineConfig({
  testMatch: '*.screens.ts',
  outputDir: '../../build/screenshot-results',
  reporter: 'dot',
  fullyParallel: true,
  use: { ...PHONE_BROWSER_OPTIONS, deviceScaleFactor: 2 },
  projects: DEVICES.flatMap(({ name, viewport, grep }) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${name}-${colorScheme}`,
      grep,
      use: { viewport, colorScheme },
    })),
  ),
  webServer: [
    createWebServer('build/web', PORT),
    ...Object.values(DEV_EXPORTS).map(({ directory, port }) => createWebServer(directory, port)),
  ],
});
