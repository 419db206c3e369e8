import { memo, type ReactNode } from 'react';
import { Circle, G, Line, Rect } from 'react-native-svg';

import { RESISTOR_HEIGHT_RATIO, ResistorShape } from '@/components/resistor/ResistorShape';
import { BOARD_COLORS } from '@/constants/theme';
import type { DiagramSymbol, StringGroup } from '@/models/diagram/diagramTypes';
import { BATTERY_PLATE_OFFSET, BREAK_SIZE } from '@/models/diagram/layoutParts';
import { getBandColors } from '@/models/resistor/colorCode';

import { buildTransform } from './buildTransform';
import { Glow } from './Glow';
import { LedShape } from './LedShape';

interface ResistorSymbolProps {
  x: number;
  y: number;
  length: number;
  ohms: number | null;
}

const ResistorSymbol = memo(function ResistorSymbol({ x, y, length, ohms }: ResistorSymbolProps): ReactNode {
  if (ohms !== null)
    return <ResistorShape bandColors={getBandColors(ohms)} centerX={x} centerY={y} length={length} />;

  const height = length * RESISTOR_HEIGHT_RATIO;
  return (
    <Rect
      x={x - length / 2}
      y={y - height / 2}
      width={length}
      height={height}
      rx={height / 2}
      fill={BOARD_COLORS.background}
      stroke={BOARD_COLORS.unlitSymbol}
      strokeWidth={1.2}
      strokeDasharray="3 3"
    />
  );
});

function BatteryShape({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform} stroke={BOARD_COLORS.label} strokeLinecap="round">
      <Line x1={-16} x2={16} y1={-BATTERY_PLATE_OFFSET} y2={-BATTERY_PLATE_OFFSET} strokeWidth={2.5} />
      <Line x1={-7} x2={7} y1={BATTERY_PLATE_OFFSET} y2={BATTERY_PLATE_OFFSET} strokeWidth={4.5} />
    </G>
  );
}

function BreakShape({ transform }: { transform: string }): ReactNode {
  const { length, thickness } = BREAK_SIZE;
  return (
    <G transform={transform}>
      <Rect
        x={-length / 2}
        y={-thickness / 2}
        width={length}
        height={thickness}
        rx={thickness / 2}
        fill={BOARD_COLORS.background}
        stroke={BOARD_COLORS.unpoweredWire}
      />
      <Line
        x1={-5}
        x2={6}
        stroke={BOARD_COLORS.label}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeDasharray="0.1 4.9"
      />
    </G>
  );
}

export function SymbolShape({
  symbol,
  groups,
}: {
  symbol: DiagramSymbol;
  groups: readonly StringGroup[];
}): ReactNode {
  const { x, y } = symbol.center;
  switch (symbol.kind) {
    case 'led': {
      const group = groups[symbol.groupIndex];
      return (
        <LedShape
          transform={buildTransform(symbol.center, symbol.direction)}
          size={symbol.size}
          color={group?.drive ? group.light.color : null}
        />
      );
    }
    case 'resistor':
      return <ResistorSymbol x={x} y={y} length={symbol.length} ohms={symbol.ohms} />;
    case 'battery':
      return <BatteryShape transform={buildTransform(symbol.center)} />;
    case 'break':
      return <BreakShape transform={buildTransform(symbol.center, symbol.direction)} />;
    case 'terminal':
      return (
        <Circle
          cx={x}
          cy={y}
          r={4.5}
          fill={BOARD_COLORS.background}
          stroke={BOARD_COLORS.label}
          strokeWidth={2}
        />
      );
    case 'junction':
      return (
        <Circle
          cx={x}
          cy={y}
          r={3.8}
          fill={symbol.isPowered ? BOARD_COLORS.wire : BOARD_COLORS.unpoweredWire}
        />
      );
    case 'preview':
      return (
        <>
          <Glow color={symbol.color} radius={symbol.radius * 2.4} centers={[symbol.center]} />
          <Circle
            testID="color-preview"
            cx={x}
            cy={y}
            r={symbol.radius}
            fill={symbol.color}
            stroke={BOARD_COLORS.label}
            strokeOpacity={0.3}
          />
        </>
      );
  }
}
