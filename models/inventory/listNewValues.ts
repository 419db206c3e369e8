import { MAX_INVENTORY_COUNT } from '@/constants/inputLimits';
import type { ParseResult } from '@/utils/parseDecimal';

/** Returns the distinct `candidateOhms` that `inventoryOhms` lacks, or a message when they exceed its limit. */
export function listNewValues(
  inventoryOhms: readonly number[],
  candidateOhms: readonly number[],
): ParseResult<number[]> {
  const newOhms = [...new Set(candidateOhms)].filter((ohms) => !inventoryOhms.includes(ohms));
  const excessCount = inventoryOhms.length + newOhms.length - MAX_INVENTORY_COUNT;
  if (newOhms.length === 0 || excessCount <= 0) return { isValid: true, value: newOhms };
  return {
    isValid: false,
    message: `Ohmlight keeps up to ${MAX_INVENTORY_COUNT} values. Remove ${excessCount}, then try again.`,
  };
}
