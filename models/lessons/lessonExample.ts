import { evaluateExample } from '@/models/calculator/evaluateExample';
import { buildDiagramSpec } from '@/models/diagram/buildDiagramSpec';
import type { DiagramSpec } from '@/models/diagram/diagramTypes';
import type { BranchContext } from '@/models/realWorld/solveCorner';

import type { LessonExample } from './lessonTypes';

export function deriveExample(
  { type, params }: LessonExample,
  overrides: Partial<LessonExample['params']>,
): LessonExample {
  return { type, params: { ...params, ...overrides } };
}

export function buildExampleDiagram({ type, params }: LessonExample): DiagramSpec {
  return buildDiagramSpec(evaluateExample(type, params));
}

/** Returns the first solved branch of `example`. Throws when it has none. */
export function solveExample(example: LessonExample): BranchContext {
  const { circuit, led, preset } = evaluateExample(example.type, example.params);
  const branch = circuit?.solvedBranches[0];
  if (!circuit || !branch)
    throw new RangeError(`example must have a solved branch; received ${JSON.stringify(example)}`);
  return { branch, circuit, led, preset };
}
