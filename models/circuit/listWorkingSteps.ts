import { describeRating, POWER_SAFETY_FACTOR } from '@/models/resistor/powerRating';
import { formatExactResistance } from '@/models/resistor/standardValues';
import { formatEnteredQuantity, formatPercent, formatQuantity } from '@/utils/formatQuantity';

import { countStringsPerResistor, type SolvedBranch } from './calculateBranch';
import type { Circuit } from './calculateCircuit';

interface WorkingStep {
  title: string;
  formula: string;
}

/** Formats as `3 × 2 V`, or `2 V` when `count` is 1. */
function formatMultiple(count: number, quantity: string): string {
  return count === 1 ? quantity : `${count} × ${quantity}`;
}

function formatVoltageDifference({ inputs }: SolvedBranch): string {
  const ledVoltage = formatMultiple(inputs.seriesCount, formatEnteredQuantity(inputs.forwardVolts, 'V'));
  return `${formatEnteredQuantity(inputs.supplyVolts, 'V')} − ${ledVoltage}`;
}

function formatOhmsLaw(voltage: string, { inputs, exactOhms }: SolvedBranch): string {
  const stringCount = countStringsPerResistor(inputs);
  const current = formatMultiple(stringCount, formatEnteredQuantity(inputs.targetCurrentAmps, 'A'));
  return `${voltage} ÷ ${stringCount === 1 ? current : `(${current})`} = ${formatExactResistance(exactOhms, inputs.eSeries)}`;
}

/** Formats as `(5 V − 2 V) ÷ 20 mA = 150 Ω`. */
export function formatResistanceFormula(branch: SolvedBranch): string {
  return formatOhmsLaw(`(${formatVoltageDifference(branch)})`, branch);
}

function listCircuitSteps({
  solvedBranches,
  supplyVolts,
  totalCurrentAmps,
  efficiency,
}: Circuit): WorkingStep[] {
  const supplyWatts = supplyVolts * totalCurrentAmps;
  const efficiencyStep = {
    title: 'Efficiency: LED power over supply power',
    formula: `${formatQuantity(supplyWatts * efficiency, 'W')} ÷ ${formatQuantity(supplyWatts, 'W')} = ${formatPercent(efficiency)}`,
  };
  if (solvedBranches.length === 1 && solvedBranches[0]?.inputs.stringCount === 1) return [efficiencyStep];

  const currents = solvedBranches.map(({ inputs, load }) =>
    formatMultiple(inputs.stringCount, formatQuantity(load.ledCurrentAmps, 'A')),
  );
  return [
    {
      title: 'Add up the branch currents',
      formula: `${currents.join(' + ')} = ${formatQuantity(totalCurrentAmps, 'A')}`,
    },
    efficiencyStep,
  ];
}

/** Lists each step from the inputs to the outputs, with the user's numbers. */
export function listWorkingSteps(branch: SolvedBranch, circuit: Circuit): WorkingStep[] {
  const { inputs, load } = branch;
  const resistorVoltage = formatEnteredQuantity(load.resistorVolts, 'V');
  const resistance = formatQuantity(branch.snappedOhms, 'Ω');
  const resistorCurrent = formatQuantity(load.resistorCurrentAmps, 'A');
  const ledCurrent = formatQuantity(load.ledCurrentAmps, 'A');
  const resistorPower = formatQuantity(load.resistorWatts, 'W');
  const requiredPower = formatQuantity(POWER_SAFETY_FACTOR * load.resistorWatts, 'W');
  const sharingSteps = inputs.isResistorShared
    ? [
        {
          title: 'Current in each LED, if they share equally',
          formula: `${resistorCurrent} ÷ ${inputs.stringCount} = ${ledCurrent}`,
        },
      ]
    : [];

  return [
    {
      title: 'Voltage left for the resistor',
      formula: `${formatVoltageDifference(branch)} = ${resistorVoltage}`,
    },
    { title: 'Ohm’s law: R = V ÷ I', formula: formatOhmsLaw(resistorVoltage, branch) },
    {
      title: `First ${inputs.eSeries} value at or above it`,
      formula: `${formatExactResistance(branch.exactOhms, inputs.eSeries)} → ${resistance}`,
    },
    {
      title: 'Current with that resistor: I = V ÷ R',
      formula: `${resistorVoltage} ÷ ${resistance} = ${resistorCurrent}`,
    },
    ...sharingSteps,
    {
      title: 'Heat in the resistor: P = I² × R',
      formula: `(${resistorCurrent})² × ${resistance} = ${resistorPower}`,
    },
    {
      title: 'Rating: at least twice the heat',
      formula: `${POWER_SAFETY_FACTOR} × ${resistorPower} = ${requiredPower} → ${describeRating(load.ratingWatts)}`,
    },
    {
      title: 'Power in one LED: P = V × I',
      formula: `${formatEnteredQuantity(inputs.forwardVolts, 'V')} × ${ledCurrent} = ${formatQuantity(load.ledWatts, 'W')}`,
    },
    ...listCircuitSteps(circuit),
  ];
}
