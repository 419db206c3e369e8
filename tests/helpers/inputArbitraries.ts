import { integer, oneof } from 'fast-check';

function createDecimalArbitrary(min, max, decimalCount) {
  const scale = 10 ** decimalCount;
  return integer({ min: min * scale, max: max * scale }).map((scaled) => scaled / scale);
}

// Each covers a field's whole valid range, with extra weight on everyday values.
export const supplyVoltsArbitrary = createDecimalArbitrary(0.5, 60, 1);
export const forwardVoltsArbitrary = oneof(
  createDecimalArbitrary(0.5, 12, 2),
  createDecimalArbitrary(0.5, 4, 1),
);
export const currentMaArbitrary = oneof(
  createDecimalArbitrary(0.1, 3000, 1),
  createDecimalArbitrary(0.1, 30, 1),
);
export const countArbitrary = oneof(integer({ min: 1, max: 50 }), integer({ min: 1, max: 6 }));

/** Converts each value to text, as in a link. */
export function createLinkParams(values) {
  return Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, typeof value === 'object' ? JSON.stringify(value) : String(value)]),
  );
}
