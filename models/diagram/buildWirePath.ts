import type { Point, Wire } from './diagramTypes';

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Wires are horizontal or vertical, so the signs of the differences give the direction. */
function moveToward(from: Point, to: Point, distance: number): Point {
  return { x: from.x + Math.sign(to.x - from.x) * distance, y: from.y + Math.sign(to.y - from.y) * distance };
}

function buildSubpath({ points, cornerRadius }: Wire): string {
  const commands = points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (previous === undefined) return `M${formatPoint(point)}`;
    if (next === undefined || cornerRadius === undefined) return `L${formatPoint(point)}`;

    const curveStart = moveToward(point, previous, cornerRadius);
    const curveEnd = moveToward(point, next, cornerRadius);
    return `L${formatPoint(curveStart)}Q${formatPoint(point)} ${formatPoint(curveEnd)}`;
  });
  return commands.join('');
}

/** Returns one SVG path for the wires of `groupIndex`, or for the unpowered wires when it is null. */
export function buildWirePath(wires: readonly Wire[], groupIndex: number | null): string {
  return wires
    .filter((wire) => wire.groupIndex === groupIndex)
    .map(buildSubpath)
    .join('');
}
