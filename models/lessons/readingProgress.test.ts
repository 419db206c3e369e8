import * as fc from 'fast-check';

import { calculateReadPct, calculateResumeOffset } from './readingProgress';

// The lesson ends at offset 2000, where the footer enters the viewport.
const createMetrics = (overrides) => ({ offset: 0, viewportHeight: 700, contentHeight: 2860, ...overrides });

describe('calculateReadPct', () => {
  it.each([
    ['an overscroll at the top', -40, 0],
    ['the middle', 1000, 50],
    ['1 pt before the end', 1999, 99],
    ['the end', 2000, 100],
    ['an overscroll at the bottom', 2300, 100],
  ])('maps %s (offset %d) to %d', (_description, offset, expectedReadPct) => {
    expect(calculateReadPct(createMetrics({ offset }))).toBe(expectedReadPct);
  });

  it('returns 100 when the content fits the viewport', () => {
    expect(calculateReadPct(createMetrics({ contentHeight: 600 }))).toBe(100);
  });

  it.each(['contentHeight', 'viewportHeight'])('returns 0 while %s is unmeasured', (name) => {
    expect(calculateReadPct(createMetrics({ offset: 1000, [name]: 0 }))).toBe(0);
  });
});

describe('calculateResumeOffset', () => {
  it('returns 0 for a finished lesson', () => {
    expect(calculateResumeOffset(100, createMetrics())).toBe(0);
  });

  it('returns an offset that maps back to readPct, so reopening does not advance the progress', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 99 }),
        fc.integer({ min: 1200, max: 12_000 }),
        (readPct, contentHeight) => {
          const offset = Math.round(calculateResumeOffset(readPct, createMetrics({ contentHeight })));
          expect(calculateReadPct(createMetrics({ contentHeight, offset }))).toBe(readPct);
        },
      ),
    );
  });
});
