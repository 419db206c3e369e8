import clamp from 'lodash/clamp';

import { getTypicalAmps } from '@/models/led/ledDie';
import type { Led } from '@/models/led/ledSchema';

import type { Circuit } from './calculateCircuit';

/** Mixes an RGB circuit's entered currents into `#RRGGBB`. A channel whose supply is too low stays dark. */
export function calculatePreviewColor(circuit: Circuit, led: Led | null): string {
  const hexPairs = circuit.branches.map(({ status, inputs }) => {
    const currentAmps = status === 'supplyTooLow' ? 0 : inputs.targetCurrentAmps;
    const intensity = clamp(currentAmps / getTypicalAmps(led, inputs.channel), 0, 1);
    return Math.round(intensity * 255)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${hexPairs.join('').toUpperCase()}`;
}
