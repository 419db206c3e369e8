import { screen, within } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';

import { LED_CATEGORIES } from '@/constants/ledCategories';
import { LIGHT_COLORS } from '@/constants/theme';
import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { readStoredItems } from '@/tests/helpers/fixtures';
import { enterQuery, getLedRow, listRowNames, searchAndPressLed } from '@/tests/helpers/libraryHelpers';
import {
  enterText,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  selectOption,
} from '@/tests/helpers/renderApp';

describe('acceptance checks', () => {
  it('check 5: sends "5 mm red" from a search to the Single calculator', async () => {
    const app = await renderApp('/calculator/single?vf=3.3&ifMa=5');
    await openTab('Library');
    await searchAndPressLed('5 mm red');
    await pressButton('Use in calculator');
    await selectOption('Single');

    expect(app.getPathname()).toBe('/calculator/single');
    expect(screen.getByTestId('forward-voltage-input')).toHaveDisplayValue('2');
    expect(screen.getByTestId('forward-current-input')).toHaveDisplayValue('20');
  });

  it('check 11: warns when 50 mA exceeds the picked LED’s 30 mA', async () => {
    await renderApp('/calculator/single');
    await pressButton('Pick LED');
    await pressElement(getLedRow('5 mm red'));
    await enterText('forward-current-input', '50');

    expect(screen.getByTestId('warning-notice')).toHaveTextContent(/30\smA/);
    expect(screen.getByTestId('warning-notice')).toHaveStyle({
      backgroundColor: LIGHT_COLORS.warningSurface,
    });
  });
});

describe('library list', () => {
  it('starts with 5 mm red, its package and its typical values', async () => {
    await renderApp('/library');
    expect(screen.getAllByTestId('led-row')[0]).toHaveAccessibleName(
      '5 mm red, T-1¾ (5 mm) · 625 nm, 2 V, 20 mA',
    );
  });

  it('offers a chip for each of the 26 categories', async () => {
    await renderApp('/library');
    expect(LED_CATEGORIES.filter((category) => screen.queryByLabelText(category) !== null)).toHaveLength(26);
  });

  it('lists only the selected category', async () => {
    await renderApp('/library');
    await pressButton('SMD 5730');
    expect(listRowNames().sort()).toEqual(['5730 cool white', '5730 warm white']);
  });

  it('offers to add an LED when nothing matches', async () => {
    const app = await renderApp('/library');
    await enterQuery('laser');
    await pressButton('Add your own LED');
    expect(app.getPathname()).toBe('/led-editor');
  });

  it('widens a search that has no match in the selected category', async () => {
    await renderApp('/library');
    await pressButton('Infrared');
    await enterQuery('0603 blue');
    await pressButton('Search all LEDs');
    expect(listRowNames()).toEqual(['0603 blue']);
  });

  it('shows progress in My LEDs during a slow read', async () => {
    await renderApp('/library', { storage: createMemoryStorage({}, { readDelayMs: 10_000 }) });
    await pressButton('My LEDs');
    expect(screen.getByText('Loading your LEDs')).toBeOnTheScreen();
  });

  it('reports a failed read instead of an empty My LEDs', async () => {
    await renderApp('/library', { storage: createMemoryStorage({}, { shouldRejectRead: () => true }) });
    await pressButton('My LEDs');

    expect(screen.getByText('Could not load your LEDs')).toBeOnTheScreen();
    expect(screen.queryByText('No LEDs of your own yet')).toBeNull();
  });
});

describe('picker', () => {
  async function openPicker(url) {
    const app = await renderApp(url);
    await pressButton('Pick LED');
    return app;
  }

  it('fills the LED’s values, keeps the supply and returns to the calculator', async () => {
    const app = await openPicker('/calculator/single?vs=9');
    await searchAndPressLed('1 W red');

    expect(app.getPathname()).toBe('/calculator/single');
    expect(screen.getByTestId('supply-voltage-input')).toHaveDisplayValue('9');
    expect(screen.getByTestId('forward-voltage-input')).toHaveDisplayValue('2.2');
    expect(screen.getByTestId('forward-current-input')).toHaveDisplayValue('350');
  });

  it('fills all three channels of the RGB calculator', async () => {
    await openPicker('/calculator/rgb');
    await pressElement(getLedRow('3 W RGB'));
    expect(screen.getAllByDisplayValue('350')).toHaveLength(3);
  });

  it('lists only RGB parts for the RGB calculator', async () => {
    await openPicker('/calculator/rgb');
    expect(listRowNames()).toEqual([
      '5 mm RGB common cathode',
      '5 mm RGB common anode',
      '3528 RGB',
      '5050 RGB',
      '3 W RGB',
    ]);
  });

  it('marks the current pick', async () => {
    await openPicker('/calculator/single?ledRef=5mm-orange');

    expect(getLedRow('5 mm orange')).toBeSelected();
    expect(getLedRow('5 mm red')).not.toBeSelected();
  });

  it('clears the pick and keeps its values', async () => {
    await openPicker('/calculator/single?ledRef=5mm-blue');
    await pressButton('No LED, enter values myself');

    expect(screen.getByTestId('picked-led')).toHaveTextContent(/^Any LED/);
    expect(screen.getByTestId('forward-voltage-input')).toHaveDisplayValue('3.2');
  });

  it.each([
    ['single', 'ws2812', /^Strips need no resistor/],
    ['array', 'rgb common anode', /pick them in the RGB calculator/],
    ['single', 'rgb', /pick them in the RGB calculator/],
    ['rgb', '0603 red', /takes only RGB LEDs/],
  ])('says why the %s picker omits "%s"', async (target, query, expectedMessage) => {
    await renderApp(`/led-picker?target=${target}`);
    await enterQuery(query);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('marks a picked infrared LED as invisible in the diagram', async () => {
    await openPicker('/calculator/single');
    await searchAndPressLed('5 mm infrared 940 nm');
    const labels = within(screen.getByTestId('circuit-diagram')).UNSAFE_getAllByType(SvgText);
    expect(labels.map(({ props }) => props.children)).toContain('Infrared: invisible light');
  });

  it('stores the pick in a saved design', async () => {
    const { storage } = await openPicker('/calculator/single');
    await pressElement(getLedRow('5 mm red'));
    await pressButton('Save');
    await pressElement(screen.getByTestId('dialog-confirm-button'));
    expect(readStoredItems(storage, 'designs')).toMatchObject([{ ledRef: '5mm-red' }]);
  });

  it('offers every part and no "No LED" row for a graph', async () => {
    await renderApp('/led-picker?target=graph');

    expect(screen.getByPlaceholderText('Search 109 LEDs')).toBeOnTheScreen();
    expect(screen.queryByText('No LED, enter values myself')).toBeNull();
  });

  it('marks the graph’s default part as the current pick', async () => {
    await openPicker('/graphs');
    expect(getLedRow('5 mm red')).toBeSelected();
  });

  it('applies a pick to the graph', async () => {
    await openPicker('/graphs');
    await pressElement(getLedRow('5 mm amber'));
    expect(screen.getByTestId('picked-led')).toHaveTextContent(/^5 mm amber/);
  });

  it('closes after a pick when a link opened it', async () => {
    const app = await renderApp('/led-picker?target=single');
    await pressElement(getLedRow('5 mm red'));
    expect(app.getPathname()).toBe('/');
  });

  it.each(['/led-picker', '/led-picker?target=unknown'])('shows not found for %s', async (url) => {
    await renderApp(url);
    expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
  });
});
