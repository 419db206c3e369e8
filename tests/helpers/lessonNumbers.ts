import { calculateBranchLoad } from '@/models/circuit/calculateBranch';
import { deriveExample, solveExample } from '@/models/lessons/lessonExample';
import { checkRealWorld } from '@/models/realWorld/checkRealWorld';
import { formatRating } from '@/models/resistor/powerRating';
import { formatNumber, formatPercent, formatQuantity } from '@/utils/formatQuantity';

/**
 * Runs the calculator on `example` with `overrides`, and formats its outputs as the lessons print them.
 * `trialOhms` replaces the snapped resistor in the currents and powers.
 */
export function formatExample(example, overrides = {}, trialOhms = undefined) {
  const context = solveExample(deriveExample(example, overrides));
  const { inputs, exactOhms, snappedOhms } = context.branch;
  const load = calculateBranchLoad(inputs, trialOhms ?? snappedOhms);
  const { lowest, highest } = checkRealWorld(context);
  const stringVoltage = formatQuantity(inputs.seriesCount * inputs.forwardVolts, 'V');
  const voltageDifference = `${formatQuantity(inputs.supplyVolts, 'V')} − ${stringVoltage}`;
  const resistorVoltage = formatQuantity(load.resistorVolts, 'V');
  const exact = formatQuantity(exactOhms, 'Ω');
  const division = `÷ ${formatNumber(inputs.targetCurrentAmps)} A = ${exact}`;
  const current = formatQuantity(load.ledCurrentAmps, 'A');
  const resistorPower = formatQuantity(load.resistorWatts, 'W');

  return {
    load,
    stringVoltage,
    resistorVoltage,
    exact,
    snapped: formatQuantity(snappedOhms, 'Ω'),
    current,
    totalCurrent: formatQuantity(context.circuit.totalCurrentAmps, 'A'),
    resistorPower,
    ledPower: formatQuantity(load.ledWatts, 'W'),
    rating: formatRating(load.ratingWatts),
    efficiency: formatPercent(context.circuit.efficiency),
    lowestMa: Math.round(1000 * lowest.currentAmps),
    highestMa: Math.round(1000 * highest.currentAmps),
    headroomFormula: `${voltageDifference} = ${resistorVoltage}`,
    ohmsLawFormula: `${resistorVoltage} ${division}`,
    resistanceFormula: `(${voltageDifference}) ${division}`,
    powerFormula: `${resistorVoltage} × ${current} = ${resistorPower}`,
  };
}
