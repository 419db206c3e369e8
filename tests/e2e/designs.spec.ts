import { expect, test } from '@playwright/test';

import { createDesignFixtures, encodeItems } from '@/tests/helpers/fixtures';

import { performTouchStrokes, seedStorage, tapButton, tapTab } from './pageHelpers';

const EMPTY_TEXT = 'No saved designs yet — save one from any calculator';

async function swipeLeft(page, row, distance) {
  await row.hover();
  const box = await row.boundingBox();
  const from = { x: box.x + box.width - 20, y: box.y + box.height / 2 };
  await performTouchStrokes(page, [{ from, to: { x: from.x - distance, y: from.y } }]);
}

test('check 8: saves, reloads, reopens and swipes away a design', async ({ page }) => {
  await page.goto('/calculator/single');
  await page.getByTestId('supply-voltage-input').fill('9');
  await page.getByTestId('save-button').tap();
  await page.getByTestId('design-name-input').fill('Desk lamp');
  await page.getByTestId('dialog-confirm-button').tap();
  await expect(page.getByTestId('saved-notice')).toBeVisible();

  await tapTab(page, 'Saved');
  await page.reload();
  await page.getByText('Desk lamp').tap();
  await expect(page.getByTestId('supply-voltage-input')).toHaveValue('9');

  await tapButton(page, 'Back');
  await swipeLeft(page, page.getByTestId('design-row'), 220);
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();

  await expect.poll(() => page.evaluate(() => localStorage.getItem('designs'))).toBe(encodeItems([]));
  await page.reload();
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
});

test('returns a row to its resting position when Undo restores it after a swipe', async ({ page }) => {
  await seedStorage(page, { designs: encodeItems(createDesignFixtures(30)) });
  await page.goto('/saved');
  const row = page.getByTestId('design-row').filter({ hasText: 'Design 30' });
  const restingX = (await row.boundingBox()).x;

  await swipeLeft(page, row, 220);
  await tapButton(page, 'Undo');

  await expect.poll(async () => (await row.boundingBox()).x).toBe(restingX);
});
