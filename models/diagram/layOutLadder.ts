import type { Topology } from '@/models/circuit/calculateCircuit';
import { formatQuantity } from '@/utils/formatQuantity';

import type { DiagramLabel, DiagramLayout, DiagramParts, DiagramSpec } from './diagramTypes';
import { createLabel, createResistor, layOutLedRun, mergeParts } from './layoutParts';
import { layOutRail } from './layOutRail';
import { planLadderRows, type GroupRows } from './planLadderRows';

const TERMINAL_INSET = 26;
const TERMINAL_Y = 33;
const HEADER_Y = 21;
const BOTTOM_MARGIN = 36;
const RESISTOR_LENGTH = 44;
const LED_SIZE = 14;
const PREVIEW_WIDTH_FRACTION = 0.28;

interface LadderColumns {
  positiveRailX: number;
  negativeRailX: number;
  resistorX: number;
  ledStartX: number;
  ledEndX: number;
}

function planColumns(topology: Topology, width: number): LadderColumns {
  if (topology === 'rgbCommonCathode' || topology === 'rgbCommonAnode') {
    // The resistors go on the three separate pins, so the LEDs are next to the common rail.
    const negativeRailX = width * (1 - PREVIEW_WIDTH_FRACTION) - 8;
    const getX = (fraction: number): number => TERMINAL_INSET + fraction * (negativeRailX - TERMINAL_INSET);
    const isCommonAnode = topology === 'rgbCommonAnode';
    const ledX = getX(isCommonAnode ? 0.27 : 0.73);
    return {
      positiveRailX: TERMINAL_INSET,
      negativeRailX,
      resistorX: getX(isCommonAnode ? 0.68 : 0.32),
      ledStartX: ledX,
      ledEndX: ledX,
    };
  }

  const negativeRailX = width - TERMINAL_INSET;
  if (topology === 'parallelShared') {
    const positiveRailX = width * 0.46;
    return {
      positiveRailX,
      negativeRailX,
      resistorX: (TERMINAL_INSET + positiveRailX) / 2,
      ledStartX: positiveRailX,
      ledEndX: negativeRailX,
    };
  }

  const resistorX = TERMINAL_INSET + width * 0.16;
  return {
    positiveRailX: TERMINAL_INSET,
    negativeRailX,
    resistorX,
    ledStartX: resistorX + RESISTOR_LENGTH / 2 + 4,
    ledEndX: negativeRailX - 4,
  };
}

function layOutHeaderLabels(
  { topology, supplyVolts, groups }: DiagramSpec,
  negativeRailX: number,
): DiagramLabel[] {
  const supplyText = supplyVolts === null ? '+V' : `+${formatQuantity(supplyVolts, 'V')}`;
  const positiveText = topology === 'rgbCommonAnode' ? `${supplyText} · common anode` : supplyText;
  const negativeText = topology === 'rgbCommonCathode' ? 'Common cathode · GND' : 'GND';
  const labels = [
    createLabel(positiveText, { x: TERMINAL_INSET - 14, y: HEADER_Y }, 'primary', 'start'),
    createLabel(negativeText, { x: negativeRailX + 13, y: HEADER_Y }, 'secondary', 'end'),
  ];

  const totalAmps = groups.reduce(
    (sum, group) => sum + group.stringCount * (group.drive?.currentAmps ?? 0),
    0,
  );
  if (totalAmps > 0 && groups.every(({ channel }) => channel === undefined)) {
    const position = { x: (TERMINAL_INSET + negativeRailX) / 2, y: HEADER_Y };
    labels.push(createLabel(`${formatQuantity(totalAmps, 'A')} total`, position, 'secondary'));
  }
  return labels;
}

function layOutGroupLabels(
  { group, firstY, lastY, breakY }: GroupRows,
  columns: LadderColumns,
  topology: Topology,
): DiagramLabel[] {
  const { drive, stringCount } = group;
  const centerX = (columns.positiveRailX + columns.negativeRailX) / 2;
  const labels: DiagramLabel[] = [];
  if (breakY !== null) {
    const countText = `× ${stringCount} ${topology === 'matrix' ? 'strings' : 'LEDs'}`;
    labels.push(createLabel(countText, { x: centerX, y: breakY + 2 }, 'primary'));
  }
  if (drive !== null) {
    const currentText = `${formatQuantity(drive.currentAmps, 'A')}${stringCount > 1 ? ' each' : ''}`;
    const currentX = topology === 'parallelShared' ? centerX : columns.resistorX;
    labels.push(
      createLabel(
        formatQuantity(drive.resistorOhms, 'Ω'),
        { x: columns.resistorX, y: firstY - 13 },
        'primary',
      ),
      createLabel(currentText, { x: currentX, y: lastY + 22 }, 'secondary'),
    );
  }
  return labels;
}

function layOutGroup(rows: GroupRows, columns: LadderColumns, topology: Topology): DiagramParts {
  const { group, groupIndex, rowYs } = rows;
  const { positiveRailX, negativeRailX, resistorX, ledStartX: startX, ledEndX: endX } = columns;
  const isLit = group.drive !== null;
  const resistorYs = topology === 'parallelShared' ? [rows.firstY] : rowYs;

  return mergeParts([
    ...rowYs.map((y) =>
      layOutLedRun({ seriesCount: group.seriesCount, groupIndex, startX, endX, y, size: LED_SIZE }),
    ),
    {
      wires: rowYs.map((y) => ({
        points: [
          { x: positiveRailX, y },
          { x: negativeRailX, y },
        ],
        groupIndex: isLit ? groupIndex : null,
      })),
      symbols: resistorYs.map((y) => createResistor(group, { x: resistorX, y }, RESISTOR_LENGTH)),
      labels: layOutGroupLabels(rows, columns, topology),
      arrows: isLit ? rowYs.map((y) => ({ center: { x: positiveRailX + 14, y }, direction: 'right' })) : [],
    },
  ]);
}

function layOutPreview(color: string, width: number, height: number): Partial<DiagramParts> {
  const radius = 25;
  const center = { x: width * (1 - PREVIEW_WIDTH_FRACTION / 2) - 3, y: height / 2 - 2 };
  return {
    symbols: [{ kind: 'preview', center, radius, color }],
    labels: [createLabel(color, { x: center.x, y: center.y + radius + 30 }, 'primary')],
  };
}

/** Lays out strings as the rows between a positive and a negative rail. */
export function layOutLadder(spec: DiagramSpec, width: number): DiagramLayout {
  const columns = planColumns(spec.topology, width);
  const groupRows = planLadderRows(spec.groups);
  const height = Math.max(...groupRows.map(({ lastY }) => lastY)) + BOTTOM_MARGIN;

  const parts = mergeParts([
    layOutRail('positive', { x: TERMINAL_INSET, y: TERMINAL_Y }, columns.positiveRailX, groupRows),
    layOutRail('negative', { x: columns.negativeRailX, y: TERMINAL_Y }, columns.negativeRailX, groupRows),
    ...groupRows.map((rows) => layOutGroup(rows, columns, spec.topology)),
    { labels: layOutHeaderLabels(spec, columns.negativeRailX) },
    spec.previewColor ? layOutPreview(spec.previewColor, width, height) : {},
  ]);
  return { width, height, ...parts };
}
