import ledRecords from '@/assets/leds.json';

import type { CustomLed, Led, LedPart } from './ledSchema';

// catalog.test.ts validates the records against ledPartSchema, so launch does not.
export const LED_CATALOG = ledRecords as readonly LedPart[];

const PARTS_BY_ID = new Map(LED_CATALOG.map((part) => [part.id, part]));

/** Looks `ledId` up in the catalog, then in `customLeds`. */
export function findLed(ledId: string | null, customLeds: readonly CustomLed[]): Led | null {
  if (ledId === null) return null;
  return PARTS_BY_ID.get(ledId) ?? customLeds.find(({ id }) => id === ledId) ?? null;
}

/** For IDs that the source code names. Throws when the catalog lacks `partId`. */
export function getCatalogPart(partId: string): LedPart {
  const part = PARTS_BY_ID.get(partId);
  if (part === undefined) throw new RangeError(`partId must be a catalog ID; received ${partId}`);
  return part;
}
