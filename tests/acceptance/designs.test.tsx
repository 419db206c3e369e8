import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import {
  createDesignFixture,
  createDesignFixtures,
  DESIGN_INPUTS,
  encodeItems,
  readStoredItems,
} from '@/tests/helpers/fixtures';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
} from '@/tests/helpers/renderApp';
import { saveDesignAs } from '@/tests/helpers/saveDesignAs';

const EMPTY_TEXT = 'No saved designs yet — save one from any calculator';

function renderSaved(designs) {
  return renderApp('/saved', { storage: createMemoryStorage({ designs: encodeItems(designs) }) });
}

// Jest has no layout for Swipeable to measure, so this fires its release event. designs.spec.ts swipes for real.
async function swipeRow(name) {
  fireEvent(screen.getByText(name), 'swipeableWillOpen', 'left');
  await advanceTime();
}

async function performRowAction(actionName) {
  fireEvent(screen.getByTestId('design-row'), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

it('check 8: saves, reopens and deletes a design', async () => {
  await renderApp('/calculator/single?vs=9');
  await saveDesignAs('Desk lamp');
  await enterText('supply-voltage-input', '24');

  await openTab('Saved');
  await pressButton(/^Desk lamp, 360 Ω, Single/);
  expect(screen.getByTestId('supply-voltage-input')).toHaveDisplayValue('9');

  await pressButton('Back');
  await swipeRow('Desk lamp');
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

describe('Save', () => {
  it('suggests a name from the LED and the supply', async () => {
    await renderApp('/calculator/series?ledRef=5mm-red');
    await pressButton('Save');

    expect(screen.getByTestId('design-name-input')).toHaveDisplayValue('3 × 5 mm red on 12 V');
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(61), 'Use at most 60 characters. This name has 61.'],
  ])('rejects the name %j', async (name, message) => {
    await renderApp('/calculator/single');
    await saveDesignAs(name);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it.each(['💡 Lamp 👩‍🔧', `"It's" \\ on`, '<b>**bold**</b>', 'مصباح المكتب'])(
    'shows the name %s unchanged after a restart',
    async (name) => {
      const { storage } = await renderApp('/calculator/single');
      await saveDesignAs(name);
      await restartApp('/saved', storage);

      expect(screen.getByText(name)).toBeOnTheScreen();
    },
  );

  it('saves once on a double tap', async () => {
    const { storage } = await renderApp('/calculator/single');
    await pressButton('Save');
    const confirmButton = screen.getByTestId('dialog-confirm-button');
    act(() => {
      fireEvent.press(confirmButton);
      fireEvent.press(confirmButton);
    });
    await advanceTime();

    expect(readStoredItems(storage, 'designs')).toHaveLength(1);
  });

  it('stores the last keystroke of a burst that the debounce still holds', async () => {
    const { storage } = await renderApp('/calculator/single');
    fireEvent.changeText(screen.getByTestId('supply-voltage-input'), '4');
    fireEvent.changeText(screen.getByTestId('supply-voltage-input'), '48');
    await saveDesignAs('Burst');

    expect(readStoredItems(storage, 'designs')).toMatchObject([
      { inputs: { vs: 48 }, resultSnappedOhm: 2400 },
    ]);
  });

  it('refuses a design beyond the limit of 2,000', async () => {
    await renderApp('/calculator/single', {
      storage: createMemoryStorage({ designs: encodeItems(createDesignFixtures(2000)) }),
    });
    await pressButton('Save');

    expect(screen.getByText('No room for another design')).toBeOnTheScreen();
    expect(screen.getByTestId('dialog-confirm-button')).toBeDisabled();
  });
});

describe('a reopened design', () => {
  async function editReopenedDesign() {
    const { storage } = await renderSaved([createDesignFixture()]);
    await pressElement(screen.getByTestId('design-row'));
    await enterText('supply-voltage-input', '12');
    await pressButton('Save');
    return storage;
  }

  it('is replaced by Update', async () => {
    const storage = await editReopenedDesign();
    await pressButton('Update');

    expect(readStoredItems(storage, 'designs')).toMatchObject([{ id: 'design-1', inputs: { vs: 12 } }]);
  });

  it('is kept by Save as new', async () => {
    const storage = await editReopenedDesign();
    await pressButton('Save as new');

    expect(readStoredItems(storage, 'designs')).toMatchObject([
      { inputs: { vs: 5 } },
      { inputs: { vs: 12 } },
    ]);
  });

  it('opens the planner with its layout when it is an array', async () => {
    await renderSaved([createDesignFixture({ type: 'array', inputs: DESIGN_INPUTS.array })]);
    await pressElement(screen.getByTestId('design-row'));

    expect(screen.getByRole('heading', { name: '3 strings of 4, 1 string of 2' })).toBeOnTheScreen();
  });
});

describe('the Saved list', () => {
  it('lists the newest design first', async () => {
    await renderSaved(createDesignFixtures(3));

    expect(screen.getAllByTestId('design-row')[0]).toHaveTextContent(/Design 3/);
  });

  it('shows the resistor of each RGB channel', async () => {
    await renderSaved([createDesignFixture({ type: 'rgb', inputs: DESIGN_INPUTS.rgb })]);

    expect(screen.getByTestId('design-row')).toHaveTextContent(/150 Ω180 Ω—/);
  });

  it('restores a deleted design on Undo', async () => {
    const { storage } = await renderSaved([createDesignFixture()]);
    await swipeRow('Desk lamp');
    await pressButton('Undo');

    expect(readStoredItems(storage, 'designs')).toEqual([createDesignFixture()]);
  });

  it('renames a design after a long press', async () => {
    const { storage } = await renderSaved([createDesignFixture()]);
    act(() => fireGestureHandler(getByGestureTestId('rename-design-1')));
    await enterText('design-name-input', ' Bench light ');
    await pressButton('Rename');

    expect(readStoredItems(storage, 'designs')).toMatchObject([{ name: 'Bench light' }]);
  });

  it('deletes through the screen-reader action', async () => {
    await renderSaved([createDesignFixture()]);
    await performRowAction('delete');

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  it('opens the rename dialog through the screen-reader action', async () => {
    await renderSaved([createDesignFixture()]);
    await performRowAction('rename');

    expect(screen.getByText('Rename design')).toBeOnTheScreen();
  });

  it('has no search box while it is short', async () => {
    await renderSaved(createDesignFixtures(3));

    expect(screen.queryByTestId('design-search-input')).toBeNull();
  });

  it('filters a long list by name', async () => {
    await renderSaved(createDesignFixtures(20));
    await enterText('design-search-input', '17 DESIGN');

    expect(screen.getByTestId('design-row')).toHaveTextContent(/Design 17/);
  });
});

describe('Share', () => {
  it('passes the build note to the system share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
    await renderApp('/calculator/matrix');
    await pressButton('Share');

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('4 × 120 Ω, 1/8 W or higher') });
  });

  it('reports a share sheet that fails to open', async () => {
    jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('Share.share rejected by the test'));
    await renderApp('/calculator/single');
    await pressButton('Share');

    expect(screen.getByText('Could not share')).toBeOnTheScreen();
  });
});
