import { fireEvent, screen } from '@testing-library/react-native';

import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { createCustomLedFixture, encodeItems, encodeSettings } from '@/tests/helpers/fixtures';
import { searchAndPressLed } from '@/tests/helpers/libraryHelpers';
import { advanceTime, enterText, pressButton, renderApp, selectOption } from '@/tests/helpers/renderApp';

const createCustomLedStorage = (faults) =>
  createMemoryStorage({ customLeds: encodeItems([createCustomLedFixture()]) }, faults);

async function sendToCalculator(name) {
  await pressButton('Use in calculator');
  await selectOption(name);
}

describe('contents', () => {
  it('shows the voltages and currents as typical values', async () => {
    await renderApp('/library/5mm-blue');
    expect(screen.getByTestId('electrical-figures')).toHaveTextContent(
      'Typical valuesVf min2.8 VVf typical3.2 VVf max3.6 VIf typical20 mAIf max30 mAPeak current100 mA',
    );
  });

  it('shows the power, optical and package figures', async () => {
    await renderApp('/library/5mm-blue');

    expect(screen.getByText('470 nm')).toBeOnTheScreen();
    expect(screen.getByTestId('detail-figures')).toHaveTextContent(
      'Power dissipation120 mWViewing angle30°Intensity2000 mcdPackageT-1¾ (5 mm)Ideality factor8.5',
    );
  });

  it('shows the notes, polarity and reference parts', async () => {
    await renderApp('/library/5mm-blue');

    expect(screen.getByText(/leaves almost nothing for the resistor/)).toBeOnTheScreen();
    expect(screen.getByText(/The long leg is the anode/)).toBeOnTheScreen();
    expect(screen.getByText(/Cree C503B-BCS/)).toBeOnTheScreen();
  });

  it('shows the figures of an RGB part by channel', async () => {
    await renderApp('/library/5mm-rgb-common-anode');
    expect(screen.getByTestId('channel-figures-g')).toHaveTextContent('Green3.2 V3–3.4 V20 mA');
  });

  it.each(['5mm-infrared-940', '3w-ultraviolet-365'])('marks %s as invisible light', async (partId) => {
    await renderApp(`/library/${partId}`);
    expect(screen.getByText('Invisible light')).toBeOnTheScreen();
  });

  it('states what is assumed for a custom LED with few fields', async () => {
    await renderApp('/library/custom-1', { storage: createCustomLedStorage() });
    expect(screen.getByText(/The real-world check assumes 2.8–3.2\sV/)).toBeOnTheScreen();
  });

  it('waits for a slow read before it looks up a custom LED', async () => {
    await renderApp('/library/custom-1', { storage: createCustomLedStorage({ readDelayMs: 5000 }) });
    expect(screen.getByText('Loading your LEDs')).toBeOnTheScreen();

    await advanceTime(5000);
    expect(screen.getByRole('heading', { name: 'Torch LED' })).toBeOnTheScreen();
  });

  it('leads from an unknown ID to the library', async () => {
    const app = await renderApp('/library/unknown');
    await pressButton('Browse the library');
    expect(app.getPathname()).toBe('/library');
  });
});

describe('actions', () => {
  it.each([
    ['matrix', 'Matrix'],
    ['rgb', 'Single'],
    [null, 'Single'],
  ])('with lastCalculator %s preselects %s', async (lastCalculator, expectedName) => {
    const storage = createMemoryStorage({ settings: encodeSettings({ lastCalculator }) });
    await renderApp('/library/5mm-red', { storage });
    await pressButton('Use in calculator');
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(expectedName);
  });

  it('sends a part to the planner', async () => {
    const app = await renderApp('/library/5mm-white');
    await sendToCalculator('Array');

    expect(app.getPathname()).toBe('/planner');
    expect(screen.getByTestId('picked-led')).toHaveTextContent('5 mm white3.2 V · 20 mA · max 30 mA');
  });

  it('offers the calculators as screen reader actions', async () => {
    const app = await renderApp('/library/5mm-red');
    const button = screen.getByRole('button', { name: 'Use in calculator' });
    fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'Series' } });
    await advanceTime();
    expect(app.getPathname()).toBe('/calculator/series');
  });

  it('sends an RGB part straight to the RGB calculator', async () => {
    const app = await renderApp('/library/5mm-rgb-common-anode');
    await pressButton('Use in calculator');

    expect(app.getPathname()).toBe('/calculator/rgb');
    expect(screen.getByRole('radio', { name: 'Anode' })).toBeChecked();
  });

  it('returns from the calculator to the datasheet', async () => {
    const app = await renderApp('/library/5mm-blue');
    await sendToCalculator('Single');
    await pressButton('Back');
    expect(app.getPathname()).toBe('/library/5mm-blue');
  });

  it('replaces the first part’s inputs when a second part is sent', async () => {
    await renderApp('/library/5mm-blue');
    await sendToCalculator('Single');
    await pressButton('Back');
    await pressButton('Back');
    await searchAndPressLed('1 W red');
    await sendToCalculator('Single');
    expect(screen.getByTestId('forward-voltage-input')).toHaveDisplayValue('2.2');
  });

  it('opens the part’s graph', async () => {
    const app = await renderApp('/library/5mm-blue');
    await pressButton('View I–V graph');

    expect(app.getPathname()).toBe('/graphs');
    expect(screen.getByTestId('picked-led')).toHaveTextContent(/^5 mm blue/);
  });

  it('says why a flashing LED has no graph', async () => {
    await renderApp('/library/5mm-flashing-red');

    expect(screen.getByText(/no steady I–V curve/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('View I–V graph')).toBeNull();
  });
});

describe('strips', () => {
  it.each([
    ['ws2812-strip-60', /takes 5\sV data and no series resistor per pixel/],
    ['12v-strip-5050-rgb', /resistors are built in/],
  ])('shows a note on %s in place of the calculator and copy buttons', async (partId, expectedNote) => {
    await renderApp(`/library/${partId}`);

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Use in calculator|Copy to My LEDs/)).toBeNull();
  });

  it.each(['/calculator/single', '/calculator/rgb', '/planner'])(
    'keeps a linked strip out of %s',
    async (path) => {
      await renderApp(`${path}?ledRef=ws2812-strip-30`);
      expect(screen.getByTestId('picked-led')).toHaveTextContent(/^Any LED/);
    },
  );

  it('refuses a link that copies a strip', async () => {
    await renderApp('/led-editor?ledId=ws2812-strip-30');
    expect(screen.getByText('Strips cannot be copied')).toBeOnTheScreen();
  });

  it('gives the current, power and supply for a typed length', async () => {
    await renderApp('/library/12v-strip-5050-cool-white');
    await enterText('strip-length-input', '2,5 m');

    expect(screen.getByTestId('strip-current')).toHaveTextContent('3 A');
    expect(screen.getByTestId('strip-watts')).toHaveTextContent('36 W');
    expect(screen.getByTestId('strip-supply')).toHaveTextContent('12 V, 4 A');
  });

  it.each([
    ['', 'Enter a length to see the current and the supply to buy.'],
    ['500', 'Enter a value from 0.05 to 100 m.'],
  ])('shows a message and no result for the length "%s"', async (text, expectedMessage) => {
    await renderApp('/library/ws2812-strip-30');
    await enterText('strip-length-input', text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByTestId('strip-supply')).toBeNull();
  });
});
