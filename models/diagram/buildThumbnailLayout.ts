import type { DiagramLayout, DiagramParts, DiagramSpec } from './diagramTypes';
import { createResistor, layOutLedRun, mergeParts } from './layoutParts';

const MAX_ROW_PITCH = 32;

/** Lays out a small circuit without supply or labels. Its wires enter at the left edge and leave at the right. */
export function buildThumbnailLayout(spec: DiagramSpec, width: number, height: number): DiagramLayout {
  const rows = spec.groups.flatMap((group, groupIndex) =>
    Array.from({ length: group.stringCount }, () => ({ group, groupIndex })),
  );
  const isSingle = spec.topology === 'single';
  const resistorLength = isSingle ? 78 : 28;
  const size = isSingle ? 26 : 11;
  const rowPitch = Math.min(MAX_ROW_PITCH, (height - 16) / rows.length);
  // The emission arrows extend upwards, so the visual centre is below the geometric one.
  const centerY = height / 2 + size / 4;
  const left = width * 0.09;
  const right = width - left;

  const rowParts = rows.flatMap(({ group, groupIndex }, rowIndex): Partial<DiagramParts>[] => {
    const y = centerY + (rowIndex - (rows.length - 1) / 2) * rowPitch;
    const detour =
      y === centerY
        ? []
        : [
            { x: left, y: centerY },
            { x: left, y },
            { x: right, y },
            { x: right, y: centerY },
          ];
    return [
      {
        wires: [{ points: [{ x: 0, y: centerY }, ...detour, { x: width, y: centerY }], groupIndex }],
        symbols: [createResistor(group, { x: width * (isSingle ? 0.33 : 0.25), y }, resistorLength)],
      },
      layOutLedRun({
        seriesCount: group.seriesCount,
        groupIndex,
        startX: width * (isSingle ? 0.5 : 0.38),
        endX: width * 0.88,
        y,
        size,
      }),
    ];
  });
  const junctionXs = rows.length > 1 ? [left, right] : [];
  const junctions: Partial<DiagramParts> = {
    symbols: junctionXs.map((x) => ({ kind: 'junction', center: { x, y: centerY }, isPowered: true })),
  };
  return { width, height, ...mergeParts([...rowParts, junctions]) };
}
