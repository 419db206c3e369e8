import type { DiagramLabel, DiagramParts, DiagramSymbol, Point, StringGroup } from './diagramTypes';

export const LABEL_FONT_SIZES: Record<DiagramLabel['emphasis'], number> = { primary: 13, secondary: 12 };
export const BATTERY_PLATE_OFFSET = 5;
export const BREAK_SIZE = { length: 20, thickness: 10 } as const;

const MAX_SLOT_COUNT = 5;

export function mergeParts(partsList: Partial<DiagramParts>[]): DiagramParts {
  return {
    wires: partsList.flatMap(({ wires = [] }) => wires),
    symbols: partsList.flatMap(({ symbols = [] }) => symbols),
    labels: partsList.flatMap(({ labels = [] }) => labels),
    arrows: partsList.flatMap(({ arrows = [] }) => arrows),
  };
}

export function createLabel(
  text: string,
  position: Point,
  emphasis: DiagramLabel['emphasis'],
  anchor: DiagramLabel['anchor'] = 'middle',
): DiagramLabel {
  return { text, position, emphasis, anchor };
}

export function createResistor(group: StringGroup, center: Point, length: number): DiagramSymbol {
  return { kind: 'resistor', center, length, ohms: group.drive?.resistorOhms ?? null };
}

interface LedRun {
  seriesCount: number;
  groupIndex: number;
  startX: number;
  endX: number;
  y: number;
  size: number;
}

/** Spaces a string's LEDs along a horizontal wire. A long string gets a break mark and its true count. */
export function layOutLedRun({ seriesCount, groupIndex, startX, endX, y, size }: LedRun): DiagramParts {
  const slotCount = Math.min(seriesCount, MAX_SLOT_COUNT);
  const breakIndex = seriesCount > MAX_SLOT_COUNT ? slotCount - 2 : null;
  const slotWidth = (endX - startX) / slotCount;

  return mergeParts(
    Array.from({ length: slotCount }, (_, index): Partial<DiagramParts> => {
      const center = { x: startX + (index + 0.5) * slotWidth, y };
      if (index !== breakIndex)
        return { symbols: [{ kind: 'led', center, size, direction: 'right', groupIndex }] };
      return {
        symbols: [{ kind: 'break', center, direction: 'right' }],
        labels: [createLabel(`× ${seriesCount}`, { x: center.x + 1, y: y - 11 }, 'secondary')],
      };
    }),
  );
}
