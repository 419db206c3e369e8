import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { CIRCUIT_ROUTES } from '@/constants/circuitTypes';
import { layOutChart } from '@/tests/helpers/chartGestures';
import { advanceTime, enterText, openLink, openTab, pressButton, renderApp } from '@/tests/helpers/renderApp';

afterEach(() => jest.clearAllMocks());

describe('a keystroke', () => {
  it('shows its result before any timer runs', async () => {
    await renderApp('/calculator/single');
    fireEvent.changeText(screen.getByTestId('supply-voltage-input'), '9');

    expect(screen.getByTestId('snapped-resistance')).toHaveTextContent('360 Ω');
  });

  it('at the end of a burst shows its result within 50 ms', async () => {
    await renderApp('/calculator/single');
    for (const text of ['', '2', '24'])
      fireEvent.changeText(screen.getByTestId('supply-voltage-input'), text);
    await advanceTime(50);

    expect(screen.getByTestId('snapped-resistance')).toHaveTextContent('1.1 kΩ');
  });

  it.each(Object.values(CIRCUIT_ROUTES))('causes at most two commits in %s', async (url) => {
    const onCommit = jest.fn();
    await renderApp(url, { onCommit });
    onCommit.mockClear();
    await enterText('supply-voltage-input', '24');

    expect([1, 2]).toContain(onCommit.mock.calls.length);
  });

  it('renders nothing in another tab', async () => {
    await renderApp('/graphs');
    await layOutChart();
    for (const tab of ['Library', 'Learn', 'Saved', 'Calculate']) await openTab(tab);
    await pressButton(/^Single/);
    const visibleTexts = screen.getAllByText(/./);
    const hiddenTexts = screen
      .getAllByText(/./, { includeHiddenElements: true })
      .filter((text) => !visibleTexts.includes(text) && !text.props['aria-hidden']);
    const initialProps = hiddenTexts.map(({ props }) => props);

    await enterText('supply-voltage-input', '24');

    // A render gives an element a new props object.
    expect(hiddenTexts.length).toBeGreaterThan(100);
    expect(hiddenTexts.filter(({ props }, index) => props !== initialProps[index])).toHaveLength(0);
  });
});

describe.each([
  '/calculator/rgb',
  '/planner',
  '/resistor-decoder',
  '/inventory',
  '/settings',
  '/library/5mm-red',
  '/learn/3',
  '/led-editor',
])('closing %s', (url) => {
  async function openAndClose() {
    await renderApp(/^\/(library|learn)/.exec(url)?.[0] ?? '/');
    await advanceTime(5000);
    jest.clearAllMocks();
    await openLink(url);
    await pressButton(/^(Back|Close)$/);
  }

  it('leaves no timer', async () => {
    await openAndClose();
    jest.runAllTicks();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('leaves no listener', async () => {
    await openAndClose();
    const subscriptions = [AppState, AccessibilityInfo].flatMap(
      ({ addEventListener }) => addEventListener.mock.results,
    );

    expect(subscriptions.filter(({ value }) => value.remove.mock.calls.length === 0)).toEqual([]);
  });
});
