// Gesture callbacks call these functions on the UI thread. A worklet may call only worklets declared above it.
import type { Point } from './chartTypes';

/** The visible part of a chart, in units where each default axis runs from 0 to 1. */
export interface Viewport {
  left: number;
  bottom: number;
  /** The width and the height: the reciprocal of the zoom. */
  span: number;
}

export const DEFAULT_VIEWPORT: Viewport = { left: 0, bottom: 0, span: 1 };

const MIN_SPAN = 1 / 50;
const MAX_SPAN = 2;

// The fraction of the viewport that may lie before the start, or after the end, of a default axis.
const MAX_LEADING_OVERSCROLL = 0.1;
const MAX_TRAILING_OVERSCROLL = 0.4;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

function createBoundedViewport(left: number, bottom: number, span: number): Viewport {
  'worklet';
  const minStart = -MAX_LEADING_OVERSCROLL * span;
  const maxStart = 1 - (1 - MAX_TRAILING_OVERSCROLL) * span;
  return { left: clampValue(left, minStart, maxStart), bottom: clampValue(bottom, minStart, maxStart), span };
}

/** Moves the content by `offset`, in fractions of the plot, with y pointing up. */
export function panViewport({ left, bottom, span }: Viewport, offset: Point): Viewport {
  'worklet';
  return createBoundedViewport(left - offset.x * span, bottom - offset.y * span, span);
}

/** Magnifies by `scale` about `focus`, in fractions of the plot from its bottom left corner. */
export function zoomViewport({ left, bottom, span }: Viewport, scale: number, focus: Point): Viewport {
  'worklet';
  const nextSpan = clampValue(span / scale, MIN_SPAN, MAX_SPAN);
  const spanDecrease = span - nextSpan;
  return createBoundedViewport(left + focus.x * spanDecrease, bottom + focus.y * spanDecrease, nextSpan);
}

/** Keeps the zoom and moves as near to `center`, in the viewport's units, as the limits allow. */
export function centerViewport({ span }: Viewport, center: Point): Viewport {
  return createBoundedViewport(center.x - span / 2, center.y - span / 2, span);
}
