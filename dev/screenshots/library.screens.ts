import { tapButton } from '@/tests/e2e/pageHelpers';
import { createCustomLedFixture, createDesignFixture, encodeItems } from '@/tests/helpers/fixtures';

import { captureState, scrollToTop } from './captureState';

const storage = {
  customLeds: encodeItems([
    createCustomLedFixture(),
    createCustomLedFixture({
      id: 'custom-2',
      name: 'Pink LEDs from the market stall, second bag, frosted lenses!',
      vfTyp: 3.15,
      ifTypMa: 20,
      ifMaxMa: 25,
      colour: 'Pink',
      package: '10 mm',
    }),
  ]),
  designs: encodeItems([createDesignFixture({ ledRef: 'custom-1' })]),
};
const fullStorage = {
  customLeds: encodeItems(
    Array.from({ length: 500 }, (_, index) => createCustomLedFixture({ id: `custom-${index}` })),
  ),
};

const enterQuery = (query) => (page) => page.getByTestId('library-search-input').fill(query);
const pressButton = (name) => (page) => tapButton(page, name);
const scrollToText = (text) => (page) => scrollToTop(page.getByText(text, { exact: true }));

async function fillFields(page, texts) {
  for (const [field, text] of Object.entries(texts)) await page.getByTestId(`led-${field}-input`).fill(text);
}

const fillAndPress = (texts, buttonName) => async (page) => {
  await fillFields(page, texts);
  await tapButton(page, buttonName);
};

captureState('library', '/library', { isMain: true });
captureState('library-category', '/library', { prepare: pressButton('RGB') });
captureState('library-search', '/library', { prepare: enterQuery('warm white') });
captureState('library-no-match', '/library', { prepare: enterQuery('laser') });
captureState('library-my-leds-empty', '/library', { prepare: pressButton('My LEDs') });
captureState('library-my-leds', '/library', { storage, prepare: pressButton('My LEDs') });
captureState('library-could-not-load', '/library', { failingMethod: 'getItem' });

captureState('picker', '/calculator/single', { prepare: pressButton('Pick LED') });
captureState('picker-picked', '/calculator/single?ledRef=5mm-orange', { prepare: pressButton('Pick LED') });
captureState('picker-rgb', '/calculator/rgb', { prepare: pressButton('Pick LED') });
captureState('picker-excluded', '/led-picker?target=single', { prepare: enterQuery('neopixel') });
captureState('picker-partly-excluded', '/led-picker?target=single', { prepare: enterQuery('5050') });
captureState('picked-led-none', '/calculator/single');
captureState('picked-led-long-name', '/calculator/rgb?ledRef=5mm-rgb-common-cathode');

captureState('datasheet-dome', '/library/5mm-blue', { isMain: true });
captureState('datasheet-notes', '/library/5mm-blue', { prepare: scrollToText('Notes') });
captureState('datasheet-chip', '/library/0603-true-green');
captureState('datasheet-plcc', '/library/5050-red');
captureState('datasheet-star', '/library/10w-white-12v');
captureState('datasheet-cob', '/library/cob-3w-warm-white');
captureState('datasheet-rgb', '/library/5mm-rgb-common-cathode');
captureState('datasheet-bicolour', '/library/5mm-bicolour-red-green');
captureState('datasheet-seven-segment', '/library/7-segment-red-common-anode');
captureState('datasheet-infrared', '/library/5mm-infrared-940');
captureState('datasheet-ultraviolet', '/library/3w-ultraviolet-365');
captureState('datasheet-flashing', '/library/5mm-flashing-colour-changing');
captureState('datasheet-custom', '/library/custom-1', { storage });
captureState('datasheet-chooser', '/library/5mm-blue', {
  isMain: true,
  prepare: pressButton('Use in calculator'),
});
captureState('datasheet-unknown', '/library/unknown');

const enterLength = (text) => async (page) => {
  await page.getByTestId('strip-length-input').fill(text);
  await scrollToText('Strip power')(page);
};
captureState('strip', '/library/12v-strip-5050-cool-white');
captureState('strip-long', '/library/ws2812-strip-60', { prepare: enterLength('20') });
captureState('strip-empty', '/library/ws2812-strip-60', { prepare: enterLength('') });
captureState('strip-error', '/library/ws2812-strip-60', { prepare: enterLength('500') });

captureState('editor-new', '/led-editor', { isMain: true });
captureState('editor-copy', '/led-editor?ledId=1w-royal-blue', { prepare: scrollToText('Look and light') });
captureState('editor-rgb', '/led-editor?ledId=5050-rgb');
captureState('editor-edit', '/led-editor?ledId=custom-2', {
  storage,
  prepare: scrollToText('Package and notes'),
});
captureState('editor-shape-menu', '/led-editor?ledId=custom-2', {
  storage,
  prepare: pressButton('Shape, Not set'),
});
captureState('editor-errors', '/led-editor', {
  prepare: fillAndPress({ vfTyp: '3', ifTypMa: '350', vfMin: '3.2', ifMaxMa: '30' }, 'Save'),
});
captureState('editor-discard', '/led-editor', { prepare: fillAndPress({ name: 'Torch LED' }, 'Close') });
captureState('editor-delete', '/led-editor?ledId=custom-1', { storage, prepare: pressButton('Delete LED') });
captureState('editor-could-not-save', '/led-editor?ledId=5mm-red', {
  failingMethod: 'setItem',
  prepare: pressButton('Save'),
});
captureState('editor-full', '/led-editor', { storage: fullStorage });
