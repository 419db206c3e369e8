import { screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { encodeSettings } from '@/tests/helpers/fixtures';
import {
  enterText,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
  selectOption,
} from '@/tests/helpers/renderApp';

const FULL_INVENTORY_OHMS = range(1001, 1301);

const getCell = (name) => screen.getByRole('checkbox', { name });
const getStockRow = () => screen.getByTestId('stock-row');
const readInventory = (storage) => JSON.parse(storage.values.get('settings')).inventoryOhms;

function renderWithInventory(url, inventoryOhms, faults) {
  return renderApp(url, {
    storage: createMemoryStorage({ settings: encodeSettings({ inventoryOhms }) }, faults),
  });
}

async function addTypedValues(text) {
  await enterText('inventory-values-input', text);
  await pressButton('Add');
}

async function addKit(name) {
  await pressButton('Add a kit');
  await pressButton(name);
}

describe('grid', () => {
  it('keeps a marked value after a restart', async () => {
    const { storage } = await renderApp('/inventory');
    await pressElement(getCell('180 Ω'));
    await restartApp('/inventory', storage);

    expect(getCell('180 Ω')).toBeChecked();
  });

  it('removes a value of another decade', async () => {
    const { storage } = await renderWithInventory('/inventory', [100, 4700]);
    await selectOption('1–9.9 kΩ, 1 in stock');
    await pressElement(getCell('4.7 kΩ'));

    expect(readInventory(storage)).toEqual([100]);
  });

  it('renders only the toggled cell', async () => {
    await renderApp('/inventory');
    const listCellProps = () => screen.getAllByRole('checkbox').map(({ props }) => props);
    const previousProps = listCellProps();
    await pressElement(getCell('180 Ω'));

    expect(listCellProps().filter((props) => !previousProps.includes(props))).toHaveLength(1);
  });

  it('restores a removed value outside E24 on Undo', async () => {
    await renderWithInventory('/inventory', [475]);
    await pressElement(getCell('475 Ω'));
    await pressButton('Undo');

    expect(getCell('475 Ω')).toBeChecked();
  });

  it('refuses the 301st value', async () => {
    await renderWithInventory('/inventory', FULL_INVENTORY_OHMS);
    await pressElement(getCell('100 Ω'));

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 300 values/);
    expect(getCell('100 Ω')).not.toBeChecked();
  });
});

describe('typed values', () => {
  it('adds several values at once', async () => {
    const { storage } = await renderWithInventory('/inventory', [220]);
    await addTypedValues('4k75, 100 180');

    expect(readInventory(storage)).toEqual([100, 180, 220, 4750]);
  });

  it('shows the decade of the added value', async () => {
    await renderApp('/inventory');
    await addTypedValues('4.75k');

    expect(getCell('4.75 kΩ')).toBeChecked();
  });

  it('says when a value is already in stock', async () => {
    await renderWithInventory('/inventory', [220]);
    await addTypedValues('220');

    expect(screen.getByText('Already in stock: 220 Ω')).toBeOnTheScreen();
  });

  it.each([
    ['an entry is invalid', [220], '100 abc', /Check “abc”/],
    ['the values exceed the limit', FULL_INVENTORY_OHMS.slice(1), '100 180', /Remove 1,/],
  ])('keeps the text and adds nothing when %s', async (_cause, inventoryOhms, text, expectedMessage) => {
    const { storage } = await renderWithInventory('/inventory', inventoryOhms);
    await addTypedValues(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByTestId('inventory-values-input')).toHaveDisplayValue(text);
    expect(readInventory(storage)).toEqual(inventoryOhms);
  });
});

describe('kits and clearing', () => {
  it('adds a kit to the existing values', async () => {
    const { storage } = await renderWithInventory('/inventory', [100, 475]);
    await addKit(/^Starter kit/);

    expect(readInventory(storage)).toEqual([10, 100, 220, 330, 475, 1000, 2000, 5100, 1e4, 1e5, 1e6]);
  });

  it('keeps the previously owned values of a kit on Undo', async () => {
    const { storage } = await renderWithInventory('/inventory', [100, 475]);
    await addKit(/^Full E24 set/);
    await pressButton('Undo');

    expect(readInventory(storage)).toEqual([100, 475]);
  });

  it.each([
    ['Clear', []],
    ['Cancel', [100, 180]],
  ])('applies the answer %s to Clear all', async (answer, expectedOhms) => {
    const { storage } = await renderWithInventory('/inventory', [100, 180]);
    await pressButton('Clear all');
    await pressButton(answer);

    expect(readInventory(storage)).toEqual(expectedOhms);
  });
});

describe('storage', () => {
  it('offers no edits until the settings are read', async () => {
    await renderWithInventory('/inventory', [100], { readDelayMs: 10_000 });

    expect(screen.getByText('Loading your resistors…')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('reports a failed read', async () => {
    await renderWithInventory('/inventory', [100], { shouldRejectRead: () => true });

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not load/);
  });

  it('reports a failed write and keeps the value in memory', async () => {
    await renderWithInventory('/inventory', [], { shouldRejectWrite: () => true });
    await pressElement(getCell('100 Ω'));

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
    expect(getCell('100 Ω')).toBeChecked();
  });
});

describe('stock row', () => {
  it('suggests 180 Ω four taps after a calculator with an empty inventory', async () => {
    await renderApp('/calculator/single');
    await pressElement(getStockRow());
    await pressElement(getCell('100 Ω'));
    await pressElement(getCell('180 Ω'));
    await pressButton('Back');

    expect(getStockRow()).toHaveAccessibleName('180 Ω also works, From my resistors · 16.7 mA');
  });

  it('shows a pair with its current and the power and rating of each part', async () => {
    await renderWithInventory('/calculator/single', [51, 100]);

    const [firstPart, secondPart] = screen.getAllByTestId('stock-part');
    expect(getStockRow()).toHaveAccessibleName('100 Ω + 51 Ω in series, From my resistors · 19.9 mA');
    expect(firstPart).toHaveTextContent('100 Ω · 39.5 mWNeeds 1/8 W');
    expect(secondPart).toHaveTextContent('51 Ω · 20.1 mWNeeds 1/8 W');
  });

  it.each([
    '/calculator/series?vs=12&vf=3&n=3',
    '/calculator/parallel?vs=5&vf=2',
    '/calculator/matrix?vs=12&vf=3&n=3',
    '/planner?vs=12&vf=3&ledCount=9',
  ])('appears in %s', async (url) => {
    await renderWithInventory(url, [51, 100]);

    expect(getStockRow()).toHaveTextContent(/^100 Ω \+ 51 Ω in series/);
  });

  it('follows the selected RGB channel', async () => {
    await renderWithInventory('/calculator/rgb', [51, 100]);
    await selectOption('Blue');

    expect(getStockRow()).toHaveTextContent(/^100 Ω also works/);
  });

  it('opens the inventory in the current tab', async () => {
    const { getPathname } = await renderApp('/(tabs)/(library)/calculator/single');
    await pressElement(getStockRow());

    expect(getPathname()).toBe('/inventory');
    expect(screen.getByRole(/^(tab|button)$/, { name: 'Library' })).toBeSelected();
  });
});
