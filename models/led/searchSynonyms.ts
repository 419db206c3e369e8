import type { PackageFamily } from './ledAppearance';
import type { Led, LedPart } from './ledSchema';

// Words match by prefix, so a plural also covers its singular.
const CATEGORY_SYNONYMS: Partial<Record<LedPart['category'], string>> = {
  'High-brightness': 'superbright ultrabright',
  'SMD 5730': '5630',
  'COB modules': 'chip on board',
  Bicolour: 'two dual colours',
  Flashing: 'blinking flasher',
  '7-segment': 'seven segments displays digits',
  'WS2812 strips': 'ws2812b neopixels pixels addressable argb',
};

const THROUGH_HOLE = 'through hole throughhole thru tht round dome clear diffused frosted';
const SURFACE_MOUNT = 'smd smt surface mount';

const FAMILY_SYNONYMS: Partial<Record<PackageFamily, string>> = {
  dome: THROUGH_HOLE,
  rgb: THROUGH_HOLE,
  bicolour: THROUGH_HOLE,
  chip: `${SURFACE_MOUNT} chip`,
  plcc: SURFACE_MOUNT,
  star: 'high power',
  strip: 'tape ribbon',
};

const COLOR_SYNONYMS = new Map([
  ['Infrared', 'ir'],
  ['Ultraviolet', 'uv uva violet purple blacklight light'],
  ['True green', 'pure emerald'],
  ['Cool white', 'cold daylight'],
  ['RGB', 'tricolour multicolour full colours'],
]);

/** Returns other words that people use for `led`, separated by spaces. */
export function listSynonyms({ category, packageFamily, colour }: Led): string {
  return [
    'leds diodes',
    category && CATEGORY_SYNONYMS[category],
    packageFamily && FAMILY_SYNONYMS[packageFamily],
    colour && COLOR_SYNONYMS.get(colour),
  ].join(' ');
}
