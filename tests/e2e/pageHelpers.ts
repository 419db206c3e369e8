const TOUCH_STEP_COUNT = 12;
const REST_BEFORE_RELEASE_MS = 200;

/** Stores `values` before the app starts. A reload keeps what the app wrote since. */
export async function seedStorage(page, values) {
  await page.addInitScript((entries) => {
    for (const [key, value] of entries) {
      if (localStorage.getItem(key) === null) localStorage.setItem(key, value);
    }
  }, Object.entries(values));
}

/** Makes the browser's `getItem` or `setItem` throw. Call it after seedStorage. */
export async function failStorageMethod(page, methodName) {
  await page.addInitScript((name) => {
    Storage.prototype[name] = () => {
      throw new Error(`${name} rejected by the test`);
    };
  }, methodName);
}

/** Moves one real touch point along each `{ from, to }` stroke at the same time. */
export async function performTouchStrokes(page, strokes, { shouldRelease = true } = {}) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    const fraction = step / TOUCH_STEP_COUNT;
    const touchPoints = strokes.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  if (!shouldRelease) return;
  // A release in motion starts a fling, and Chromium then uses the next tap to stop it.
  await page.waitForTimeout(REST_BEFORE_RELEASE_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function tapButton(page, name) {
  await page.getByRole('button', { name, exact: true }).tap();
}

export async function tapTab(page, name) {
  await page.getByRole('tab', { name }).tap();
}
