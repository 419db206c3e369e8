import type { RealWorldCheck } from './checkRealWorld';

// The scale extends past the largest mark, so that the mark's label fits inside the gauge.
const SCALE_MARGIN = 1.2;

/** Positions along the gauge, from 0 at no current to 1 at the end of the scale. */
interface GaugeLayout {
  lowest: number;
  expected: number;
  highest: number;
  limit: number | null;
}

export function layOutGauge({ lowest, expected, highest, limitAmps }: RealWorldCheck): GaugeLayout {
  const fullScaleAmps = Math.max(highest.currentAmps, limitAmps ?? 0) * SCALE_MARGIN;
  return {
    lowest: lowest.currentAmps / fullScaleAmps,
    expected: expected.currentAmps / fullScaleAmps,
    highest: highest.currentAmps / fullScaleAmps,
    limit: limitAmps === null ? null : limitAmps / fullScaleAmps,
  };
}
