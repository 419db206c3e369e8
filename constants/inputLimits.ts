export interface NumberLimits {
  min: number;
  max: number;
  /** Empty for a count. */
  unit: string;
  isInteger?: boolean;
}

export const SUPPLY_VOLTS_LIMITS: NumberLimits = { min: 0.5, max: 60, unit: 'V' };
export const FORWARD_VOLTS_LIMITS: NumberLimits = { min: 0.5, max: 12, unit: 'V' };
export const CURRENT_MA_LIMITS: NumberLimits = { min: 0.1, max: 3000, unit: 'mA' };
export const COUNT_LIMITS: NumberLimits = { min: 1, max: 50, unit: '', isInteger: true };
export const ARRAY_LED_COUNT_LIMITS: NumberLimits = { min: 1, max: 2500, unit: '', isInteger: true };

export const MIN_RESISTOR_OHMS = 1;
export const MAX_RESISTOR_OHMS = 10_000_000;

export const MAX_NAME_LENGTH = 60;
export const MAX_DESIGN_COUNT = 2000;
export const MAX_CUSTOM_LED_COUNT = 500;
export const MAX_INVENTORY_COUNT = 300;
