import { createCustomLedFixture } from '@/tests/helpers/fixtures';

import { estimateIdeality, getLedDie } from './ledDie';

it.each([
  [1.3, 2.8],
  [1.7, 4.2],
  [2.6, 8.5],
  [9.6, 25.5],
])('estimates the ideality of a %d V LED as %d', (forwardVolts, expectedIdeality) => {
  expect(estimateIdeality(forwardVolts)).toBe(expectedIdeality);
});

it('derives the missing figures of a custom LED from its typical point', () => {
  expect(getLedDie(createCustomLedFixture({ vfTyp: 3 }))).toMatchObject({
    minVolts: 2.8,
    maxVolts: 3.2,
    ideality: 8.5,
    maxAmps: null,
  });
});
