import { formatQuantity } from '@/utils/formatQuantity';

import type { DiagramLayout, DiagramParts, StringGroup } from './diagramTypes';
import { BATTERY_PLATE_OFFSET, createLabel, createResistor, layOutLedRun, mergeParts } from './layoutParts';

const RESISTOR_LENGTH = 64;
const COMPACT_BELOW_WIDTH = 320;

interface LoopFrame {
  left: number;
  right: number;
  top: number;
  bottom: number;
  centerX: number;
  centerY: number;
}

function layOutSupplyLoop(frame: LoopFrame, supplyVolts: number | null, isPowered: boolean): DiagramParts {
  const { left, right, top, bottom, centerY } = frame;
  const points = [
    { x: left, y: centerY - BATTERY_PLATE_OFFSET },
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
    { x: left, y: centerY + BATTERY_PLATE_OFFSET },
  ];
  const supplyText = supplyVolts === null ? 'Supply' : formatQuantity(supplyVolts, 'V');
  return {
    wires: [{ points, groupIndex: isPowered ? 0 : null, cornerRadius: 12 }],
    symbols: [{ kind: 'battery', center: { x: left, y: centerY } }],
    labels: [
      createLabel('+', { x: left - 13, y: centerY - 12 }, 'secondary'),
      createLabel(supplyText, { x: left + 24, y: centerY + 5 }, 'primary', 'start'),
    ],
    arrows: isPowered
      ? [
          { center: { x: left, y: top + 22 }, direction: 'up' },
          { center: { x: right, y: top + 19 }, direction: 'down' },
          { center: { x: right - 34, y: bottom }, direction: 'left' },
          { center: { x: left + 34, y: bottom }, direction: 'left' },
        ]
      : [],
  };
}

function layOutResistor(group: StringGroup, x: number, y: number): Partial<DiagramParts> {
  const symbols = [createResistor(group, { x, y }, RESISTOR_LENGTH)];
  if (group.drive === null) return { symbols };
  const labels = [
    createLabel(formatQuantity(group.drive.resistorOhms, 'Ω'), { x, y: y - 19 }, 'primary'),
    createLabel(`${formatQuantity(group.drive.resistorVolts, 'V')} across`, { x, y: y + 27 }, 'secondary'),
  ];
  return { symbols, labels };
}

/** The resistor is on the top wire and the LED on the right wire. */
function layOutSingleLoad(
  { right, top, bottom, centerX, centerY }: LoopFrame,
  group: StringGroup,
): DiagramParts {
  const { drive } = group;
  const labels = drive
    ? [
        createLabel(
          formatQuantity(drive.forwardVolts, 'V'),
          { x: right - 26, y: centerY + 5 },
          'primary',
          'end',
        ),
        createLabel(formatQuantity(drive.currentAmps, 'A'), { x: centerX, y: bottom - 10 }, 'secondary'),
      ]
    : [];
  return mergeParts([
    layOutResistor(group, centerX, top),
    {
      labels,
      symbols: [
        { kind: 'led', center: { x: right, y: centerY }, size: 26, direction: 'down', groupIndex: 0 },
      ],
    },
  ]);
}

/** The LEDs are on the top wire and the resistor on the bottom wire. */
function layOutSeriesLoad(frame: LoopFrame, group: StringGroup): DiagramParts {
  const { left, right, top, bottom, centerX, centerY } = frame;
  const { drive, seriesCount } = group;
  const labels = drive
    ? [
        createLabel(
          `${formatQuantity(drive.forwardVolts, 'V')} per LED`,
          { x: centerX, y: top + 27 },
          'secondary',
        ),
        createLabel(
          formatQuantity(drive.currentAmps, 'A'),
          { x: right - 10, y: centerY + 5 },
          'secondary',
          'end',
        ),
      ]
    : [];
  return mergeParts([
    layOutLedRun({ seriesCount, groupIndex: 0, startX: left + 12, endX: right - 12, y: top, size: 18 }),
    layOutResistor(group, centerX, bottom),
    { labels },
  ]);
}

/** Lays out one string as a closed loop with a battery. */
export function layOutLoop(
  topology: 'single' | 'series',
  group: StringGroup,
  supplyVolts: number | null,
  width: number,
): DiagramLayout {
  const isSingle = topology === 'single';
  // A shorter board keeps the result on screen on a small phone.
  const height = isSingle && width < COMPACT_BELOW_WIDTH ? 144 : 176;
  const left = isSingle ? 48 : 36;
  const right = width - left;
  const top = 42;
  const bottom = height - (isSingle ? 24 : 40);
  const frame = { left, right, top, bottom, centerX: width / 2, centerY: (top + bottom) / 2 };

  const load = isSingle ? layOutSingleLoad(frame, group) : layOutSeriesLoad(frame, group);
  return { width, height, ...mergeParts([layOutSupplyLoop(frame, supplyVolts, group.drive !== null), load]) };
}
