/** A resistance of `significand × 10^exponent` ohms. Both numbers are integers. */
export interface ResistorDigits {
  significand: number;
  exponent: number;
}

/** Parses decimal notation because `47 * 0.1` evaluates to 4.7000000000000002. */
export function composeResistance({ significand, exponent }: ResistorDigits): number {
  return Number(`${significand}e${exponent}`);
}

/** The exact inverse of `composeResistance`. Returns null when `ohms` needs more than `digitCount` digits. */
export function decomposeResistance(ohms: number, digitCount: number): ResistorDigits | null {
  const [mantissa = '', power = ''] = ohms.toExponential(digitCount - 1).split('e');
  const digits = { significand: Number(mantissa.replace('.', '')), exponent: Number(power) - digitCount + 1 };
  return composeResistance(digits) === ohms ? digits : null;
}
