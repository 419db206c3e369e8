import { runInNewContext } from 'node:vm';

import { evaluateExample } from '@/models/calculator/evaluateExample';
import { listWarnings } from '@/models/calculator/listWarnings';
import { checkRealWorld } from '@/models/realWorld/checkRealWorld';

import { LESSONS } from './lessons';
import { countWords, parseCalculationSteps } from './lessonText';

/** Evaluates text such as `(5 V − 2 V) ÷ 20 mA` in base units. */
function evaluateQuantityExpression(text) {
  const unitlessText = text.replace(/ m[AW]/g, 'e-3').replace(/ (°C\/W|°C|[VAWΩ])/g, '');
  return runInNewContext(unitlessText.replaceAll('−', '-').replaceAll('×', '*').replaceAll('÷', '/'));
}

it('numbers the ten lessons from 1 in course order', () => {
  expect(LESSONS.map(({ id }) => id)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

describe.each(LESSONS)('lesson $id', ({ markdown, figures, cover, example }) => {
  it('has 450 to 800 words', () => {
    expect(countWords(markdown)).toBeGreaterThanOrEqual(450);
    expect(countWords(markdown)).toBeLessThanOrEqual(800);
  });

  it('has at least two figures', () => {
    expect(Object.keys(figures).length).toBeGreaterThanOrEqual(2);
  });

  it('refers to each figure ID once, with a caption, and to no other', () => {
    const figureIds = [...markdown.matchAll(/^!\[.+\]\((.+)\)$/gm)].map(([, figureId]) => figureId);

    expect(figureIds).toEqual(Object.keys(figures));
  });

  it.each([
    ['worked example', /^## Worked example: /gm],
    ['common mistake', /^> ### /gm],
    ['"Try it" link', /^\[.+\]\(try-it\)$/gm],
  ])('has one %s', (_description, pattern) => {
    expect(markdown.match(pattern)).toHaveLength(1);
  });

  it('prints equations that hold within the rounding of three digits', () => {
    const equations = [...markdown.matchAll(/~~~([^~]+)~~~/g)]
      .flatMap(([, fenceContent]) => parseCalculationSteps(fenceContent))
      .map(({ expression, result }) => (expression + result).replace(/ → .+/, '').split(' = '))
      .filter((sides) => sides.length === 2);

    expect(equations).not.toEqual([]);
    for (const [left, right] of equations) {
      expect(evaluateQuantityExpression(left) / evaluateQuantityExpression(right)).toBeCloseTo(1, 2);
    }
  });

  it('uses only valid links to buildable circuits', () => {
    const examples = [example, ...[cover, ...Object.values(figures)].flatMap((spec) => spec.example ?? [])];

    for (const { type, params } of examples) {
      expect(evaluateExample(type, params)).toMatchObject({
        form: { linkErrors: [] },
        circuit: { isBuildable: true },
      });
    }
  });

  it('has an example that raises no warning', () => {
    expect(listWarnings(evaluateExample(example.type, example.params))).toEqual([]);
  });

  it('has an example that passes the real-world check', () => {
    const { circuit, led, preset } = evaluateExample(example.type, example.params);

    for (const branch of circuit.solvedBranches) {
      expect(checkRealWorld({ branch, circuit, led, preset }).verdict).toEqual({ level: 'withinLimits' });
    }
  });
});
