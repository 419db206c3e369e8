import { performTouchStrokes, tapButton } from '@/tests/e2e/pageHelpers';
import {
  createDesignFixture,
  createDesignFixtures,
  DESIGN_INPUTS,
  encodeItems,
} from '@/tests/helpers/fixtures';

import { captureState } from './captureState';

const DESIGNS = [
  {
    name: 'Door sensor',
    ledRef: '5mm-true-green',
    inputs: { vs: 9, vf: 3.2, ifMa: 20, eSeries: 'E12' },
    resultSnappedOhm: 330,
    updatedAt: '2026-12-28T12:00:00.000Z',
  },
  {
    name: 'Mood lamp',
    type: 'rgb',
    ledRef: '5mm-rgb-common-anode',
    inputs: DESIGN_INPUTS.rgb,
    updatedAt: '2026-12-30T12:00:00.000Z',
  },
  {
    name: 'Model railway platform lights, east side, with dimmer switch',
    type: 'array',
    ledRef: '5mm-amber',
    inputs: DESIGN_INPUTS.array,
    resultSnappedOhm: 200,
    updatedAt: '2027-01-02T12:00:00.000Z',
  },
  {
    name: 'Guitar pedal',
    inputs: { vs: 9, vf: 2, ifMa: 1.5, eSeries: 'E24' },
    resultSnappedOhm: 4700,
    updatedAt: '2027-01-07T12:00:00.000Z',
  },
  {
    name: 'Desk lamp',
    type: 'matrix',
    ledRef: '5mm-white',
    inputs: DESIGN_INPUTS.matrix,
    resultSnappedOhm: 240,
  },
].map((overrides, index) => createDesignFixture({ id: `design-${index}`, ...overrides }));

const storage = { designs: encodeItems(DESIGNS) };
const SECOND_ROW = { x: 280, y: 170 };

async function saveDesign(page) {
  await page.getByTestId('save-button').tap();
  await page.getByTestId('dialog-confirm-button').tap();
}

const openFirstDesign = (page) => page.getByTestId('design-row').first().tap();

captureState('saved-empty', '/saved');
captureState('saved-list', '/saved', { storage, isMain: true });
captureState('saved-swiped', '/saved', {
  storage,
  prepare: (page) =>
    performTouchStrokes(page, [{ from: SECOND_ROW, to: { ...SECOND_ROW, x: 175 } }], {
      shouldRelease: false,
    }),
});
captureState('saved-undo', '/saved', {
  storage,
  prepare: (page) => performTouchStrokes(page, [{ from: SECOND_ROW, to: { ...SECOND_ROW, x: 60 } }]),
});
captureState('saved-rename', '/saved', {
  storage,
  prepare: (page) => page.getByTestId('design-row').first().click({ delay: 900 }),
});
captureState('saved-no-match', '/saved', {
  storage: { designs: encodeItems(createDesignFixtures(12)) },
  prepare: (page) => page.getByTestId('design-search-input').fill('torch'),
});
captureState('saved-could-not-load', '/saved', { failingMethod: 'getItem' });
captureState('saved-recovered', '/saved', { storage: { designs: encodeItems([...DESIGNS, {}]) } });

captureState('save-dialog', '/calculator/matrix?ledRef=5mm-white', {
  prepare: (page) => page.getByTestId('save-button').tap(),
});
captureState('save-confirmed', '/calculator/single', { prepare: saveDesign });
captureState('save-failed', '/calculator/single', { failingMethod: 'setItem', prepare: saveDesign });
captureState('save-could-not-load', '/calculator/single', {
  failingMethod: 'getItem',
  prepare: (page) => page.getByTestId('save-button').tap(),
});
captureState('design-reopened', '/saved', { storage, prepare: openFirstDesign });
captureState('design-update-dialog', '/saved', {
  storage,
  prepare: async (page) => {
    await openFirstDesign(page);
    await page.getByTestId('save-button').tap();
  },
});

const progress = encodeItems([{ lessonId: 1, readPct: 100 }]);
captureState('settings', '/settings', { storage: { progress } });
captureState('settings-reset', '/settings', {
  storage: { progress },
  prepare: (page) => tapButton(page, 'Reset progress'),
});
