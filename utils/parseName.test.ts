import { parseName } from './parseName';

it('counts an emoji sequence as one character', () => {
  expect(parseName('👩‍🔧'.repeat(60)).isValid).toBe(true);
});

it('rejects one character with thousands of combining marks', () => {
  expect(parseName(`a${'\u0301'.repeat(5000)}`).isValid).toBe(false);
});
