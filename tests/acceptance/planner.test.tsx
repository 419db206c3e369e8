import { screen } from '@testing-library/react-native';

import { readStoredItems } from '@/tests/helpers/fixtures';
import { enterText, pressButton, renderApp, selectOption } from '@/tests/helpers/renderApp';
import { saveDesignAs } from '@/tests/helpers/saveDesignAs';

it('plans 13 LEDs of 3.2 V on 12 V at 98.7 mA', async () => {
  await renderApp('/');
  await pressButton(/^Plan an array/);
  await enterText('forward-voltage-input', '3.2');
  await enterText('led-count-input', '13');

  expect(screen.getByTestId('recommended-layout')).toHaveTextContent(
    /4 strings of 3, 1 string of 1.*4 × 120 Ω 1 × 470 Ω/,
  );
  expect(screen.getByTestId('total-current')).toHaveTextContent('98.7 mA');
});

it('saves the selected alternative as an array design', async () => {
  const { storage } = await renderApp('/planner');
  await selectOption(/^3 strings of 4/);
  await saveDesignAs('Sign');

  expect(readStoredItems(storage, 'designs')).toMatchObject([
    { type: 'array', inputs: { ledCount: 14, n: 4 }, resultSnappedOhm: 200 },
  ]);
});

it('warns when the recommended layout has low headroom', async () => {
  await renderApp('/planner?vs=3.3&vf=3');

  expect(screen.getByText('Low headroom')).toBeOnTheScreen();
});

it('marks an alternative with low headroom', async () => {
  await renderApp('/planner?vs=14.4&vf=3.2&ledCount=30');

  expect(screen.getByRole('radio', { name: /^7 strings of 4.*low headroom$/ })).toBeOnTheScreen();
});

it.each([
  ['vs=1.5', 'Supply too low for this many LEDs'],
  ['ledCount=2501', 'Enter a whole number from 1 to 2500.'],
  ['vs=3.7&vf=2.9&ifMa=1500', 'Use a constant-current driver'],
])('explains why %s has no layout', async (query, expectedText) => {
  await renderApp(`/planner?${query}`);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByTestId('recommended-layout')).toBeNull();
});
