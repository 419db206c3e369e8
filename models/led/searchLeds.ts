import sortBy from 'lodash/sortBy';

import { describeEmission } from './describeLed';
import type { Led } from './ledSchema';
import { listSynonyms } from './searchSynonyms';
import { normalizeSearchText, splitTokens } from './searchText';

/** Each text is a list of entries with a space before and after each, so `includes` matches at entry boundaries. */
interface SearchDocument {
  nameText: string;
  nameTokenCount: number;
  fullText: string;
  /** The name and the reference parts without separators, from the start of each of their segments. */
  compactText: string;
}

/** One space-separated part of the query. It matches by all of its `tokenPatterns`, or by its `compactPattern`. */
interface SearchTerm {
  tokenPatterns: string[];
  compactPattern: string | null;
}

// A longer number is the start of a part number.
const WHOLE_NUMBER_TERM = /^\d{1,4}(\.\d+)?[a-z]{0,2}$/;

const documentsByLed = new WeakMap<Led, SearchDocument>();

/** Lists each token, and also the bare number of each quantity. */
function buildTokenText(tokens: readonly string[]): string {
  return ` ${tokens.join(' ').replace(/([\d.]+)([a-z]+)/g, '$& $1 $2')} `;
}

/** `kingbright l-7113yd` gives `kingbrightl7113yd`, `l7113yd` and `7113yd`. */
function listCompactSuffixes(normalizedText: string): string[] {
  const segments = normalizedText.split(/[ /-]/).map((segment) => splitTokens(segment).join(''));
  return segments.map((_, index) => segments.slice(index).join(''));
}

function buildDocument(led: Led): SearchDocument {
  const name = normalizeSearchText(led.name);
  const nameTokens = splitTokens(name);
  const referenceParts = 'referenceParts' in led ? led.referenceParts.map(normalizeSearchText) : [];
  // Long digit runs and lone letters, which compactText does not match. Shorter runs would collide with sizes.
  const referenceTokens = referenceParts.join(' ').match(/\d{4,}|\b[a-z]\b/g) ?? [];
  const ratings = `${led.vfTyp} V ${led.ifTypMa} mA`;
  const details = [led.category, led.package, led.colour, describeEmission(led), ratings, listSynonyms(led)];
  const detailTokens = splitTokens(normalizeSearchText(details.join('; ')));
  return {
    nameText: buildTokenText(nameTokens),
    nameTokenCount: nameTokens.length,
    fullText: buildTokenText([...nameTokens, ...detailTokens, ...referenceTokens]),
    compactText: ` ${[name, ...referenceParts].flatMap(listCompactSuffixes).join(' ')} `,
  };
}

function getDocument(led: Led): SearchDocument {
  let document = documentsByLed.get(led);
  if (document === undefined) {
    document = buildDocument(led);
    documentsByLed.set(led, document);
  }
  return document;
}

function parseTerm(text: string): SearchTerm {
  const tokens = splitTokens(text);
  const compactText = tokens.join('');
  return {
    // The trailing space makes a number match whole. A word matches by prefix.
    tokenPatterns: tokens.map((token) => (/^\d/.test(token) ? ` ${token} ` : ` ${token}`)),
    compactPattern: compactText.length < 2 || WHOLE_NUMBER_TERM.test(compactText) ? null : ` ${compactText}`,
  };
}

function matchesTerm(document: SearchDocument, { tokenPatterns, compactPattern }: SearchTerm): boolean {
  if (tokenPatterns.every((pattern) => document.fullText.includes(pattern))) return true;
  return compactPattern !== null && document.compactText.includes(compactPattern);
}

/** Counts the query tokens that the name contains. A query that covers the whole name wins a tie. */
function scoreName(document: SearchDocument, tokenPatterns: readonly string[]): number {
  const matchCount = tokenPatterns.filter((pattern) => document.nameText.includes(pattern)).length;
  return matchCount >= document.nameTokenCount ? matchCount + 0.5 : matchCount;
}

/** Returns the `leds` that match every term of `query`: name matches first, otherwise in their given order. */
export function searchLeds(leds: readonly Led[], query: string): Led[] {
  const terms = normalizeSearchText(query).split(' ').map(parseTerm);
  const tokenPatterns = terms.flatMap((term) => term.tokenPatterns);
  if (tokenPatterns.length === 0) return [...leds];

  const matches: { led: Led; score: number }[] = [];
  for (const led of leds) {
    const document = getDocument(led);
    if (terms.every((term) => matchesTerm(document, term))) {
      matches.push({ led, score: scoreName(document, tokenPatterns) });
    }
  }
  return sortBy(matches, ({ score }) => -score).map(({ led }) => led);
}
