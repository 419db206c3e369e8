import * as v from 'valibot';

import { designSchema, type Design } from '@/models/design/designSchema';
import { customLedSchema, type CustomLed } from '@/models/led/ledSchema';
import { lessonProgressSchema, type LessonProgress } from '@/models/lessons/progressSchema';
import {
  DEFAULT_SETTINGS,
  defaultESeriesSchema,
  inventoryValueSchema,
  lastCalculatorSchema,
  type Settings,
} from '@/models/settings/settingsSchema';

interface Decoded<State> {
  state: State;
  /** False when `state` omits part of the stored value. */
  isComplete: boolean;
}

/** Extracts the valid part of one key's parsed JSON object. */
export type Decoder<State> = (stored: Record<string, unknown>) => Decoded<State>;

/** Validates records one by one. Of several records with one ID, the last is kept. */
function decodeItems<Item>(
  records: unknown,
  schema: v.GenericSchema<unknown, Item>,
  getId: (item: Item) => string | number,
): Decoded<{ items: Item[] }> {
  if (!Array.isArray(records)) return { state: { items: [] }, isComplete: false };

  const itemsById = new Map<string | number, Item>();
  for (const record of records) {
    const result = v.safeParse(schema, record);
    if (result.success) itemsById.set(getId(result.output), result.output);
  }
  return { state: { items: [...itemsById.values()] }, isComplete: itemsById.size === records.length };
}

export const decodeDesigns: Decoder<{ items: Design[] }> = ({ items }) =>
  decodeItems(items, designSchema, ({ id }) => id);

export const decodeCustomLeds: Decoder<{ items: CustomLed[] }> = ({ items }) =>
  decodeItems(items, customLedSchema, ({ id }) => id);

export const decodeProgress: Decoder<{ items: LessonProgress[] }> = ({ items }) =>
  decodeItems(items, lessonProgressSchema, ({ lessonId }) => lessonId);

/** An absent setting takes its default. An invalid setting takes its default and makes the result incomplete. */
export const decodeSettings: Decoder<Settings> = (stored) => {
  const values = { ...DEFAULT_SETTINGS, ...stored };
  const eSeries = v.safeParse(defaultESeriesSchema, values.defaultESeries);
  const lastCalculator = v.safeParse(lastCalculatorSchema, values.lastCalculator);
  const inventory = decodeItems(values.inventoryOhms, inventoryValueSchema, (ohms) => ohms);
  return {
    state: {
      defaultESeries: eSeries.success ? eSeries.output : DEFAULT_SETTINGS.defaultESeries,
      lastCalculator: lastCalculator.success ? lastCalculator.output : DEFAULT_SETTINGS.lastCalculator,
      inventoryOhms: inventory.state.items.sort((first, second) => first - second),
    },
    isComplete: eSeries.success && lastCalculator.success && inventory.isComplete,
  };
};
