import type { LessonProgress } from './progressSchema';

export const COMPLETE_READ_PCT = 100;

// Most of the "Next lesson" card. A lesson is complete once that card enters the viewport.
const EXCLUDED_FOOTER_HEIGHT = 160;

export interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

export function getReadPct(items: readonly LessonProgress[], lessonId: number): number {
  return items.find((item) => item.lessonId === lessonId)?.readPct ?? 0;
}

/** False before the first layout and while the screen is hidden. */
export function isMeasured({ viewportHeight, contentHeight }: ScrollMetrics): boolean {
  return viewportHeight > 0 && contentHeight > 0;
}

function calculateEndOffset({ contentHeight, viewportHeight }: ScrollMetrics): number {
  return Math.max(0, contentHeight - EXCLUDED_FOOTER_HEIGHT - viewportHeight);
}

/** Returns an integer from 0 to 100. It is 100 only when the end of the lesson is visible. */
export function calculateReadPct(metrics: ScrollMetrics): number {
  if (!isMeasured(metrics)) return 0;
  // The offset is negative during an overscroll on iOS.
  const offset = Math.max(0, metrics.offset);
  const endOffset = calculateEndOffset(metrics);
  if (offset >= endOffset) return COMPLETE_READ_PCT;
  return Math.min(Math.round((COMPLETE_READ_PCT * offset) / endOffset), COMPLETE_READ_PCT - 1);
}

/** The inverse of `calculateReadPct`, except that a finished lesson reopens at the top. */
export function calculateResumeOffset(readPct: number, metrics: ScrollMetrics): number {
  if (readPct === COMPLETE_READ_PCT) return 0;
  return (readPct * calculateEndOffset(metrics)) / COMPLETE_READ_PCT;
}
