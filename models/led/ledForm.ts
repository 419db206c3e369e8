import mapValues from 'lodash/mapValues';

import { isCustomLed } from './customLed';
import { NUMBER_FIELDS, TEXT_FIELDS, type LedFieldName } from './ledFormFields';
import type { Led } from './ledSchema';

/** The editor's state: the typed texts and the chosen options. */
export interface LedForm {
  texts: Record<LedFieldName, string>;
  options: Pick<Led, 'isRgb' | 'category' | 'packageFamily' | 'colour' | 'commonPin'>;
}

/** Returns a form with the values of `led`, or an empty form for null. A catalog part is named as a copy. */
export function createLedForm(led: Led | null): LedForm {
  const values: Partial<Record<LedFieldName, string | number | null>> = {
    ...led,
    name: led && (isCustomLed(led) ? led.name : `${led.name} (copy)`),
    greenVolts: led?.rgbChannels?.g.vfTyp,
    greenCurrentMa: led?.rgbChannels?.g.ifTypMa,
    blueVolts: led?.rgbChannels?.b.vfTyp,
    blueCurrentMa: led?.rgbChannels?.b.ifTypMa,
  };
  return {
    texts: mapValues({ ...NUMBER_FIELDS, ...TEXT_FIELDS }, (_, field) =>
      String(values[field as LedFieldName] ?? ''),
    ),
    options: {
      isRgb: led?.isRgb ?? false,
      category: led?.category ?? null,
      packageFamily: led?.packageFamily ?? null,
      // An RGB part's colour follows from `isRgb`, and must not outlast a change of type.
      colour: led?.isRgb ? null : (led?.colour ?? null),
      commonPin: led?.commonPin ?? null,
    },
  };
}
