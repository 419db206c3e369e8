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

/** Inputs for each design type that differ from that calculator's opening example. */
export const DESIGN_INPUTS = {
  single: { vs: 9, vf: 1.85, ifMa: 7.3, eSeries: 'E12' },
  series: { vs: 24, vf: 3.1, ifMa: 15, n: 6, eSeries: 'E24' },
  parallel: { vs: 6, vf: 2.1, ifMa: 10, m: 7, parallelMode: 'shared', eSeries: 'E12' },
  matrix: { vs: 14.4, vf: 3.2, ifMa: 20, n: 3, m: 6, supplyPreset: 'car', eSeries: 'E24' },
  rgb: {
    vs: 5,
    rgbConfig: 'commonAnode',
    channels: { r: { vf: 2, ifMa: 20 }, g: { vf: 3.2, ifMa: 10 }, b: { vf: 3.1, ifMa: 0 } },
    eSeries: 'E24',
  },
  array: { vs: 12, vf: 2, ifMa: 20, ledCount: 14, n: 4, eSeries: 'E24' },
};

/** Returns "Design 1" to "Design <count>", each a minute newer than the one before. */
export function createDesignFixtures(count) {
  return Array.from({ length: count }, (_, index) =>
    createDesignFixture({
      id: `design-${index + 1}`,
      name: `Design ${index + 1}`,
      updatedAt: new Date(Date.parse(TIMESTAMP) + index * 60_000).toISOString(),
    }),
  );
}
