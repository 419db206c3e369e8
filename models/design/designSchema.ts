import * as v from 'valibot';

import { PARALLEL_MODES, RGB_CONFIGS } from '@/constants/circuitTypes';
import { E_SERIES_NAMES } from '@/constants/eSeries';
import {
  ARRAY_LED_COUNT_LIMITS,
  COUNT_LIMITS,
  CURRENT_MA_LIMITS,
  FORWARD_VOLTS_LIMITS,
  MAX_RESISTOR_OHMS,
  MIN_RESISTOR_OHMS,
  SUPPLY_VOLTS_LIMITS,
} from '@/constants/inputLimits';
import { createNumberSchema, nonEmptyStringSchema, timestampSchema } from '@/utils/schemas';

const vf = createNumberSchema(FORWARD_VOLTS_LIMITS);
const ifMa = createNumberSchema(CURRENT_MA_LIMITS);
const count = createNumberSchema(COUNT_LIMITS);
const channel = v.object({ vf, ifMa: v.union([v.literal(0), ifMa]) });

const supplyEntries = {
  vs: createNumberSchema(SUPPLY_VOLTS_LIMITS),
  supplyPreset: v.optional(v.string()),
  eSeries: v.picklist(E_SERIES_NAMES),
};
const singleEntries = { ...supplyEntries, vf, ifMa };

const recordEntries = {
  id: nonEmptyStringSchema,
  name: nonEmptyStringSchema,
  ledRef: v.nullable(v.string()),
  resultSnappedOhm: createNumberSchema({ min: MIN_RESISTOR_OHMS, max: MAX_RESISTOR_OHMS, unit: 'Ω' }),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

/** `inputs` holds the inputs of the design's `type` and no others. */
export const designSchema = v.variant('type', [
  v.object({ ...recordEntries, type: v.literal('single'), inputs: v.object(singleEntries) }),
  v.object({ ...recordEntries, type: v.literal('series'), inputs: v.object({ ...singleEntries, n: count }) }),
  v.object({
    ...recordEntries,
    type: v.literal('parallel'),
    inputs: v.object({ ...singleEntries, m: count, parallelMode: v.picklist(PARALLEL_MODES) }),
  }),
  v.object({
    ...recordEntries,
    type: v.literal('matrix'),
    inputs: v.object({ ...singleEntries, n: count, m: count }),
  }),
  v.object({
    ...recordEntries,
    type: v.literal('rgb'),
    inputs: v.object({
      ...supplyEntries,
      rgbConfig: v.picklist(RGB_CONFIGS),
      channels: v.object({ r: channel, g: channel, b: channel }),
    }),
  }),
  v.object({
    ...recordEntries,
    type: v.literal('array'),
    inputs: v.object({ ...singleEntries, ledCount: createNumberSchema(ARRAY_LED_COUNT_LIMITS), n: count }),
  }),
]);

export type Design = v.InferOutput<typeof designSchema>;
