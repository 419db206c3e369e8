export const SUPPLY_GROUPS = ['pin', 'adapter', 'battery', 'car'] as const;
export type SupplyGroup = (typeof SUPPLY_GROUPS)[number];

export interface SupplyPreset {
  /** Stored in designs; never rename. */
  id: string;
  group: SupplyGroup;
  name: string;
  /** The voltage that the resistor is sized for. */
  volts: number;
  minVolts: number;
  maxVolts: number;
  sourceOhms: number;
  limitMa?: number;
  capacityMah?: number;
  explanation: string;
}

type VoltageRange = Pick<SupplyPreset, 'volts' | 'minVolts' | 'maxVolts'>;

const RANGE_5_V: VoltageRange = { volts: 5, minVolts: 4.75, maxVolts: 5.25 };
const RANGE_3_3_V: VoltageRange = { volts: 3.3, minVolts: 3.201, maxVolts: 3.399 };

function createPinPreset(
  id: string,
  name: string,
  range: VoltageRange,
  limitMa: number,
  condition = '',
): SupplyPreset {
  const explanation = `A pin gives ${range.volts} V and up to ${limitMa} mA${condition}.`;
  return { id, group: 'pin', name, ...range, sourceOhms: 30, limitMa, explanation };
}

function createAdapterPreset(volts: number): SupplyPreset {
  return {
    id: `adapter-${volts}v`,
    group: 'adapter',
    name: `${volts} V regulated adapter`,
    volts,
    minVolts: volts * 0.95,
    maxVolts: volts * 1.05,
    sourceOhms: 0,
    explanation: `A regulated adapter stays within 5% of ${volts} V.`,
  };
}

function createAaPreset(cellCount: number, volts: number): SupplyPreset {
  return {
    id: `aa-${cellCount}`,
    group: 'battery',
    name: `${cellCount} × AA`,
    volts,
    minVolts: 1.1 * cellCount,
    maxVolts: volts,
    sourceOhms: 0.2 * cellCount,
    limitMa: 1000,
    capacityMah: 2000,
    explanation: 'Sized for fresh cells, which give 1.6 V each.',
  };
}

export const SUPPLY_PRESETS: readonly SupplyPreset[] = [
  createPinPreset('uno-r3-pin', 'Arduino Uno R3 or Nano pin', RANGE_5_V, 20),
  createPinPreset('uno-r4-pin', 'Arduino Uno R4 pin', RANGE_5_V, 8),
  createPinPreset('esp32-pin', 'ESP32 pin', RANGE_3_3_V, 20),
  createPinPreset('esp8266-pin', 'ESP8266 pin', RANGE_3_3_V, 12),
  createPinPreset(
    'raspberry-pi-pin',
    'Raspberry Pi pin',
    RANGE_3_3_V,
    8,
    ' at a Pi 4’s highest drive setting',
  ),
  createPinPreset('pico-pin', 'Raspberry Pi Pico pin', RANGE_3_3_V, 12, ' at the highest drive setting'),
  createPinPreset('microbit-pin', 'micro:bit pin', { volts: 3.3, minVolts: 3, maxVolts: 3.4 }, 5),
  {
    id: 'usb',
    group: 'adapter',
    name: 'USB',
    ...RANGE_5_V,
    sourceOhms: 0,
    limitMa: 500,
    explanation: 'A standard port gives 5 V and up to 500 mA.',
  },
  createAdapterPreset(12),
  createAdapterPreset(24),
  createAaPreset(2, 3.2),
  createAaPreset(3, 4.8),
  createAaPreset(4, 6.4),
  {
    id: 'battery-9v',
    group: 'battery',
    name: '9 V battery',
    volts: 9.6,
    minVolts: 6.6,
    maxVolts: 9.6,
    sourceOhms: 2,
    limitMa: 200,
    capacityMah: 500,
    explanation: 'Sized for a fresh battery, which gives 9.6 V.',
  },
  {
    id: 'cr2032',
    group: 'battery',
    name: 'CR2032 coin cell',
    volts: 3.2,
    minVolts: 2.5,
    maxVolts: 3.2,
    sourceOhms: 20,
    limitMa: 5,
    capacityMah: 225,
    explanation: 'Sized for a fresh cell, which gives 3.2 V and only about 5 mA.',
  },
  {
    id: 'li-ion',
    group: 'battery',
    name: 'Li-ion cell',
    volts: 4.2,
    minVolts: 3.3,
    maxVolts: 4.2,
    sourceOhms: 0.1,
    capacityMah: 2500,
    explanation: 'Sized for a full charge: a “3.7 V” cell starts at 4.2 V.',
  },
  {
    id: 'car',
    group: 'car',
    name: 'Car, engine running',
    volts: 14.4,
    minVolts: 11.8,
    maxVolts: 14.8,
    sourceOhms: 0,
    explanation: 'Sized for 14.4 V, which a “12 V” car reaches while it charges.',
  },
];
