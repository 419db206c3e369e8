import type { RgbChannel } from '@/constants/circuitTypes';
import type { Topology } from '@/models/circuit/calculateCircuit';
import type { LedLight } from '@/models/led/ledLight';

/** `stringCount` identical strings of `seriesCount` LEDs. */
export interface StringGroup {
  stringCount: number;
  seriesCount: number;
  light: LedLight;
  channel?: RgbChannel;
  /** Null draws the group unlit, with an outline in place of the resistor. */
  drive: GroupDrive | null;
}

export interface GroupDrive {
  resistorOhms: number;
  resistorVolts: number;
  forwardVolts: number;
  /** Through each string. */
  currentAmps: number;
  typicalAmps: number;
}

export interface DiagramSpec {
  topology: Topology;
  /** Null while the supply field is invalid. */
  supplyVolts: number | null;
  groups: StringGroup[];
  /** RGB only: the mixed colour as `#RRGGBB`. */
  previewColor?: string;
}

export interface Point {
  x: number;
  y: number;
}

export type Direction = 'right' | 'down' | 'left' | 'up';

/** A polyline in the direction of conventional current. It runs unbroken under the symbols on it. */
export interface Wire {
  points: Point[];
  /** The group whose particles move along the wire, or null when it carries no current. */
  groupIndex: number | null;
  /** Corners are sharp when absent. */
  cornerRadius?: number;
}

/** `direction` runs from anode to cathode. `size` is the side of the triangle. */
interface LedSymbol {
  kind: 'led';
  center: Point;
  size: number;
  direction: 'right' | 'down';
  groupIndex: number;
}

export type DiagramSymbol =
  | LedSymbol
  | { kind: 'resistor'; center: Point; length: number; ohms: number | null }
  /** The positive plate is the upper one. */
  | { kind: 'battery'; center: Point }
  | { kind: 'terminal'; center: Point; polarity: 'positive' | 'negative' }
  | { kind: 'junction'; center: Point; isPowered: boolean }
  /** Stands for omitted LEDs (`right`) or omitted strings (`down`). */
  | { kind: 'break'; center: Point; direction: 'right' | 'down' }
  | { kind: 'preview'; center: Point; radius: number; color: string };

export interface DiagramLabel {
  text: string;
  /** The anchor point on the baseline. */
  position: Point;
  anchor: 'start' | 'middle' | 'end';
  emphasis: 'primary' | 'secondary';
}

/** Shows the current's direction where particles do not move. */
export interface FlowArrow {
  center: Point;
  direction: Direction;
}

export interface DiagramParts {
  wires: Wire[];
  symbols: DiagramSymbol[];
  labels: DiagramLabel[];
  arrows: FlowArrow[];
}

export interface DiagramLayout extends DiagramParts {
  width: number;
  height: number;
}
