import type { ESeries } from '@/constants/eSeries';
import type { SupplyPreset } from '@/constants/supplyPresets';
import type { Led } from '@/models/led/ledSchema';
import { findSupplyPreset } from '@/models/supply/supplyPreset';

import type { CalculatorForm } from './calculatorForm';
import { limitCurrents } from './limitCurrents';
import { solveForm, type FormSolution } from './solveForm';

/** A form with its references resolved. */
export interface ResolvedForm {
  /** `texts` holds what the fields show, including currents that the preset limits. */
  form: CalculatorForm;
  led: Led | null;
  preset: SupplyPreset | null;
  eSeries: ESeries;
  /** The text of the current in mA that the preset imposed, or null when it lowered none. */
  limitedCurrentText: string | null;
}

export type Calculation = ResolvedForm & FormSolution;

export function resolveForm(form: CalculatorForm, led: Led | null, defaultESeries: ESeries): ResolvedForm {
  const eSeries = form.eSeries ?? defaultESeries;
  const preset = findSupplyPreset(form.supplyPresetId);
  const limitedTexts = limitCurrents(form, preset, eSeries);
  return {
    form: { ...form, texts: { ...form.texts, ...limitedTexts } },
    led,
    preset,
    eSeries,
    limitedCurrentText: Object.values(limitedTexts)[0] ?? null,
  };
}

export function evaluateForm(resolvedForm: ResolvedForm): Calculation {
  return { ...resolvedForm, ...solveForm(resolvedForm.form, resolvedForm.eSeries) };
}
