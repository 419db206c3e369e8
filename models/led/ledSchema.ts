import * as v from 'valibot';

import { CURRENT_MA_LIMITS, FORWARD_VOLTS_LIMITS } from '@/constants/inputLimits';
import { LED_CATEGORIES, PACKAGE_FAMILIES } from '@/constants/ledCategories';
import { createNumberSchema, nonEmptyStringSchema, timestampSchema } from '@/utils/schemas';

const positiveNumberSchema = v.pipe(v.number(), v.finite(), v.gtValue(0));

const typicalPointSchema = v.object({
  vfTyp: createNumberSchema(FORWARD_VOLTS_LIMITS),
  ifTypMa: createNumberSchema(CURRENT_MA_LIMITS),
});

/** A custom LED needs a name, vfTyp and ifTypMa. Its other fields may be null. */
const ledEntries = {
  id: nonEmptyStringSchema,
  name: nonEmptyStringSchema,
  ...typicalPointSchema.entries,
  category: v.nullable(v.picklist(LED_CATEGORIES)),
  package: v.nullable(v.string()),
  packageFamily: v.nullable(v.picklist(PACKAGE_FAMILIES)),
  colour: v.nullable(v.string()),
  wavelengthNm: v.nullable(positiveNumberSchema),
  colourTemperatureK: v.nullable(positiveNumberSchema),
  vfMin: v.nullable(positiveNumberSchema),
  vfMax: v.nullable(positiveNumberSchema),
  ifMaxMa: v.nullable(positiveNumberSchema),
  ifPeakMa: v.nullable(positiveNumberSchema),
  pdMaxMw: v.nullable(positiveNumberSchema),
  viewingAngleDeg: v.nullable(positiveNumberSchema),
  intensity: v.nullable(v.string()),
  isRgb: v.boolean(),
  rgbChannels: v.nullable(v.object({ r: typicalPointSchema, g: typicalPointSchema, b: typicalPointSchema })),
  commonPin: v.nullable(v.picklist(['cathode', 'anode'])),
  ideality: v.nullable(positiveNumberSchema),
  polarity: v.nullable(v.string()),
  notes: v.nullable(v.string()),
};

export const customLedSchema = v.object({
  ...ledEntries,
  custom: v.literal(true),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const ledPartSchema = v.object({
  ...ledEntries,
  category: v.picklist(LED_CATEGORIES),
  package: nonEmptyStringSchema,
  packageFamily: v.picklist(PACKAGE_FAMILIES),
  colour: nonEmptyStringSchema,
  vfMin: positiveNumberSchema,
  vfMax: positiveNumberSchema,
  ifMaxMa: positiveNumberSchema,
  pdMaxMw: positiveNumberSchema,
  intensity: nonEmptyStringSchema,
  ideality: positiveNumberSchema,
  polarity: nonEmptyStringSchema,
  notes: nonEmptyStringSchema,
  referenceParts: v.array(nonEmptyStringSchema),
  strip: v.nullable(
    v.object({
      supplyVolts: positiveNumberSchema,
      ledsPerMetre: positiveNumberSchema,
      maPerMetre: positiveNumberSchema,
    }),
  ),
});

export type LedPart = v.InferOutput<typeof ledPartSchema>;
export type CustomLed = v.InferOutput<typeof customLedSchema>;
export type Led = LedPart | CustomLed;
