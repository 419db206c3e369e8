import { describeRating, roundUpToRating } from './powerRating';

it.each([
  [0.125, '1/8 W'],
  [0.126, '1/4 W'],
  [5, '5 W'],
  [5.001, 'Needs at least 5.1 W'],
  [5.8, 'Needs at least 5.8 W'],
  [123.4, 'Needs at least 124 W'],
])('describes a requirement of %d W as %s', (watts, expectedText) => {
  expect(describeRating(roundUpToRating(watts))).toBe(expectedText);
});
