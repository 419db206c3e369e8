const TIMESTAMP = '2027-01-09T12:00:00.000Z';

export function createDesignFixture(overrides = {}) {
  return {
    id: 'design-1',
    name: 'Desk lamp',
    type: 'single',
    ledRef: null,
    inputs: { vs: 5, vf: 2, ifMa: 20, eSeries: 'E24' },
    resultSnappedOhm: 150,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createCustomLedFixture(overrides = {}) {
  return {
    id: 'custom-1',
    name: 'Torch LED',
    vfTyp: 3,
    ifTypMa: 350,
    category: null,
    package: null,
    packageFamily: null,
    colour: null,
    wavelengthNm: null,
    colourTemperatureK: null,
    vfMin: null,
    vfMax: null,
    ifMaxMa: null,
    ifPeakMa: null,
    pdMaxMw: null,
    viewingAngleDeg: null,
    intensity: null,
    isRgb: false,
    rgbChannels: null,
    commonPin: null,
    ideality: null,
    polarity: null,
    notes: null,
    custom: true,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Returns the stored text of `designs`, `customLeds` or `progress`. */
export function encodeItems(items) {
  return JSON.stringify({ version: 1, items });
}

export function encodeSettings(overrides = {}) {
  return JSON.stringify({
    version: 1,
    defaultESeries: 'E24',
    lastCalculator: null,
    inventoryOhms: [],
    ...overrides,
  });
}

export function readStoredItems(storage, key) {
  return JSON.parse(storage.values.get(key)).items;
}
