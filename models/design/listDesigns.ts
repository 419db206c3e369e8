import deburr from 'lodash/deburr';

import { CIRCUIT_LABELS } from '@/constants/circuitTypes';

import type { Design } from './designSchema';

export function sortDesignsByNewest(designs: readonly Design[]): Design[] {
  // Reversing first puts the later-added of two designs with equal timestamps on top.
  return designs
    .map((design) => ({ design, updatedAtMs: Date.parse(design.updatedAt) }))
    .reverse()
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs)
    .map(({ design }) => design);
}

function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replace(/[‘’]/g, "'");
}

/** Keeps the designs whose name or type contains every word of `query`, ignoring case and accents. */
export function filterDesigns(designs: Design[], query: string): Design[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return designs;

  return designs.filter(({ name, type }) => {
    const text = normalizeSearchText(`${name} ${CIRCUIT_LABELS[type].name}`);
    return words.every((word) => text.includes(word));
  });
}
