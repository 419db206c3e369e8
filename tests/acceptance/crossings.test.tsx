import { act, fireEvent, screen } from '@testing-library/react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { createDesignFixture, encodeItems, readStoredItems } from '@/tests/helpers/fixtures';
import {
  advanceTime,
  openLink,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '@/tests/helpers/renderApp';
import { saveDesignAs } from '@/tests/helpers/saveDesignAs';

async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

it('saves a new design from the hub after another design was reopened', async () => {
  const storage = createMemoryStorage({ designs: encodeItems([createDesignFixture()]) });
  await renderApp('/saved', { storage });
  await pressButton(/^Desk lamp/);
  await openTab('Calculate');
  await pressButton(/^Single/);
  await saveDesignAs('Bike light');

  expect(readStoredItems(storage, 'designs')).toMatchObject([{ name: 'Desk lamp' }, { name: 'Bike light' }]);
});

it('replaces the inputs of a lesson with "Use in calculator"', async () => {
  await renderApp('/learn/4');
  await pressButton(/^Try it/);
  await openLink('/library/5mm-blue');
  await pressButton('Use in calculator');
  await selectOption('Single');

  expect(screen.getByTestId('supply-voltage-input')).toHaveDisplayValue('5');
});

it('reaches the hub from an unknown calculator in another tab', async () => {
  const { getPathname } = await renderApp('/library');
  await openLink('/calculator/capacitor');
  await pressButton('Go to the calculators');

  expect(getPathname()).toBe('/');
});

it('closes an open calculator when the last lesson leads to the hub', async () => {
  await renderApp('/calculator/single');
  await openLink('/learn/10');
  await pressButton('Go to the calculators');

  expect(screen.queryByTestId('supply-voltage-input', { includeHiddenElements: true })).toBeNull();
});

it.each([/^5 mm red,/, 'Close'])('closes only the picker on a double tap of %s', async (name) => {
  const { getPathname } = await renderApp('/calculator/single');
  await pressButton('Pick LED');
  await pressTwice(name);

  expect(getPathname()).toBe('/calculator/single');
});

it.each([
  ['', 'ohmlight://saved'],
  ['Torch', null],
])('resolves a system link while the editor holds the name %j to %s', async (name, expectedPath) => {
  await renderApp('/led-editor');
  fireEvent.changeText(screen.getByLabelText('Name'), name);

  expect(redirectSystemPath({ path: 'ohmlight://saved' })).toBe(expectedPath);
});
