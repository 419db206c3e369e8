const SPACE_BEFORE_UNIT = /(\d) (?=(?:[kMmµn]?(?:Ω|V|A|W|m)|mAh)(?![A-Za-z]))/g;

/** Replaces the space in `20 mA` with U+00A0, so that a line never breaks between a number and its unit. */
export function protectUnitSpaces(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00A0');
}
