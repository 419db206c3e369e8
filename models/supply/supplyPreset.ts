import { SUPPLY_PRESETS, type SupplyPreset } from '@/constants/supplyPresets';
import { isRgbTopology, type Topology } from '@/models/circuit/calculateCircuit';

export function findSupplyPreset(presetId: string | null): SupplyPreset | null {
  return SUPPLY_PRESETS.find(({ id }) => id === presetId) ?? null;
}

/** On a microcontroller each RGB channel has its own pin, with its own current limit and source resistance. */
export function hasPinPerChannel(preset: SupplyPreset | null, topology: Topology): boolean {
  return preset?.group === 'pin' && isRgbTopology(topology);
}
