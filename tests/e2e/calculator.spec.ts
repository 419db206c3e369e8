import { expect, test } from '@playwright/test';

test('updates the result with each keystroke', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^Single/ }).tap();
  const supplyField = page.getByTestId('supply-voltage-input');

  await supplyField.fill('1');
  await expect(page.getByText('Supply too low for this many LEDs')).toBeVisible();

  await supplyField.press('End');
  await supplyField.press('2');
  await expect(page.getByTestId('snapped-resistance')).toHaveText('510 Ω');
});

test('shows the Single result without scrolling on a 320 × 568 screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/calculator/single');

  await expect(page.getByTestId('snapped-resistance')).toBeInViewport({ ratio: 1 });
});

test('moves the particles', async ({ page }) => {
  await page.goto('/calculator/single');
  const particles = page.getByTestId('particle-path');
  const initialOffset = await particles.getAttribute('stroke-dashoffset');

  await expect(particles).not.toHaveAttribute('stroke-dashoffset', initialOffset);
});
