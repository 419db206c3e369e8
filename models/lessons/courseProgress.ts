import { findLesson, LESSONS } from './lessons';
import { estimateReadingMinutes } from './lessonText';
import type { Lesson } from './lessonTypes';
import type { LessonProgress } from './progressSchema';
import { COMPLETE_READ_PCT, getReadPct } from './readingProgress';

function isLessonRead(items: readonly LessonProgress[], { id }: Lesson): boolean {
  return getReadPct(items, id) === COMPLETE_READ_PCT;
}

export function countReadLessons(items: readonly LessonProgress[]): number {
  return LESSONS.filter((lesson) => isLessonRead(items, lesson)).length;
}

/** Returns the unfinished lesson that advanced last, otherwise the first unread one. Null when all are read. */
export function findLessonToContinue(items: readonly LessonProgress[]): Lesson | null {
  const startedLessons = items.flatMap(({ lessonId }) => findLesson(lessonId) ?? []).reverse();
  return [...startedLessons, ...LESSONS].find((lesson) => !isLessonRead(items, lesson)) ?? null;
}

/** Formats as `Read`, `40% read` or, for an unread lesson, its reading time: `4 min`. */
export function describeLessonStatus({ markdown }: Lesson, readPct: number): string {
  if (readPct === COMPLETE_READ_PCT) return 'Read';
  return readPct > 0 ? `${readPct}% read` : `${estimateReadingMinutes(markdown)} min`;
}
