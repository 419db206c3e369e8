import { tapButton } from '@/tests/e2e/pageHelpers';
import { encodeSettings } from '@/tests/helpers/fixtures';

import { captureState, scrollToTop } from './captureState';

const FULL_INVENTORY_OHMS = Array.from({ length: 300 }, (_, index) => 1010 + 10 * index);

const seedInventory = (inventoryOhms) => ({ settings: encodeSettings({ inventoryOhms }) });

async function selectOptions(page, names) {
  for (const name of names) await page.getByRole('radio', { name }).tap();
}

function captureBands(name, optionNames, options) {
  captureState(name, '/resistor-decoder', {
    prepare: (page) => selectOptions(page, optionNames),
    ...options,
  });
}

function captureTypedInput(name, modeName, text, options) {
  captureState(name, '/resistor-decoder', {
    prepare: async (page) => {
      await selectOptions(page, [modeName]);
      await page.getByRole('textbox').fill(text);
    },
    ...options,
  });
}

function captureStockRow(name, url, inventoryOhms) {
  captureState(name, url, {
    storage: seedInventory(inventoryOhms),
    prepare: (page) => scrollToTop(page.getByTestId('stock-row')),
  });
}

const addValues = (text) => async (page) => {
  await page.getByTestId('inventory-values-input').fill(text);
  await tapButton(page, 'Add');
};

captureBands('decoder-four-bands', [], { isMain: true });
captureBands('decoder-two-readings', ['5 bands']);
captureBands('decoder-multiplier', ['5 bands', 'Yellow', 'Violet', 'Green']);
captureBands('decoder-tolerance', ['5 bands', 'Orange', 'White', 'Grey', 'Pink', 'Grey']);
captureTypedInput('decoder-value-empty', 'Value', '');
captureTypedInput('decoder-value', 'Value', '4k75');
captureTypedInput('decoder-value-no-code', 'Value', '1234');
captureTypedInput('decoder-value-error', 'Value', '4,700');
captureTypedInput('decoder-smd-empty', 'SMD code', '');
captureTypedInput('decoder-smd', 'SMD code', '1002', { isMain: true });
captureTypedInput('decoder-smd-two-readings', 'SMD code', '10r');
captureTypedInput('decoder-smd-link', 'SMD code', '000');
captureTypedInput('decoder-smd-error', 'SMD code', '97A');

captureState('inventory-empty', '/inventory');
captureState('inventory', '/inventory', {
  isMain: true,
  storage: seedInventory([47, 100, 180, 220, 470, 1000, 10_000]),
});
captureState('inventory-added', '/inventory', { prepare: addValues('1k, 4k7, 4.75k') });
captureState('inventory-input-error', '/inventory', { prepare: addValues('100,180') });
captureState('inventory-kits', '/inventory', { prepare: (page) => tapButton(page, 'Add a kit') });
captureState('inventory-summary', '/inventory', {
  prepare: async (page) => {
    await tapButton(page, 'Add a kit');
    await page.getByText('Hobby assortment').tap();
    await scrollToTop(page.getByTestId('inventory-values'));
  },
});
captureState('inventory-clear', '/inventory', {
  storage: seedInventory([100, 180]),
  prepare: (page) => tapButton(page, 'Clear all'),
});
captureState('inventory-full', '/inventory', {
  storage: seedInventory(FULL_INVENTORY_OHMS),
  prepare: (page) => page.getByRole('checkbox', { name: '100 Ω' }).tap(),
});
captureState('inventory-could-not-save', '/inventory', {
  failingMethod: 'setItem',
  prepare: addValues('100'),
});
captureState('inventory-could-not-load', '/inventory', { failingMethod: 'getItem' });

captureStockRow('stock-invitation', '/calculator/single', []);
captureStockRow('stock-owned', '/calculator/single', [150]);
captureStockRow('stock-series', '/calculator/single', [51, 100]);
captureStockRow('stock-parallel', '/calculator/matrix', [220, 330]);
captureStockRow('stock-nothing-close', '/calculator/single', [10_000]);
