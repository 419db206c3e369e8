// Relative tolerance: (4.2 - 3) / 0.01 evaluates to 120.00000000000001.
const RELATIVE_TOLERANCE = 1e-9;

/** `value >= threshold`, ignoring floating-point error. Every threshold comparison uses this function. */
export function isAtLeast(value: number, threshold: number): boolean {
  return value >= threshold - Math.abs(threshold) * RELATIVE_TOLERANCE;
}

export function isApproximatelyEqual(first: number, second: number): boolean {
  return isAtLeast(first, second) && isAtLeast(second, first);
}
