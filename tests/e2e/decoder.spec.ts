import { expect, test } from '@playwright/test';

import { BAND_COLORS } from '@/constants/bandColors';

test('selects the band under a touch on the drawn resistor', async ({ page }) => {
  await page.goto('/resistor-decoder');
  await page.getByRole('radio', { name: '5 bands' }).tap();
  const redBand = page.locator(`rect[fill="${BAND_COLORS.red.hex}"]`).filter({ visible: true });
  const { x, y, width, height } = await redBand.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);

  await expect(page.getByRole('heading', { name: 'Multiplier' })).toBeVisible();
});
