import type { GraphType } from '@/constants/graphTypes';
import { isLedStrip } from '@/models/led/ledCompatibility';
import type { Led } from '@/models/led/ledSchema';

export type GraphField = 'minSupplyVolts' | 'maxSupplyVolts' | 'supplyVolts';

/** The text of each field, exactly as typed. */
export type GraphTexts = Record<GraphField, string>;

export const EXAMPLE_GRAPH_TEXTS: GraphTexts = {
  minSupplyVolts: '1',
  maxSupplyVolts: '12',
  supplyVolts: '5',
};

const FIELDS_BY_GRAPH_TYPE: Record<GraphType, readonly GraphField[]> = {
  currentVoltage: [],
  resistanceSupply: ['minSupplyVolts', 'maxSupplyVolts'],
  powerCurrent: ['supplyVolts'],
};

/** A strip has no graph, so it has no parameters. */
export function listGraphFields(type: GraphType, led: Led): readonly GraphField[] {
  return isLedStrip(led) ? [] : FIELDS_BY_GRAPH_TYPE[type];
}
