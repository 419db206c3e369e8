import type { DiagramParts, DiagramSymbol, Point, Wire } from './diagramTypes';
import type { GroupRows } from './planLadderRows';

function getStringCurrent({ group }: GroupRows): number {
  return group.drive?.currentAmps ?? 0;
}

/**
 * Lays out the wire from a terminal to every row. The rail carries current as far as the lowest lit row.
 * When `terminal` is not above `railX`, the wire crosses to the rail at the height of the first row.
 */
export function layOutRail(
  polarity: 'positive' | 'negative',
  terminal: Point,
  railX: number,
  groupRows: GroupRows[],
): Partial<DiagramParts> {
  const rowYs = groupRows.flatMap((rows) => rows.rowYs);
  const firstY = Math.min(...rowYs);
  const lastY = Math.max(...rowYs);
  const litRows = groupRows.filter(({ group }) => group.drive !== null);
  const lastLitY = litRows.at(-1)?.lastY;
  // The rail's particles belong to the fastest group, which limits the animated paths to one per group.
  const [fastestRows] = [...litRows].sort(
    (first, second) => getStringCurrent(second) - getStringCurrent(first),
  );

  const feedPoints =
    terminal.x === railX ? [terminal] : [terminal, { x: terminal.x, y: firstY }, { x: railX, y: firstY }];
  const split = { x: railX, y: lastLitY ?? lastY };
  const wires: Wire[] = [
    {
      points: split.y === feedPoints.at(-1)?.y ? feedPoints : [...feedPoints, split],
      groupIndex: fastestRows?.groupIndex ?? null,
    },
  ];
  if (split.y < lastY) wires.push({ points: [split, { x: railX, y: lastY }], groupIndex: null });
  if (polarity === 'negative') wires.forEach(({ points }) => points.reverse());

  const junctions = rowYs
    .filter((y) => y < lastY)
    .map((y): DiagramSymbol => ({
      kind: 'junction',
      center: { x: railX, y },
      isPowered: y <= (lastLitY ?? 0),
    }));
  const breaks = groupRows.flatMap(({ breakY }): DiagramSymbol[] =>
    breakY === null ? [] : [{ kind: 'break', center: { x: railX, y: breakY }, direction: 'down' }],
  );
  return { wires, symbols: [{ kind: 'terminal', center: terminal, polarity }, ...junctions, ...breaks] };
}
