import { performTouchStrokes } from './pageHelpers';

/** Converts fractions of the chart's box to page coordinates. */
export async function getChartPoint(page, xFraction, yFraction) {
  await page.getByTestId('x-tick-label').first().waitFor();
  const { x, y, width, height } = await page.getByTestId('chart').boundingBox();
  return { x: x + xFraction * width, y: y + yFraction * height };
}

export async function tapChart(page, xFraction, yFraction) {
  const { x, y } = await getChartPoint(page, xFraction, yFraction);
  await page.touchscreen.tap(x, y);
}

/** Spreads two fingers from 40 to 160 points apart while their midpoint moves from `start` to `end`. */
export async function pinchChart(page, start, end = start) {
  await performTouchStrokes(
    page,
    [-1, 1].map((direction) => ({
      from: { x: start.x, y: start.y + 20 * direction },
      to: { x: end.x, y: end.y + 80 * direction },
    })),
  );
}

export async function selectGraphType(page, title) {
  await page.getByTestId('graph-type-select').tap();
  const option = page.getByLabel(title, { exact: true });
  await option.tap();
  await option.waitFor({ state: 'hidden' });
}
