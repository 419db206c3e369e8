import { calculateBranchLoad } from '@/models/circuit/calculateBranch';
import type { LedDie } from '@/models/led/ledDie';
import { roundUpToRating } from '@/models/resistor/powerRating';
import { STANDARD_OHMS } from '@/models/resistor/standardValues';
import { isAtLeast } from '@/utils/isAtLeast';

import { getBranchDie, solveCorner, type BranchContext, type CornerPoint } from './solveCorner';

export interface ResistorChoice {
  ohms: number;
  ratingWatts: number;
}

export type Verdict =
  | { level: 'withinLimits' }
  | {
      /** `littleMargin`: only the stacked worst case exceeds a limit. `overLimit`: typical parts do at maximum supply. */
      level: 'littleMargin' | 'overLimit';
      exceededLimit: 'current' | 'power';
      /** The operating point that exceeds the limit. */
      point: CornerPoint;
      /** Null when no standard resistor is within limits. */
      remedy: ResistorChoice | null;
    };

export interface RealWorldCheck {
  resistor: ResistorChoice;
  die: LedDie;
  /** The current from the specification's formula, which assumes a constant Vf. */
  formulaAmps: number;
  lowest: CornerPoint;
  expected: CornerPoint;
  highest: CornerPoint;
  /** Both are null when ifMax is unknown or LEDs share a resistor. */
  limitAmps: number | null;
  verdict: Verdict | null;
}

function findExceededLimit(
  point: CornerPoint,
  limitAmps: number,
  ratingWatts: number,
): 'current' | 'power' | null {
  if (!isAtLeast(limitAmps, point.currentAmps)) return 'current';
  return isAtLeast(ratingWatts, point.resistorWatts) ? null : 'power';
}

/** Finds the smallest standard resistor, or for the same resistor the smallest rating, that is within limits. */
function findRemedy(
  context: BranchContext,
  ohms: number,
  highest: CornerPoint,
  limitAmps: number,
): ResistorChoice | null {
  if (isAtLeast(limitAmps, highest.currentAmps))
    return { ohms, ratingWatts: roundUpToRating(highest.resistorWatts) };

  const { inputs } = context.branch;
  // The resistor's voltage rises as the current falls, so no smaller value can be within the limit.
  const minOhms = (ohms * highest.currentAmps) / limitAmps;
  const safeOhms = STANDARD_OHMS[inputs.eSeries].find(
    (candidateOhms) =>
      isAtLeast(candidateOhms, minOhms) &&
      isAtLeast(limitAmps, solveCorner(context, candidateOhms, 'highest').currentAmps),
  );
  if (safeOhms === undefined) return null;

  const worstCaseRatingWatts = roundUpToRating(solveCorner(context, safeOhms, 'highest').resistorWatts);
  return {
    ohms: safeOhms,
    ratingWatts: Math.max(calculateBranchLoad(inputs, safeOhms).ratingWatts, worstCaseRatingWatts),
  };
}

function decideVerdict(
  context: BranchContext,
  resistor: ResistorChoice,
  highest: CornerPoint,
  limitAmps: number,
): Verdict {
  const worstCaseLimit = findExceededLimit(highest, limitAmps, resistor.ratingWatts);
  if (worstCaseLimit === null) return { level: 'withinLimits' };

  const remedy = findRemedy(context, resistor.ohms, highest, limitAmps);
  const typical = solveCorner(context, resistor.ohms, 'typicalAtMaxSupply');
  const typicalLimit = findExceededLimit(typical, limitAmps, resistor.ratingWatts);
  return typicalLimit === null
    ? { level: 'littleMargin', exceededLimit: worstCaseLimit, point: highest, remedy }
    : { level: 'overLimit', exceededLimit: typicalLimit, point: typical, remedy };
}

/** Checks the branch with a resistor of `ohms`. `ratingWatts` defaults to the suggested rating for it. */
export function checkRealWorld(
  context: BranchContext,
  ohms = context.branch.snappedOhms,
  ratingWatts?: number,
): RealWorldCheck {
  const { inputs } = context.branch;
  const load = calculateBranchLoad(inputs, ohms);
  const resistor = { ohms, ratingWatts: ratingWatts ?? load.ratingWatts };
  const die = getBranchDie(inputs, context.led);
  const highest = solveCorner(context, ohms, 'highest');
  // The model assumes equal sharing, so it cannot bound one LED's current behind a shared resistor.
  const limitAmps = inputs.isResistorShared ? null : die.maxAmps;

  return {
    resistor,
    die,
    formulaAmps: load.ledCurrentAmps,
    lowest: solveCorner(context, ohms, 'lowest'),
    expected: solveCorner(context, ohms, 'expected'),
    highest,
    limitAmps,
    verdict: limitAmps === null ? null : decideVerdict(context, resistor, highest, limitAmps),
  };
}
