import type { ReactNode } from 'react';

import { LedDrawing } from '@/components/library/LedDrawing';
import { getCatalogPart } from '@/models/led/catalog';
import type { LabeledLed } from '@/models/lessons/lessonTypes';

import { GalleryFigure } from './GalleryFigure';

// Three fit side by side on a 320 pt screen.
const LED_SIZE = 80;

export function LedsFigure({ items }: { items: readonly LabeledLed[] }): ReactNode {
  return (
    <GalleryFigure
      subject="LED packages"
      minItemWidth={LED_SIZE}
      items={items.map(({ ledId, title, detail }) => ({
        title,
        detail,
        drawing: <LedDrawing led={getCatalogPart(ledId)} size={LED_SIZE} />,
      }))}
    />
  );
}
