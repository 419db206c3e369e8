import type { SelectOption } from '@/components/ui/Select';
import { LED_CATALOG } from '@/models/led/catalog';
import { isLedStrip } from '@/models/led/ledCompatibility';
import { LIGHTS_BY_COLOR_NAME } from '@/models/led/ledLight';
import type { Led } from '@/models/led/ledSchema';

const NOT_SET = { value: null, title: 'Not set' };

// A custom LED is always calculable, so no option describes a strip.
const CALCULABLE_PARTS = LED_CATALOG.filter((part) => !isLedStrip(part));

function listOptions<Value extends string>(values: readonly Value[]): SelectOption<Value | null>[] {
  return [NOT_SET, ...[...new Set(values)].map((value) => ({ value, title: value }))];
}

export const TYPE_OPTIONS = [
  { value: false, title: 'One colour' },
  { value: true, title: 'RGB' },
];

export const COMMON_PIN_OPTIONS: SelectOption<Led['commonPin']>[] = [
  { value: null, title: 'None' },
  { value: 'cathode', title: 'Cathode' },
  { value: 'anode', title: 'Anode' },
];

export const SHAPE_OPTIONS: SelectOption<Led['packageFamily']>[] = [
  NOT_SET,
  { value: 'dome', title: 'Dome, 2 legs' },
  { value: 'bicolour', title: 'Bicolour dome' },
  { value: 'rgb', title: 'Dome, 4 legs' },
  { value: 'chip', title: 'SMD chip' },
  { value: 'plcc', title: 'SMD PLCC' },
  { value: 'star', title: 'Star board' },
  { value: 'cob', title: 'COB module' },
  { value: 'sevenSegment', title: '7-segment digit' },
];

export const CATEGORY_OPTIONS = listOptions(CALCULABLE_PARTS.map(({ category }) => category));

export const COLOR_OPTIONS = listOptions([
  ...LIGHTS_BY_COLOR_NAME.keys(),
  ...CALCULABLE_PARTS.map(({ colour }) => colour),
]);
