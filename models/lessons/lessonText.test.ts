import { countWords, parseCalculationSteps } from './lessonText';

describe('countWords', () => {
  it('excludes Markdown syntax', () => {
    expect(countWords('## Four bands\n\n| Red | 2 |\n| --- | --- |\n> - **gold**')).toBe(5);
  });
});

describe('parseCalculationSteps', () => {
  it('splits a line at its title and its last operator', () => {
    expect(parseCalculationSteps('Rating: 2 × 248 mW = 496 mW → 1/2 W\n')).toEqual([
      { title: 'Rating', expression: '2 × 248 mW = 496 mW → ', result: '1/2 W' },
    ]);
  });

  it('accepts a line without a title', () => {
    expect(parseCalculationSteps('5 V − 2 V = 3 V')).toEqual([{ expression: '5 V − 2 V = ', result: '3 V' }]);
  });

  it('throws for a line without a result', () => {
    expect(() => parseCalculationSteps('5 V − 2 V')).toThrow('received "5 V − 2 V"');
  });
});
