import type { CalculatorType } from '@/constants/circuitTypes';
import type { ESeries } from '@/constants/eSeries';
import type { LinkParams } from '@/models/calculator/parseLinkParams';
import type { ChartSpec } from '@/models/chart/chartTypes';
import type { BandCount } from '@/models/resistor/colorCode';

/** A calculator link. `eSeries` is required, so that the result does not depend on the default in Settings. */
export interface LessonExample {
  type: CalculatorType;
  params: LinkParams & { eSeries: ESeries };
}

/** A stacked bar. The bars of one figure share a unit and a scale. */
export interface FigureBar {
  title: string;
  valueText: string;
  segments: { value: number; color: string }[];
}

export interface LabeledLed {
  ledId: string;
  title: string;
  detail: string;
}

export type FigureSpec =
  | { kind: 'circuit'; example: LessonExample }
  | { kind: 'leds'; items: LabeledLed[] }
  | { kind: 'chart'; chart: ChartSpec }
  | { kind: 'bars'; bars: FigureBar[] }
  | { kind: 'colorCodes'; ohmsValues: number[]; bandCount: BandCount }
  | { kind: 'resistorSizes'; ohms: number }
  | { kind: 'colorKey' | 'colorMixes' | 'polarity' | 'rgbPinout' | 'acProtection' };

export type CoverSpec =
  /** At most three strings. */
  | { kind: 'circuit'; example: LessonExample }
  | { kind: 'leds'; ledIds: string[] }
  | { kind: 'resistor'; ohms: number; bandCount: BandCount };

export interface LessonQuestion {
  prompt: string;
  options: string[];
  answerIndex: number;
  explanation: string;
}

export interface Lesson {
  /** The 1-based position in the course. Stored progress refers to it. */
  id: number;
  title: string;
  summary: string;
  cover: CoverSpec;
  /**
   * Level 2 headings, one-line paragraphs, bold text, lists and tables, with these conventions:
   * - In `## Worked example: Title`, the part before the colon becomes an overline.
   * - `![Caption](figure-id)` draws `figures['figure-id']`.
   * - `[Hint](try-it)` is the button that opens `example`.
   * - A `~~~` fence is a calculation, with one `Optional title: formula` step on each line.
   * - A quotation that starts with a level 3 heading is the common mistake.
   */
  markdown: string;
  example: LessonExample;
  figures: Record<string, FigureSpec>;
  question: LessonQuestion;
}
