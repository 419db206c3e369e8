import type { CircuitType } from '@/constants/circuitTypes';
import { findLed } from '@/models/led/catalog';
import { DEFAULT_SETTINGS } from '@/models/settings/settingsSchema';

import { evaluateForm, resolveForm, type Calculation } from './evaluateForm';
import { parseLinkParams, type LinkParams } from './parseLinkParams';

/** Returns what a calculator shows for a link with default settings. For bundled examples such as the hub's cards. */
export function evaluateExample(type: CircuitType, params: LinkParams = {}): Calculation {
  const form = parseLinkParams(type, params, []);
  return evaluateForm(resolveForm(form, findLed(form.ledId, []), DEFAULT_SETTINGS.defaultESeries));
}
