import { CIRCUIT_LABELS } from '@/constants/circuitTypes';
import { describeResistorOrder } from '@/models/calculator/describeResult';
import type { Calculation } from '@/models/calculator/evaluateForm';
import { listWarnings } from '@/models/calculator/listWarnings';
import type { SolvedBranch } from '@/models/circuit/calculateBranch';
import { countLeds, isRgbTopology, type Circuit, type Topology } from '@/models/circuit/calculateCircuit';
import { getBranchName } from '@/models/circuit/getBranchName';
import { describeStrings } from '@/models/circuit/planArrayLayouts';
import type { Led } from '@/models/led/ledSchema';
import { BAND_COUNTS, encodeColorBands, formatBandColors } from '@/models/resistor/colorCode';
import { formatEnteredQuantity, formatQuantity } from '@/utils/formatQuantity';

const WIRING_TEXTS: Record<Topology, string> = {
  single: 'Supply + to the resistor, the resistor to the LED’s anode, and its cathode to supply −.',
  series: 'One chain from supply + to supply −: the resistor and every LED, each with its anode towards +.',
  parallelPerLed:
    'For each LED: supply + to its own resistor, the resistor to its anode, and its cathode to supply −.',
  parallelShared: 'Supply + to the resistor, the resistor to every anode, and every cathode to supply −.',
  matrix:
    'Each string runs from supply + through its own resistor and its LEDs, anodes towards +, to supply −.',
  rgbCommonCathode:
    'Supply + through each resistor to that colour’s pin. The common cathode goes to supply − (GND).',
  rgbCommonAnode:
    'The common anode goes to supply +. Each colour’s pin goes through its resistor to supply − (GND).',
};

function describeLedOrder(circuit: Circuit, led: Led | null): string {
  return `${countLeds(circuit)} × ${isRgbTopology(circuit.topology) ? 'RGB LED' : 'LED'}${led ? ` (${led.name})` : ''}`;
}

function listBandLines({ snappedOhms }: SolvedBranch): string[] {
  return BAND_COUNTS.map((bandCount) => {
    const colors = (encodeColorBands(snappedOhms, bandCount) ?? []).map(({ color }) => color);
    return `  ${bandCount}-band: ${formatBandColors(colors)}`;
  });
}

/** Returns a plain-text note to build from, or null when the circuit has no complete result. */
export function formatBuildNote(calculation: Calculation, designName?: string): string | null {
  const { form, circuit, led, preset } = calculation;
  if (!circuit?.isBuildable) return null;

  const formatSuffix = ({ inputs }: SolvedBranch): string =>
    circuit.branches.length > 1 ? ` (${getBranchName(inputs).toLowerCase()})` : '';
  const warnings = listWarnings(calculation).map(({ title, message }) => `- ${title}. ${message}`);

  const sections = [
    [
      designName ?? CIRCUIT_LABELS[form.type].title,
      `Supply: ${formatEnteredQuantity(circuit.supplyVolts, 'V')}${preset ? ` (${preset.name})` : ''}`,
    ],
    [
      'Parts',
      `- ${describeLedOrder(circuit, led)}`,
      ...circuit.solvedBranches.flatMap((branch) => [
        `- ${describeResistorOrder(branch)}${formatSuffix(branch)}`,
        ...listBandLines(branch),
      ]),
    ],
    [
      'Wiring',
      ...(circuit.topology === 'matrix' ? [`${describeStrings(circuit)}.`] : []),
      WIRING_TEXTS[circuit.topology],
    ],
    [
      'Current',
      ...circuit.solvedBranches.map(
        (branch) =>
          `- ${formatQuantity(branch.load.ledCurrentAmps, 'A')} per LED at ${formatEnteredQuantity(branch.inputs.forwardVolts, 'V')}${formatSuffix(branch)}`,
      ),
      `- ${formatQuantity(circuit.totalCurrentAmps, 'A')} in total`,
    ],
    ...(warnings.length > 0 ? [['Warnings', ...warnings]] : []),
    ['Calculated with Ohmlight'],
  ];
  return sections.map((lines) => lines.join('\n')).join('\n\n');
}
