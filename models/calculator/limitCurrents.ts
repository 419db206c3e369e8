import type { ESeries } from '@/constants/eSeries';
import { CURRENT_MA_LIMITS } from '@/constants/inputLimits';
import type { SupplyPreset } from '@/constants/supplyPresets';
import { hasPinPerChannel } from '@/models/supply/supplyPreset';
import { isAtLeast } from '@/utils/isAtLeast';

import type { CalculatorForm } from './calculatorForm';
import { listCurrentFields, parseField, type FieldTexts } from './fields';
import { getTopology } from './parseCircuitInputs';
import { solveForm } from './solveForm';

/** Counts the branches that share the preset's current limit. */
function countSharingBranches(form: CalculatorForm, preset: SupplyPreset, eSeries: ESeries): number {
  // The recommended layout sets the current, so that selecting another does not change the listed figures.
  if (form.type === 'array') return solveForm(form, eSeries).layouts[0]?.stringCount ?? 1;
  if (form.type !== 'rgb') return form.lastValidValues.stringCount;
  if (hasPinPerChannel(preset, getTopology(form))) return 1;

  const currents = listCurrentFields('rgb').map((field) => parseField(field, form.texts[field]));
  return currents.filter((parsed) => !parsed.isValid || parsed.value > 0).length;
}

/**
 * Returns replacement text for each untyped current that `preset` cannot deliver.
 * The form keeps the typical current, so a different preset restores it.
 */
export function limitCurrents(
  form: CalculatorForm,
  preset: SupplyPreset | null,
  eSeries: ESeries,
): Partial<FieldTexts> {
  const untypedFields = listCurrentFields(form.type).filter((field) => !form.typedFields.includes(field));
  if (preset?.limitMa === undefined || untypedFields.length === 0) return {};

  // Rounding down to 0.01 mA keeps the total within the limit.
  const shareMa = Math.floor((preset.limitMa * 100) / countSharingBranches(form, preset, eSeries)) / 100;
  const limitedMa = Math.max(CURRENT_MA_LIMITS.min, shareMa);
  const limitedFields = untypedFields.filter((field) => !isAtLeast(limitedMa, Number(form.texts[field])));
  return Object.fromEntries(limitedFields.map((field) => [field, String(limitedMa)]));
}
