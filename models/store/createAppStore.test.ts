import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { waitForDelay } from '@/dev/standIns/waitForDelay';
import {
  createDesignFixture,
  createDesignFixtures,
  DESIGN_INPUTS,
  encodeItems,
  encodeSettings,
} from '@/tests/helpers/fixtures';

import { createAppStore } from './createAppStore';
import { deleteDesign, upsertDesign } from './designsSlice';
import { saveDesign } from './saveDesign';
import { saveStoredState } from './saveStoredState';

const STORED_DESIGNS = createDesignFixtures(2);
const STORED_TEXT = encodeItems(STORED_DESIGNS);
const NEW_DESIGN = createDesignFixture({ id: 'new', name: 'Torch' });

beforeEach(() => jest.useFakeTimers());

async function launchStore(storage) {
  const store = createAppStore(storage);
  await jest.runAllTimersAsync();
  return store;
}

async function launchAndSave(storage, design = NEW_DESIGN) {
  const store = await launchStore(storage);
  const outcome = await store.dispatch(saveDesign(design));
  await jest.runAllTimersAsync();
  return { store, outcome };
}

async function loadDesignsWithoutFaults(storage) {
  storage.faults = {};
  return (await launchStore(storage)).getState().designs.items;
}

it('stores designs as plain JSON with a format version', async () => {
  const storage = createMemoryStorage();
  await launchAndSave(storage);

  expect(Object.fromEntries(storage.values)).toEqual({
    designs: JSON.stringify({ version: 1, items: [NEW_DESIGN] }),
  });
});

it('writes nothing at launch', async () => {
  const storage = createMemoryStorage({ designs: STORED_TEXT, settings: encodeSettings() });
  const setItem = jest.spyOn(storage, 'setItem');
  await launchStore(storage);

  expect(setItem).not.toHaveBeenCalled();
});

it('keeps the stored designs after a rejected read', async () => {
  const storage = createMemoryStorage({ designs: STORED_TEXT }, { shouldRejectRead: () => true });
  const store = await launchStore(storage);
  store.dispatch(upsertDesign(NEW_DESIGN));
  await store.dispatch(saveStoredState('designs'));

  expect(await loadDesignsWithoutFaults(storage)).toEqual(STORED_DESIGNS);
});

it('keeps the stored designs and a new one after a read that takes 10 s', async () => {
  const storage = createMemoryStorage({ designs: STORED_TEXT }, { readDelayMs: 10_000 });
  void createAppStore(storage).dispatch(saveDesign(NEW_DESIGN));
  await jest.runAllTimersAsync();

  expect(await loadDesignsWithoutFaults(storage)).toEqual([...STORED_DESIGNS, NEW_DESIGN]);
});

it.each([
  ['truncated JSON', STORED_TEXT.slice(0, -20)],
  ['an empty string', ''],
  ['a JSON array', JSON.stringify(STORED_DESIGNS)],
  ['JSON null', 'null'],
  ['items of the wrong type', '{"version":1,"items":{"0":1}}'],
  ['one bad record', encodeItems([...STORED_DESIGNS, { id: 7 }])],
  ['a repeated ID', encodeItems([createDesignFixture(), createDesignFixture({ name: 'Other' })])],
])('copies %s to a backup key unchanged', async (_, text) => {
  const storage = createMemoryStorage({ designs: text });
  await launchAndSave(storage);

  expect(storage.values.get('designs.backup.1')).toBe(text);
});

it('loads the valid records on both sides of a bad one', async () => {
  const badRecord = createDesignFixture({ id: 'bad', inputs: { vs: 'five' } });
  const storage = createMemoryStorage({
    designs: encodeItems([STORED_DESIGNS[0], badRecord, STORED_DESIGNS[1]]),
  });

  expect(await loadDesignsWithoutFaults(storage)).toEqual(STORED_DESIGNS);
});

it('keeps an earlier backup when the value is damaged again', async () => {
  const storage = createMemoryStorage({ designs: '{second', 'designs.backup.1': '{first' });
  await launchStore(storage);

  expect(Object.fromEntries(storage.values)).toMatchObject({
    'designs.backup.1': '{first',
    'designs.backup.2': '{second',
  });
});

it('leaves damaged text in place when its backup cannot be written', async () => {
  const storage = createMemoryStorage(
    { designs: '{damaged' },
    { shouldRejectWrite: (key) => key.includes('backup') },
  );
  await launchAndSave(storage);

  expect(storage.values.get('designs')).toBe('{damaged');
});

it('never overwrites a value from a newer format version', async () => {
  const newerText = JSON.stringify({ version: 2, records: STORED_DESIGNS });
  const storage = createMemoryStorage({ designs: newerText });
  await launchAndSave(storage);

  expect(storage.values.get('designs')).toBe(newerText);
});

it('stores the design when a rejected write is retried', async () => {
  const storage = createMemoryStorage({ designs: STORED_TEXT }, { shouldRejectWrite: () => true });
  const { store } = await launchAndSave(storage);
  storage.faults = {};
  await store.dispatch(saveStoredState('designs'));

  expect(await loadDesignsWithoutFaults(storage)).toEqual([...STORED_DESIGNS, NEW_DESIGN]);
});

it('stores the final state of 100 rapid saves and deletes when writes take varying times', async () => {
  const storage = createMemoryStorage();
  const writeValue = storage.setItem;
  storage.setItem = (key, value) => waitForDelay(value.length % 17).then(() => writeValue(key, value));
  const store = await launchStore(storage);
  const designs = createDesignFixtures(100);

  for (const [index, design] of designs.entries()) {
    void store.dispatch(saveDesign(design));
    await jest.advanceTimersByTimeAsync(1);
    if (index % 2 === 1) store.dispatch(deleteDesign(design.id));
  }
  await jest.runAllTimersAsync();

  expect(await loadDesignsWithoutFaults(storage)).toEqual(designs.filter((_, index) => index % 2 === 0));
});

it('refuses to write a value above 1.5 MB', async () => {
  const storage = createMemoryStorage({ designs: STORED_TEXT });
  const { store } = await launchAndSave(storage, { ...NEW_DESIGN, name: 'Ω'.repeat(800_000) });

  expect(store.getState().storageStatus.designs.write).toBe('tooLarge');
  expect(storage.values.get('designs')).toBe(STORED_TEXT);
});

describe('with 2,000 designs', () => {
  const largestInputs = { ...DESIGN_INPUTS.rgb, supplyPreset: 'raspberry-pi-pin' };
  const designs = createDesignFixtures(2000).map((design) => ({
    ...design,
    id: design.id.padEnd(36, '-'),
    name: '灯'.repeat(60),
    type: 'rgb',
    ledRef: '5mm-rgb-common-cathode',
    inputs: largestInputs,
  }));

  it('refuses another design', async () => {
    const { outcome } = await launchAndSave(createMemoryStorage({ designs: encodeItems(designs) }));

    expect(outcome).toBe('limitReached');
  });

  it('stores an update', async () => {
    const storage = createMemoryStorage({ designs: encodeItems(designs) });
    await launchAndSave(storage, { ...designs[0], name: 'Updated' });

    expect((await loadDesignsWithoutFaults(storage))[0].name).toBe('Updated');
  });
});

it('keeps the valid settings beside an invalid one', async () => {
  const store = await launchStore(
    createMemoryStorage({
      settings: encodeSettings({ defaultESeries: 'E48', inventoryOhms: [220, 'x', 100] }),
    }),
  );

  expect(store.getState().settings).toMatchObject({ defaultESeries: 'E24', inventoryOhms: [100, 220] });
});
