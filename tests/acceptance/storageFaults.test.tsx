import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { blockWritesAfterFailedRead } from '@/models/persistence/blockWritesAfterFailedRead';
import { createManifestStorage } from '@/tests/helpers/createManifestStorage';
import { createDesignFixture, encodeItems, readStoredItems } from '@/tests/helpers/fixtures';
import { advanceTime, openLink, openTab, pressButton, renderApp } from '@/tests/helpers/renderApp';
import { saveDesignAs } from '@/tests/helpers/saveDesignAs';

function renderWithFaults(url, faults) {
  return renderApp(url, {
    storage: createMemoryStorage({ designs: encodeItems([createDesignFixture()]) }, faults),
  });
}

describe('a rejected read', () => {
  const faults = { shouldRejectRead: () => true };

  it('makes Saved ask for a restart', async () => {
    await renderWithFaults('/saved', faults);

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not load your saved designs.*Restart the app/);
  });

  it('makes Save ask for a restart', async () => {
    await renderWithFaults('/calculator/single', faults);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not load your saved designs.*Restart the app/);
  });
});

describe('a read that takes 10 s', () => {
  const faults = { readDelayMs: 10_000 };

  it('does not delay the calculator', async () => {
    await renderWithFaults('/calculator/single?vs=9', faults);

    expect(screen.getByTestId('snapped-resistance')).toHaveTextContent('360 Ω');
  });

  it('makes Save wait, then adds to the stored designs', async () => {
    const { storage } = await renderWithFaults('/calculator/single', faults);
    await saveDesignAs('Torch');
    expect(screen.getByText('Saving…')).toBeOnTheScreen();

    await advanceTime(10_000);
    expect(readStoredItems(storage, 'designs')).toMatchObject([{ name: 'Desk lamp' }, { name: 'Torch' }]);
  });
});

describe('a rejected write', () => {
  async function saveWithRejectedWrite() {
    const { storage } = await renderWithFaults('/calculator/single', { shouldRejectWrite: () => true });
    await saveDesignAs('Torch');
    return storage;
  }

  it('shows "Could not save" instead of "Saved"', async () => {
    await saveWithRejectedWrite();

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.queryByTestId('saved-notice')).toBeNull();
  });

  it('keeps the design in the list', async () => {
    await saveWithRejectedWrite();
    await openTab('Saved');

    expect(screen.getByText('Torch')).toBeOnTheScreen();
  });

  it('shows "Saved" once Retry succeeds', async () => {
    const storage = await saveWithRejectedWrite();
    storage.faults = {};
    await pressButton('Retry');

    expect(screen.getByTestId('saved-notice')).toBeOnTheScreen();
  });
});

describe('a rejected read of designs on iOS', () => {
  const storedText = encodeItems([createDesignFixture()]);

  // Opening a calculator writes `lastCalculator` to the settings key.
  async function openCalculator() {
    const storedValues = new Map([['designs', storedText]]);
    const storage = blockWritesAfterFailedRead(createManifestStorage(storedValues, 'designs'));
    await renderApp('/calculator/single', { storage });
    return storedValues;
  }

  it('keeps the designs when another key changes', async () => {
    const storedValues = await openCalculator();

    expect(storedValues.get('designs')).toBe(storedText);
  });

  it('makes the screen of the other key ask for a restart instead of Retry', async () => {
    await openCalculator();
    await openLink('/settings');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save.*Restart the app/);
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
