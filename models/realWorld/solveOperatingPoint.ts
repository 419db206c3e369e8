import {
  calculateDiodeConductance,
  calculateDiodeCurrent,
  calculateDiodeVoltage,
  type DiodeCurve,
} from '@/models/led/shockley';

// Convergence is quadratic, so the error after a step of this size is about 1e-11 V.
const TOLERANCE_VOLTS = 1e-6;
const MAX_ITERATION_COUNT = 100;

/** `stringCount` identical strings, each with `stringOhms` in series with `seriesCount` LEDs. */
export interface StringLoad {
  curve: DiodeCurve;
  seriesCount: number;
  stringCount: number;
  stringOhms: number;
}

export interface Source {
  supplyVolts: number;
  /** Carries the total current of the loads. */
  sourceOhms: number;
}

export interface OperatingPoint {
  /** Through each string. */
  currentAmps: number;
  /** Across each LED. */
  ledVolts: number;
  sourceDropVolts: number;
}

/** Newton's method. It converges monotonically when the residual is convex and increasing and `startVolts` is above its root. */
function findRootVolts(
  startVolts: number,
  evaluate: (volts: number) => { residual: number; slope: number },
): number {
  let volts = startVolts;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const { residual, slope } = evaluate(volts);
    const stepVolts = residual / slope;
    volts -= stepVolts;
    if (Math.abs(stepVolts) < TOLERANCE_VOLTS) break;
  }
  return volts;
}

function solveLedVolts({ curve, seriesCount, stringOhms }: StringLoad, terminalVolts: number): number {
  // Neither the LEDs nor the resistor can take more than terminalVolts.
  const upperBoundVolts = Math.min(
    terminalVolts / seriesCount,
    calculateDiodeVoltage(curve, terminalVolts / stringOhms),
  );
  return findRootVolts(upperBoundVolts, (ledVolts) => {
    const amps = calculateDiodeCurrent(curve, ledVolts);
    return {
      residual: seriesCount * ledVolts + stringOhms * amps - terminalVolts,
      slope: seriesCount + stringOhms * calculateDiodeConductance(curve, amps),
    };
  });
}

function solveTerminalVolts({ supplyVolts, sourceOhms }: Source, loads: readonly StringLoad[]): number {
  if (sourceOhms === 0) return supplyVolts;

  return findRootVolts(supplyVolts, (terminalVolts) => {
    let totalAmps = 0;
    let totalSiemens = 0;
    for (const load of loads) {
      const amps = calculateDiodeCurrent(load.curve, solveLedVolts(load, terminalVolts));
      const dynamicOhms = load.stringOhms + load.seriesCount / calculateDiodeConductance(load.curve, amps);
      totalAmps += load.stringCount * amps;
      totalSiemens += load.stringCount / dynamicOhms;
    }
    return {
      residual: terminalVolts + sourceOhms * totalAmps - supplyVolts,
      slope: 1 + sourceOhms * totalSiemens,
    };
  });
}

/** Intersects the load line of `load` with its Shockley curve. `otherLoads` draw from the same source. */
export function solveOperatingPoint(
  source: Source,
  load: StringLoad,
  otherLoads: readonly StringLoad[] = [],
): OperatingPoint {
  const terminalVolts = solveTerminalVolts(source, [load, ...otherLoads]);
  const ledVolts = solveLedVolts(load, terminalVolts);
  return {
    currentAmps: Math.max(0, calculateDiodeCurrent(load.curve, ledVolts)),
    ledVolts,
    sourceDropVolts: source.supplyVolts - terminalVolts,
  };
}
