import * as fc from 'fast-check';

import { getReadPct } from '@/models/lessons/readingProgress';

import { progressSlice, recordProgress } from './progressSlice';

function recordAll(records) {
  return records.map((record) => recordProgress(record)).reduce(progressSlice.reducer, { items: [] }).items;
}

describe('recordProgress', () => {
  it('keeps the highest readPct of a lesson, in any order of records', () => {
    const recordArbitrary = fc.record({ lessonId: fc.integer({ min: 1, max: 3 }), readPct: fc.nat(100) });
    fc.assert(
      fc.property(fc.array(recordArbitrary), (records) => {
        const readPcts = records.filter(({ lessonId }) => lessonId === 1).map(({ readPct }) => readPct);
        expect(getReadPct(recordAll(records), 1)).toBe(Math.max(0, ...readPcts));
      }),
    );
  });

  it('moves a lesson to the end of items when it advances', () => {
    const items = recordAll([
      { lessonId: 1, readPct: 10 },
      { lessonId: 2, readPct: 10 },
      { lessonId: 1, readPct: 20 },
    ]);

    expect(items.map(({ lessonId }) => lessonId)).toEqual([2, 1]);
  });

  it('stores no item for readPct 0', () => {
    expect(recordAll([{ lessonId: 1, readPct: 0 }])).toEqual([]);
  });
});
