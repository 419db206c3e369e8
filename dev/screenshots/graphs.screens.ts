import { getChartPoint, pinchChart, selectGraphType, tapChart } from '@/tests/e2e/chartHelpers';
import { performTouchStrokes } from '@/tests/e2e/pageHelpers';
import { createCustomLedFixture, encodeItems } from '@/tests/helpers/fixtures';

import { captureState } from './captureState';

const RGB_LED_ID = '5mm-rgb-common-cathode';

/** `texts` maps a field's label to its text, and `tap` holds fractions of the chart's width and height. */
function captureGraph(name, { ledId = '5mm-red', type, texts = {}, tap, ...options } = {}) {
  captureState(`graphs-${name}`, `/graphs?ledRef=${ledId}`, {
    ...options,
    prepare: async (page) => {
      if (type) await selectGraphType(page, type);
      for (const [label, text] of Object.entries(texts))
        await page.getByLabel(label, { exact: true }).fill(text);
      await options.prepare?.(page);
      if (tap) await tapChart(page, ...tap);
    },
  });
}

captureGraph('iv', { isMain: true });
captureGraph('iv-crosshair', { tap: [0.75, 0.4] });
captureGraph('iv-zoomed', {
  prepare: async (page) => pinchChart(page, await getChartPoint(page, 0.74, 0.55)),
});
captureGraph('iv-out-of-view', {
  prepare: async (page) => {
    const start = await getChartPoint(page, 0.2, 0.4);
    await pinchChart(page, start);
    await performTouchStrokes(page, [{ from: start, to: await getChartPoint(page, 0.6, 0.4) }]);
  },
});
captureGraph('type-menu', { prepare: (page) => page.getByTestId('graph-type-select').tap() });
captureGraph('resistance', { type: 'R vs Vs', isMain: true });
captureGraph('resistance-crosshair', { type: 'R vs Vs', tap: [0.7, 0.4] });
captureGraph('power', { type: 'Power vs I' });
captureGraph('power-crosshair', {
  ledId: '5mm-white',
  type: 'Power vs I',
  texts: { 'Supply voltage': '24' },
  tap: [0.5, 0.5],
});
captureGraph('rgb-iv', { ledId: RGB_LED_ID, tap: [0.85, 0.6] });
captureGraph('rgb-resistance', { ledId: RGB_LED_ID, type: 'R vs Vs' });
captureGraph('rgb-power', { ledId: '3w-rgb', type: 'Power vs I', tap: [0.6, 0.5] });
captureGraph('rgb-low-supply', { ledId: RGB_LED_ID, type: 'Power vs I', texts: { 'Supply voltage': '3' } });
captureGraph('custom-led', {
  ledId: 'custom-1',
  storage: { customLeds: encodeItems([createCustomLedFixture()]) },
});
captureGraph('invalid-range', { type: 'R vs Vs', texts: { 'Supply from': '14.4' } });
captureGraph('supply-too-low', { type: 'Power vs I', texts: { 'Supply voltage': '1.5' } });
captureGraph('no-curve', { ledId: '5mm-flashing-red' });
captureGraph('strip', { ledId: 'ws2812-strip-60', type: 'R vs Vs' });
