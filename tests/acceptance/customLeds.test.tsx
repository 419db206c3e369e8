import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import {
  createCustomLedFixture,
  createDesignFixture,
  encodeItems,
  readStoredItems,
} from '@/tests/helpers/fixtures';
import { getLedRow, listRowNames } from '@/tests/helpers/libraryHelpers';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
  selectOption,
} from '@/tests/helpers/renderApp';

const REQUIRED_TEXTS = { name: 'Torch LED', vfTyp: '3.0', ifTypMa: '350' };
const DESIGN = createDesignFixture({ ledRef: 'custom-1' });

function createLedStorage(ledCount = 1) {
  const leds = Array.from({ length: ledCount }, (_, index) =>
    createCustomLedFixture({ id: `custom-${index + 1}` }),
  );
  return createMemoryStorage({ customLeds: encodeItems(leds), designs: encodeItems([DESIGN]) });
}

async function fillFields(texts) {
  for (const [field, text] of Object.entries(texts)) await enterText(`led-${field}-input`, text);
}

async function startNewLed(texts, storage = createMemoryStorage()) {
  const app = await renderApp('/library', { storage });
  await pressButton('Add an LED');
  await fillFields(texts);
  return app;
}

/** Also waits for the editor to close. */
async function pressAndSettle(name) {
  await pressButton(name);
  await advanceTime(500);
}

async function deleteOpenLed() {
  await pressButton('Delete LED');
  await pressAndSettle('Delete');
}

describe('acceptance checks', () => {
  it('check 9: adds a custom LED, keeps its edit across a restart and deletes it', async () => {
    const { storage } = await startNewLed(REQUIRED_TEXTS);
    await pressAndSettle('Save');
    expect(screen.getByRole('button', { name: 'My LEDs' })).toBeSelected();
    expect(listRowNames()).toEqual(['Torch LED']);

    await pressElement(getLedRow('Torch LED'));
    await pressButton('Edit');
    await fillFields({ vfTyp: '3.1' });
    await pressAndSettle('Save');
    await restartApp('/library', storage);
    await pressButton('My LEDs');
    expect(screen.getByTestId('led-row')).toHaveAccessibleName(/3.1 V, 350 mA$/);

    await pressElement(getLedRow('Torch LED'));
    await deleteOpenLed();
    expect(screen.getByText('No LEDs of your own yet')).toBeOnTheScreen();
    expect(readStoredItems(storage, 'customLeds')).toEqual([]);
  });
});

describe('editing', () => {
  it('shows each field’s error on Save and stores nothing', async () => {
    const { storage } = await startNewLed({ vfTyp: '30', ifTypMa: '20' });
    await pressAndSettle('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a value from 0.5 to 12 V.')).toBeOnTheScreen();
    expect(storage.values.has('customLeds')).toBe(false);
  });

  it('shows a field’s error only after the user leaves the field', async () => {
    await startNewLed({ wavelengthNm: '6' });
    expect(screen.queryByRole('alert')).toBeNull();

    fireEvent(screen.getByTestId('led-wavelengthNm-input'), 'endEditing');
    expect(screen.getByRole('alert')).toHaveTextContent(/200 to 2000 nm/);
  });

  it('stores the three channels of an RGB LED', async () => {
    const { storage } = await startNewLed(REQUIRED_TEXTS);
    await selectOption('RGB');
    await fillFields({ greenVolts: '3.2', greenCurrentMa: '300', blueVolts: '3.4', blueCurrentMa: '250' });
    await pressAndSettle('Save');

    expect(readStoredItems(storage, 'customLeds')[0].rgbChannels).toEqual({
      r: { vfTyp: 3, ifTypMa: 350 },
      g: { vfTyp: 3.2, ifTypMa: 300 },
      b: { vfTyp: 3.4, ifTypMa: 250 },
    });
  });

  it('stores a colour chosen from the menu', async () => {
    const { storage } = await startNewLed(REQUIRED_TEXTS);
    await pressButton('Colour, Not set');
    await selectOption('Pink');
    await pressAndSettle('Save');
    expect(readStoredItems(storage, 'customLeds')).toMatchObject([{ colour: 'Pink' }]);
  });

  it('opens the datasheet of a saved copy above the original', async () => {
    const app = await renderApp('/library/10w-white-12v');
    await pressButton('Copy to My LEDs');
    await pressAndSettle('Save');
    expect(screen.getByRole('heading', { name: '10 W white (12 V) (copy)' })).toBeOnTheScreen();

    await pressButton('Back');
    expect(app.getPathname()).toBe('/library/10w-white-12v');
  });

  it('opens a saved copy above the list when a link opened the editor', async () => {
    const app = await renderApp('/led-editor?ledId=5mm-red');
    await pressAndSettle('Save');
    await pressButton('Back');
    expect(app.getPathname()).toBe('/library');
  });

  it('leaves a design’s inputs unchanged when its LED is edited', async () => {
    const { storage } = await renderApp('/led-editor?ledId=custom-1', { storage: createLedStorage() });
    await fillFields({ vfTyp: '3.4' });
    await pressAndSettle('Save');

    expect(readStoredItems(storage, 'customLeds')).toMatchObject([{ vfTyp: 3.4 }]);
    expect(readStoredItems(storage, 'designs')).toEqual([DESIGN]);
  });

  it('accepts a 500th LED and refuses a 501st', async () => {
    const { storage } = await startNewLed(REQUIRED_TEXTS, createLedStorage(499));
    await pressAndSettle('Save');
    await pressButton('Add an LED');

    expect(readStoredItems(storage, 'customLeds')).toHaveLength(500);
    expect(screen.getByText('My LEDs is full')).toBeOnTheScreen();
  });

  it('leads from an unknown ID to the library', async () => {
    const app = await renderApp('/led-editor?ledId=unknown');
    await pressButton('Browse the library');
    expect(app.getPathname()).toBe('/library');
  });
});

describe('leaving the editor', () => {
  it('closes at once when nothing changed', async () => {
    const app = await startNewLed({});
    await pressButton('Close');
    expect(app.getPathname()).toBe('/library');
  });

  it('keeps the typed text when the user cancels a system back action', async () => {
    await startNewLed({ name: 'Torch LED' });
    act(() => router.back());
    await advanceTime();
    await pressAndSettle('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Torch LED');
  });

  it('discards the changes after a confirmation', async () => {
    const app = await startNewLed(REQUIRED_TEXTS);
    await pressButton('Close');
    await pressAndSettle('Discard');

    expect(app.getPathname()).toBe('/library');
    expect(app.storage.values.has('customLeds')).toBe(false);
  });
});

describe('storage failures', () => {
  it('stays open after a failed write and closes when Retry succeeds', async () => {
    const storage = createMemoryStorage({}, { shouldRejectWrite: () => true });
    const app = await startNewLed(REQUIRED_TEXTS, storage);
    await pressAndSettle('Save');
    expect(app.getPathname()).toBe('/led-editor');

    storage.faults = {};
    await pressAndSettle('Retry');
    expect(app.getPathname()).toBe('/library');
    expect(readStoredItems(storage, 'customLeds')).toHaveLength(1);
  });

  it('disables Save when the stored LEDs could not be read', async () => {
    await startNewLed(REQUIRED_TEXTS, createMemoryStorage({}, { shouldRejectRead: () => true }));

    expect(screen.getByText('Could not load your LEDs')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('deleting', () => {
  it('keeps the LED when the confirmation is cancelled', async () => {
    const { storage } = await renderApp('/library/custom-1', { storage: createLedStorage() });
    await pressButton('Delete LED');
    await pressAndSettle('Cancel');
    expect(readStoredItems(storage, 'customLeds')).toHaveLength(1);
  });

  it('returns from the editor to the list', async () => {
    const app = await renderApp('/library/custom-1', { storage: createLedStorage() });
    await pressButton('Edit');
    await deleteOpenLed();
    expect(app.getPathname()).toBe('/library');
  });

  it('nulls ledRef in a design and keeps its inputs', async () => {
    const { storage } = await renderApp('/library/custom-1', { storage: createLedStorage() });
    await deleteOpenLed();
    expect(readStoredItems(storage, 'designs')).toEqual([{ ...DESIGN, ledRef: null }]);
  });

  it('keeps the result of an open calculator that used the LED', async () => {
    await renderApp('/calculator/single?ledRef=custom-1&vs=5', { storage: createLedStorage() });
    await openTab('Library');
    await pressElement(getLedRow('Torch LED'));
    await deleteOpenLed();
    await openTab('Calculate');

    expect(screen.getByTestId('picked-led')).toHaveTextContent(/^Any LED/);
    expect(screen.getByTestId('snapped-resistance')).toHaveTextContent('6.2 Ω');
  });

  it.each([
    ['designs', 0],
    ['customLeds', 1],
  ])(
    'leaves no dangling reference when the app stops before writing %s',
    async (unwrittenKey, expectedLedCount) => {
      const { storage } = await renderApp('/library/custom-1', { storage: createLedStorage() });
      storage.faults = { shouldRejectWrite: (key) => key === unwrittenKey };
      await deleteOpenLed();
      const restartedStorage = createMemoryStorage(Object.fromEntries(storage.values));
      await restartApp('/library', restartedStorage);

      expect(readStoredItems(restartedStorage, 'customLeds')).toHaveLength(expectedLedCount);
      expect(readStoredItems(restartedStorage, 'designs')).toEqual([{ ...DESIGN, ledRef: null }]);
    },
  );
});
