import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { LED_CATEGORIES } from '@/constants/ledCategories';
import { formatCount } from '@/utils/formatQuantity';

import { LED_CATALOG } from './catalog';
import { isCustomLed } from './customLed';
import type { CustomLed, Led, LedPart } from './ledSchema';

// Starter kits hold 5 mm LEDs, so this category precedes the others.
const FIRST_CATEGORY = 'Standard 5 mm';
const ORDERED_CATEGORIES = sortBy(LED_CATEGORIES, (category) => category !== FIRST_CATEGORY);
const ORDERED_CATALOG = sortBy(LED_CATALOG, ({ category }) => ORDERED_CATEGORIES.indexOf(category));

export type LibraryFilter = 'All' | 'My LEDs' | LedPart['category'];

export type LibraryItem =
  | { kind: 'heading'; key: string; title: string }
  | { kind: 'led'; key: string; led: Led; isFirst: boolean; isLast: boolean };

/** Lists the custom LEDs, newest first, and then the catalog. */
export function listLibraryLeds(customLeds: readonly CustomLed[]): Led[] {
  return [...[...customLeds].reverse(), ...ORDERED_CATALOG];
}

/** Lists All, My LEDs and each category that one of `leds` belongs to. */
export function listFilters(leds: readonly Led[]): LibraryFilter[] {
  const categories = new Set(leds.map(({ category }) => category));
  return ['All', 'My LEDs', ...ORDERED_CATEGORIES.filter((category) => categories.has(category))];
}

export function matchesFilter(led: Led, filter: LibraryFilter): boolean {
  if (filter === 'All') return true;
  return filter === 'My LEDs' ? isCustomLed(led) : led.category === filter;
}

/** Groups `leds` under category headings. Search results keep their ranking under one heading. */
export function buildLibraryItems(leds: readonly Led[], isSearchResult: boolean): LibraryItem[] {
  const ledsByTitle = groupBy(leds, (led) => {
    if (isSearchResult) return formatCount(leds.length, 'result');
    return isCustomLed(led) ? 'My LEDs' : led.category;
  });
  return Object.entries(ledsByTitle).flatMap(([title, sectionLeds]): LibraryItem[] => [
    { kind: 'heading', key: `heading:${title}`, title },
    ...sectionLeds.map((led, index) => ({
      kind: 'led' as const,
      key: led.id,
      led,
      isFirst: index === 0,
      isLast: index === sectionLeds.length - 1,
    })),
  ]);
}
