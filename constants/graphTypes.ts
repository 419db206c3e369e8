export const GRAPH_TYPES = ['currentVoltage', 'resistanceSupply', 'powerCurrent'] as const;
export type GraphType = (typeof GRAPH_TYPES)[number];

export const GRAPH_LABELS: Record<GraphType, { title: string; subtitle: string }> = {
  currentVoltage: { title: 'I–V curve', subtitle: 'How current climbs with voltage' },
  resistanceSupply: { title: 'R vs Vs', subtitle: 'The resistor for each supply voltage' },
  powerCurrent: { title: 'Power vs I', subtitle: 'Resistor and LED power at each current' },
};

export const DEFAULT_GRAPH_LED_ID = '5mm-red';
