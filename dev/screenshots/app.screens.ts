import { test } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { captureState, getScreenshotPath } from './captureState';
import { DEV_EXPORTS } from './devExports';

const getDevUrl = ({ port }, path) => `http://127.0.0.1:${port}${path}`;

captureState('app-not-found', '/nowhere');
captureState('app-error-boundary', '/', {
  prepare: async (page) => {
    await page.evaluate(() => {
      Math.expm1 = () => {
        throw new Error('Math.expm1 replaced to trigger the error boundary');
      };
    });
    await page.getByRole('button', { name: /^Single/ }).tap();
    await page.getByText('Something went wrong').waitFor();
  },
});

captureState('app-ad', getDevUrl(DEV_EXPORTS.slowStorageWithAd, '/'));
for (const route of ['saved', 'settings', 'inventory']) {
  captureState(`${route}-loading`, getDevUrl(DEV_EXPORTS.slowStorageWithAd, `/${route}`));
}

captureState('keyboard-result', getDevUrl(DEV_EXPORTS.openKeyboard, '/calculator/single'));
captureState(
  'keyboard-warning',
  getDevUrl(DEV_EXPORTS.openKeyboard, '/calculator/single?ledRef=5mm-red&ifMa=50'),
);
captureState('keyboard-error', getDevUrl(DEV_EXPORTS.openKeyboard, '/calculator/series?vs=5'));

// The system draws the splash screen, so this composes it from the plugin's settings.
test('app-splash', async ({ page }, { project }) => {
  const { plugins } = JSON.parse(readFileSync('app.json', 'utf8')).expo;
  const [, { image, imageWidth, backgroundColor }] = plugins.find(([name]) => name === 'expo-splash-screen');
  const imageUrl = `data:image/png;base64,${readFileSync(image, 'base64')}`;
  await page.setContent(`<meta name="viewport" content="width=device-width">
    <body style="height: 100vh; margin: 0; background: ${backgroundColor} url(${imageUrl}) center / ${imageWidth}px no-repeat">`);
  await page.screenshot({ path: getScreenshotPath(project, 'app-splash') });
});
