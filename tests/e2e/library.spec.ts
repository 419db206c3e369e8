import { expect, test } from '@playwright/test';

import { tapButton } from './pageHelpers';

test('check 5: sends "5 mm red" from a search to the Single calculator', async ({ page }) => {
  await page.goto('/library');
  await page.getByTestId('library-search-input').fill('5 mm red');
  await page.getByRole('button', { name: /^5 mm red,/ }).tap();
  await tapButton(page, 'Use in calculator');
  await page.getByRole('radio', { name: 'Single' }).tap();

  await expect(page.getByTestId('picked-led')).toContainText('5 mm red');
  await expect(page.getByTestId('snapped-resistance')).toHaveText('150 Ω');
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
]) {
  test(`shows the whole calculator chooser at ${viewport.width} pt`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await page.goto('/library/5mm-red');
    await tapButton(page, 'Use in calculator');

    await expect(page.getByRole('radio', { name: 'Single' })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('radio', { name: 'Array' })).toBeInViewport({ ratio: 1 });
  });
}

test('scrolls to the first invalid field when Save is refused', async ({ page }) => {
  await page.goto('/led-editor?ledId=5mm-red');
  await page.getByLabel('Viewing angle').fill('400');
  await page.getByLabel('Name', { exact: true }).fill('Panel LED');
  await tapButton(page, 'Save');

  await expect(page.getByLabel('Viewing angle')).toBeFocused();
  await expect(page.getByLabel('Viewing angle')).toBeInViewport();
});

test('opens a saved copy and returns to the original after deleting it', async ({ page }) => {
  await page.goto('/library');
  await page.getByRole('button', { name: /^5 mm red,/ }).tap();
  await tapButton(page, 'Copy to My LEDs');
  await tapButton(page, 'Save');
  await tapButton(page, 'Edit');
  await tapButton(page, 'Delete LED');
  await tapButton(page, 'Delete');

  await expect(page.getByRole('heading', { name: '5 mm red', exact: true })).toBeVisible();
});
