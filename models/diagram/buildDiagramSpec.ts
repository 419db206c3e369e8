import { RGB_CHANNELS, type RgbChannel } from '@/constants/circuitTypes';
import type { Calculation } from '@/models/calculator/evaluateForm';
import { parseField } from '@/models/calculator/fields';
import { getTopology } from '@/models/calculator/parseCircuitInputs';
import type { Branch } from '@/models/circuit/calculateBranch';
import { calculatePreviewColor } from '@/models/circuit/calculatePreviewColor';
import { getTypicalAmps } from '@/models/led/ledDie';
import { CHANNEL_COLORS, estimateLedLight, getLedLight, type LedLight } from '@/models/led/ledLight';

import type { DiagramSpec, StringGroup } from './diagramTypes';

function getLight({ form, led }: Calculation, channel?: RgbChannel): LedLight {
  if (channel) return { color: CHANNEL_COLORS[channel] };
  return led ? getLedLight(led) : estimateLedLight(form.lastValidValues.forwardVolts);
}

function buildBranchGroup(calculation: Calculation, branch: Branch): StringGroup {
  const { stringCount, seriesCount, channel, forwardVolts } = branch.inputs;
  const drive =
    branch.status === 'solved'
      ? {
          resistorOhms: branch.snappedOhms,
          resistorVolts: branch.load.resistorVolts,
          forwardVolts,
          currentAmps: branch.load.ledCurrentAmps,
          typicalAmps: getTypicalAmps(calculation.led, channel),
        }
      : null;
  return { stringCount, seriesCount, channel, light: getLight(calculation, channel), drive };
}

/** With an invalid field, the circuit is unlit and has the last valid counts, so it keeps its height. */
function buildUnlitGroups(calculation: Calculation): StringGroup[] {
  const { type, lastValidValues } = calculation.form;
  const { seriesCount, stringCount } = lastValidValues;
  const channels = type === 'rgb' ? RGB_CHANNELS : [undefined];
  return channels.map((channel) => ({
    seriesCount,
    stringCount,
    channel,
    light: getLight(calculation, channel),
    drive: null,
  }));
}

export function buildDiagramSpec(calculation: Calculation): DiagramSpec {
  const { form, circuit, led } = calculation;
  const supply = parseField('supplyVolts', form.texts.supplyVolts);
  const spec = {
    topology: getTopology(form),
    supplyVolts: supply.isValid ? supply.value : null,
    groups:
      circuit?.branches.map((branch) => buildBranchGroup(calculation, branch)) ??
      buildUnlitGroups(calculation),
  };
  if (form.type !== 'rgb') return spec;
  return { ...spec, previewColor: circuit ? calculatePreviewColor(circuit, led) : '#000000' };
}
