import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { encodeItems, readStoredItems } from '@/tests/helpers/fixtures';
import {
  openLink,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
  selectOption,
} from '@/tests/helpers/renderApp';

it('applies the default E-series to a calculator after a restart', async () => {
  const { storage } = await renderApp('/');
  await pressButton('Settings');
  await selectOption('E12');
  await restartApp('/calculator/series', storage);

  expect(screen.getByRole('radio', { name: 'E12' })).toBeChecked();
});

it('keeps the E-series of a calculator whose own toggle was used', async () => {
  await renderApp('/calculator/single');
  await selectOption('E24');
  await openLink('/settings');
  await selectOption('E12');
  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'E24' })).toBeChecked();
});

it('marks the last calculator on the hub after a restart', async () => {
  const { storage } = await renderApp('/calculator/matrix');
  await restartApp('/', storage);

  expect(screen.getByRole('button', { name: /^Matrix.*last used$/ })).toBeOnTheScreen();
});

it('erases the stored lesson progress after a confirmed reset', async () => {
  const storage = createMemoryStorage({ progress: encodeItems([{ lessonId: 1, readPct: 100 }]) });
  await renderApp('/settings', { storage });
  await pressButton('Reset progress');
  await pressElement(screen.getByTestId('dialog-confirm-button'));

  expect(readStoredItems(storage, 'progress')).toEqual([]);
});
