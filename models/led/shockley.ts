const THERMAL_VOLTS = 0.02585;

// Math.exp overflows above 709. The cap applies only beyond 1e130 times the typical current.
const MAX_EXPONENT = 300;

/**
 * The Shockley curve I = Is·(e^(V/(η·Vt)) − 1) through (typicalVolts, typicalAmps).
 * The functions evaluate it relative to that point, because Is itself can underflow.
 */
export interface DiodeCurve {
  typicalVolts: number;
  typicalAmps: number;
  ideality: number;
}

export function calculateDiodeCurrent(curve: DiodeCurve, volts: number): number {
  const slopeVolts = curve.ideality * THERMAL_VOLTS;
  const zeroBiasTerm = Math.exp(-curve.typicalVolts / slopeVolts);
  const exponent = Math.min((volts - curve.typicalVolts) / slopeVolts, MAX_EXPONENT);
  return (curve.typicalAmps * (Math.exp(exponent) - zeroBiasTerm)) / (1 - zeroBiasTerm);
}

/** The inverse of `calculateDiodeCurrent`, for `amps` ≥ 0. */
export function calculateDiodeVoltage(curve: DiodeCurve, amps: number): number {
  const slopeVolts = curve.ideality * THERMAL_VOLTS;
  const zeroBiasTerm = Math.exp(-curve.typicalVolts / slopeVolts);
  const relativeCurrent = (amps / curve.typicalAmps) * (1 - zeroBiasTerm) + zeroBiasTerm;
  return Math.max(0, curve.typicalVolts + slopeVolts * Math.log(relativeCurrent));
}

/** Returns dI/dV in siemens at a current of `amps`. */
export function calculateDiodeConductance(curve: DiodeCurve, amps: number): number {
  const slopeVolts = curve.ideality * THERMAL_VOLTS;
  const saturationAmps = curve.typicalAmps / Math.expm1(curve.typicalVolts / slopeVolts);
  return (amps + saturationAmps) / slopeVolts;
}
