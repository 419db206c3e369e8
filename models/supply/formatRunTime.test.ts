import { formatRunTime } from './formatRunTime';

it.each([
  [500, 0.7, 'About 43 minutes'],
  [225, 0.005, 'About 45 hours'],
  [2000, 0.02, 'About 4 days'],
])('formats %d mAh at %d A as %s', (capacityMah, currentAmps, expectedText) => {
  expect(formatRunTime(capacityMah, currentAmps)).toBe(expectedText);
});
