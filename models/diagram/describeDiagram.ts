import { RGB_CHANNEL_NAMES } from '@/constants/circuitTypes';
import type { Topology } from '@/models/circuit/calculateCircuit';
import { formatCount, formatQuantity } from '@/utils/formatQuantity';

import type { DiagramSpec, StringGroup } from './diagramTypes';

const RGB_PREFIXES: Partial<Record<Topology, string>> = {
  rgbCommonCathode: 'a common-cathode RGB LED: ',
  rgbCommonAnode: 'a common-anode RGB LED: ',
};

function describeLoad({ channel, seriesCount, stringCount, light }: StringGroup, topology: Topology): string {
  const noun = light.invisibleBand ? `${light.invisibleBand} LED` : 'LED';
  if (channel) return RGB_CHANNEL_NAMES[channel].toLowerCase();
  if (topology === 'single') return `one ${noun}`;
  if (topology === 'series') return `${formatCount(seriesCount, noun)} in series`;
  if (topology === 'matrix')
    return `${formatCount(stringCount, 'string')} of ${formatCount(seriesCount, noun)}`;
  return `${formatCount(stringCount, noun)} in parallel`;
}

function describeGroup(group: StringGroup, topology: Topology): string {
  const load = describeLoad(group, topology);
  if (group.drive === null) return `${load}, unlit`;

  const resistor = `${formatQuantity(group.drive.resistorOhms, 'Ω')} resistor`;
  const current = formatQuantity(group.drive.currentAmps, 'A');
  if (topology === 'parallelShared') return `${load} through one shared ${resistor} at ${current} each`;
  return `${load}${group.stringCount > 1 ? ', each' : ''} through a ${resistor} at ${current}`;
}

/** Returns one sentence for screen readers. */
export function describeDiagram({ topology, supplyVolts, groups, previewColor }: DiagramSpec): string {
  const supply = supplyVolts === null ? 'the supply' : `a ${formatQuantity(supplyVolts, 'V')} supply`;
  const loads = groups.map((group) => describeGroup(group, topology)).join('; ');
  const preview = previewColor ? `; mixed colour ${previewColor}` : '';
  return `Circuit diagram: ${supply} feeds ${RGB_PREFIXES[topology] ?? ''}${loads}${preview}.`;
}
