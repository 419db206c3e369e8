import * as v from 'valibot';

import { CALCULATOR_TYPES, type CalculatorType } from '@/constants/circuitTypes';
import { E_SERIES_NAMES, type ESeries } from '@/constants/eSeries';
import { MAX_RESISTOR_OHMS, MIN_RESISTOR_OHMS } from '@/constants/inputLimits';

export interface Settings {
  defaultESeries: ESeries;
  lastCalculator: CalculatorType | null;
  /** The resistances that the user owns, ascending and unique. */
  inventoryOhms: number[];
}

export const DEFAULT_SETTINGS: Settings = { defaultESeries: 'E24', lastCalculator: null, inventoryOhms: [] };

export const defaultESeriesSchema = v.picklist(E_SERIES_NAMES);
export const lastCalculatorSchema = v.nullable(v.picklist(CALCULATOR_TYPES));
export const inventoryValueSchema = v.pipe(
  v.number(),
  v.minValue(MIN_RESISTOR_OHMS),
  v.maxValue(MAX_RESISTOR_OHMS),
);
