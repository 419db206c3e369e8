import { test } from '@playwright/test';

import { failStorageMethod, seedStorage } from '@/tests/e2e/pageHelpers';

const TRANSITION_DURATION_MS = 450;

export function getScreenshotPath(project, name) {
  return `build/screenshots/${project.name}/${name}.png`;
}

/**
 * Registers the capture of one state as build/screenshots/<project>/<name>.png.
 * `storage` seeds stored values, `failingMethod` breaks storage, `prepare` drives the page into the state,
 * `elementTestId` crops to one element, and `isMain` adds the state to the tablet projects.
 */
export function captureState(
  name,
  url,
  { storage = {}, failingMethod, prepare, elementTestId, isMain = false } = {},
) {
  test(name, { tag: isMain ? '@main' : [] }, async ({ page }, { project }) => {
    await seedStorage(page, storage);
    if (failingMethod) await failStorageMethod(page, failingMethod);
    await page.goto(url);
    await page.getByRole('heading').first().waitFor();
    await prepare?.(page);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    const target = elementTestId ? page.getByTestId(elementTestId) : page;
    await target.screenshot({ path: getScreenshotPath(project, name) });
  });
}

export async function scrollToTop(locator) {
  await locator.evaluate((element) => {
    element.style.scrollMarginTop = '16px';
    element.scrollIntoView({ block: 'start' });
  });
}
