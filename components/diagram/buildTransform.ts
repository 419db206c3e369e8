import type { Direction, Point } from '@/models/diagram/diagramTypes';

const DIRECTION_DEGREES: Record<Direction, number> = { right: 0, down: 90, left: 180, up: 270 };

/** Returns the SVG transform for a shape that is drawn around the origin, pointing right. */
export function buildTransform({ x, y }: Point, direction: Direction = 'right'): string {
  return `translate(${x} ${y}) rotate(${DIRECTION_DEGREES[direction]})`;
}
