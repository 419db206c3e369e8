import { screen } from '@testing-library/react-native';

import { AD_STAND_INS } from '@/dev/standIns/adSlots';
import { layOutChart, readTickLabels } from '@/tests/helpers/chartGestures';
import {
  enterText,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  selectOption,
} from '@/tests/helpers/renderApp';
import { saveDesignAs } from '@/tests/helpers/saveDesignAs';

const readResistances = () => screen.getAllByTestId('snapped-resistance').map(({ props }) => props.children);

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

it('sizes a red LED on an Arduino in five taps', async () => {
  await renderApp();
  await pressButtons(/^Single/, 'Pick LED', /^5 mm red,/, 'Supply presets', /^Arduino Uno R3/);

  expect(readResistances()).toEqual(['150 Ω']);
});

it('plans 30 white LEDs in a car', async () => {
  await renderApp();
  await pressButtons(/^Plan an array/, 'Pick LED');
  await enterText('library-search-input', 'white');
  await pressButtons(/^5 mm white,/, 'Supply presets', /^Car/);
  await enterText('led-count-input', '30');

  expect(screen.getByTestId('recommended-layout')).toHaveTextContent(/10 strings of 3.*10 × 240 Ω/);
});

it('sizes an RGB LED on an ESP32 and warns about green and blue', async () => {
  await renderApp();
  await pressButtons(/^RGB/, 'Supply presets', /^ESP32/);

  expect(readResistances()).toEqual(['68 Ω', '5.1 Ω', '5.1 Ω']);
  expect(screen.getAllByText(/^Low headroom/)).toHaveLength(2);
});

it('sizes a 3 W LED from its datasheet', async () => {
  await renderApp('/library');
  await enterText('library-search-input', '3w');
  await pressButtons(/^3 W warm white/, 'Use in calculator');
  await selectOption('Single');

  expect(screen.getByTestId('power-rating')).toHaveTextContent('5 W');
});

it('returns to the lesson after Try it, Save and Back', async () => {
  const { getPathname } = await renderApp('/learn/3');
  await pressButton(/^Try it/);
  await saveDesignAs('From lesson 3');
  await pressButton('Back');

  expect(getPathname()).toBe('/learn/3');
});

it('check 10: every tab works with a failing ad service and no request', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await renderApp('/', { adSlot: AD_STAND_INS.failing });

  await pressButton(/^Single/);
  await saveDesignAs('Offline');
  await openTab('Library');
  await pressButton(/^5 mm red,/);
  expect(screen.getByRole('button', { name: 'Use in calculator' })).toBeOnTheScreen();
  await openTab('Graphs');
  await layOutChart();
  expect(readTickLabels().x).toContain('2');
  await openTab('Learn');
  await pressElement(screen.getAllByTestId('lesson-row')[0]);
  expect(screen.getByText('Lesson 1 of 10')).toBeOnTheScreen();
  await openTab('Saved');
  expect(screen.getByTestId('design-row')).toHaveTextContent(/Offline/);

  expect(screen.queryByTestId('ad-banner')).toBeNull();
  expect(fetch).not.toHaveBeenCalled();
});
