const SPELLING_RULES: readonly [RegExp, string][] = [
  [/\bt-?1[ -]?3[/\u2044]4/g, '5mm'],
  [/\bt-?1\b/g, '3mm'],
  [/(^| )[.,](\d)/g, ' 0.$2'],
  [/(\d),(\d)/g, '$1.$2'],
  [/(\d)\.0+(?!\d)/g, '$1'],
  [/\b(infra|ultra)[ -](red|violet)/g, '$1$2'],
  [/color/g, 'colour'],
  [/millimet(?:re|er)s?/g, 'mm'],
  [/nanomet(?:re|er)s?/g, 'nm'],
  [/(\d)[ -]*watts?\b/g, '$1w'],
  [/(\d)[ -]*volts?\b/g, '$1v'],
  [/meter/g, 'metre'],
  // The digit counts keep the start of a word, as in "0603 w", from being read as a unit.
  [/(\d)[ -]+(mm|nm|ma)\b/g, '$1$2'],
  [/\b(\d{1,2})[ -]+([wv])\b/g, '$1$2'],
  [/\b(\d{4})[ -]+k\b/g, '$1k'],
];

// A word is a run of anything except digits, spaces and punctuation, so names in any script are searchable.
const TOKEN_PATTERN = /\d+(?:\.\d+)?(?:mm|nm|(?:ma|[wvk])(?![a-z]))?|[^\s!-@[-`{-~·\u2010-\u2027]+/g;

/** Lowercases, removes accents, unifies spellings and joins each number to its unit: `5 MM` becomes `5mm`. */
export function normalizeSearchText(text: string): string {
  const plainText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .toLowerCase();
  return SPELLING_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    plainText,
  );
}

/** Splits normalised text into words, numbers and quantities such as `5mm`. */
export function splitTokens(normalizedText: string): string[] {
  return normalizedText.match(TOKEN_PATTERN) ?? [];
}
