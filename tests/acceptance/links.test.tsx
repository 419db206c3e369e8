import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { createCustomLedFixture, createDesignFixture, encodeItems } from '@/tests/helpers/fixtures';
import { advanceTime, enterText, openLink, openTab, pressButton, renderApp } from '@/tests/helpers/renderApp';

const getSupplyField = () => screen.getByTestId('supply-voltage-input');

it('opens a calculator with the inputs of a link', async () => {
  await renderApp('/calculator/matrix?vs=24&vf=3.2&ifMa=20&n=6&m=4&eSeries=E12');

  expect(screen.getByTestId('snapped-resistance')).toHaveTextContent('270 Ω');
});

it('goes back to the hub from a calculator that a link opened', async () => {
  const { getPathname } = await renderApp('/calculator/single?vs=9');
  await pressButton('Back');

  expect(getPathname()).toBe('/');
});

it('replaces all inputs of the first link with a second link', async () => {
  await renderApp('/calculator/single?vs=9&vf=3');
  await openLink('/calculator/single?vs=12');

  expect(screen.getByTestId('exact-resistance')).toHaveTextContent('500 Ω');
});

it('applies the same link again after an edit', async () => {
  await renderApp('/calculator/single?vs=9');
  await enterText('supply-voltage-input', '24');
  await openLink('/calculator/single?vs=9');

  expect(getSupplyField()).toHaveDisplayValue('9');
});

it('keeps an edit to a linked calculator across a tab switch', async () => {
  await renderApp('/graphs');
  await openLink('/calculator/single?vs=9');
  await enterText('supply-voltage-input', '24');
  await openTab('Saved');
  await openTab('Calculate');

  expect(getSupplyField()).toHaveDisplayValue('24');
});

it('keeps an edit to a linked calculator when the hub opens it again', async () => {
  await renderApp('/calculator/single?vs=9');
  await enterText('supply-voltage-input', '24');
  await pressButton('Back');
  await pressButton(/^Single/);

  expect(getSupplyField()).toHaveDisplayValue('24');
});

it('picks a linked custom LED once a slow read completes', async () => {
  const storage = createMemoryStorage(
    { customLeds: encodeItems([createCustomLedFixture()]) },
    { readDelayMs: 2000 },
  );
  await renderApp('/calculator/single?ledRef=custom-1', { storage });
  await advanceTime(2000);

  expect(screen.getByTestId('forward-current-input')).toHaveDisplayValue('350');
});

describe('the same calculator open in two tabs', () => {
  async function openInBothTabs() {
    const storage = createMemoryStorage({ designs: encodeItems([createDesignFixture()]) });
    await renderApp('/calculator/single', { storage });
    await openTab('Saved');
    await pressButton(/^Desk lamp/);
    await enterText('supply-voltage-input', '24');
  }

  it('does not render a keystroke in the hidden tab', async () => {
    await openInBothTabs();
    const fields = screen.getAllByTestId('supply-voltage-input', { includeHiddenElements: true });

    expect(fields.map(({ props }) => props.value)).toEqual(['5', '24']);
  });

  it('shows the latest inputs when the hidden tab regains focus', async () => {
    await openInBothTabs();
    await openTab('Calculate');

    expect(screen.getByTestId('snapped-resistance')).toHaveTextContent('1.1 kΩ');
  });

  it('returns to the list when its selected tab is pressed', async () => {
    await openInBothTabs();
    await openTab('Saved');

    expect(screen.getByTestId('design-row')).toBeOnTheScreen();
  });
});
