import * as v from 'valibot';

import type { NumberLimits } from '@/constants/inputLimits';

export const nonEmptyStringSchema = v.pipe(v.string(), v.nonEmpty());

export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

export function createNumberSchema({ min, max, isInteger }: NumberLimits): v.GenericSchema<number> {
  const rangeSchema = v.pipe(v.number(), v.minValue(min), v.maxValue(max));
  return isInteger ? v.pipe(rangeSchema, v.integer()) : rangeSchema;
}

/** Returns null when `text` is not JSON or does not match `schema`. */
export function parseJson<Output>(text: string, schema: v.GenericSchema<unknown, Output>): Output | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : null;
}
