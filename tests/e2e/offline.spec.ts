import { expect, test } from '@playwright/test';

import { tapTab } from './pageHelpers';

test('check 10: every tab works with the network off and makes no outside request', async ({
  page,
  context,
  baseURL,
}) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Calculate' })).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('button', { name: /^Single/ }).tap();
  await page.getByTestId('save-button').tap();
  await page.getByTestId('dialog-confirm-button').tap();
  await tapTab(page, 'Library');
  await page.getByTestId('led-row').first().tap();
  await expect(page.getByRole('button', { name: 'Use in calculator' })).toBeVisible();
  await tapTab(page, 'Graphs');
  await expect(page.getByTestId('x-tick-label').first()).toBeVisible();
  await tapTab(page, 'Learn');
  await page.getByTestId('lesson-row').first().tap();
  await expect(page.getByText('Lesson 1 of 10')).toBeVisible();
  await tapTab(page, 'Saved');
  await expect(page.getByTestId('design-row')).toContainText('150 Ω');

  await expect(page.getByTestId('ad-banner')).toHaveCount(0);
  expect(requestUrls.filter((url) => !url.startsWith(baseURL))).toEqual([]);
});
