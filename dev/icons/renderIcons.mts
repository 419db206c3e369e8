import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { BOARD_COLORS } from '@/constants/theme';
import { PHONE_BROWSER_OPTIONS } from '@/dev/browserConfig';

const ICON_SIZE = 1024;
// Android masks an adaptive icon to a circle of 66/108 of its size.
const ADAPTIVE_CSS = 'svg { scale: 0.68 }';

const IMAGE_STYLES = {
  icon: `body { background: ${BOARD_COLORS.background} }`,
  splash: ADAPTIVE_CSS,
  'adaptive-icon': ADAPTIVE_CSS,
  'adaptive-icon-monochrome': `${ADAPTIVE_CSS} svg { filter: brightness(0) invert(1) } .glow { display: none }`,
};

const markSvg = await readFile('dev/icons/mark.svg', 'utf8');
const browser = await chromium.launch(PHONE_BROWSER_OPTIONS.launchOptions);
const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });

for (const [name, css] of Object.entries(IMAGE_STYLES)) {
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${markSvg}`);
  await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
