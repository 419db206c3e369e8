import { expect, test } from '@playwright/test';

import { tapButton } from './pageHelpers';

const getScrollView = (page) => page.getByTestId('lesson-scroll-view');
const getScrollOffset = (page) => getScrollView(page).evaluate((element) => element.scrollTop);

async function scrollAndWaitForWrite(page, offset) {
  await getScrollView(page).evaluate((element, top) => (element.scrollTop = top), offset);
  await page.waitForFunction(() => localStorage.getItem('progress')?.includes('readPct'));
}

test('returns from "Try it" to the same scroll offset', async ({ page }) => {
  await page.goto('/learn/4');
  await page.getByRole('button', { name: 'Try it' }).scrollIntoViewIfNeeded();
  const offset = await getScrollOffset(page);
  await tapButton(page, 'Try it');
  await expect(page.getByTestId('snapped-resistance')).toHaveText('620 Ω');
  await tapButton(page, 'Back');

  await expect.poll(() => getScrollOffset(page)).toBe(offset);
});

test('resumes within one line of the furthest point after a reload', async ({ page }) => {
  await page.goto('/learn/3');
  await scrollAndWaitForWrite(page, 1200);
  await page.reload();

  await expect.poll(async () => Math.abs((await getScrollOffset(page)) - 1200)).toBeLessThan(26);
});

test('counts a lesson as read once it is scrolled to its end', async ({ page }) => {
  await page.goto('/learn');
  await tapButton(page, 'Start reading, What is an LED?');
  await scrollAndWaitForWrite(page, 100_000);
  await tapButton(page, 'Back');

  await expect(page.getByText('1 of 10 read')).toBeVisible();
});

for (const lessonId of [2, 3, 6, 8]) {
  test(`fits the tables of lesson ${lessonId} at 320 pt without wrapping a value`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto(`/learn/${lessonId}`);
    const valueCells = page.getByTestId('lesson-table').locator('[aria-label] > :not(:first-child)');
    await valueCells.first().waitFor();

    const wrappedValues = await valueCells.evaluateAll((cells) =>
      cells
        .filter((cell) => cell.clientHeight > parseFloat(getComputedStyle(cell).lineHeight))
        .map((cell) => cell.textContent),
    );
    expect(wrappedValues).toEqual([]);
  });
}
