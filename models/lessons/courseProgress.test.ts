import { countReadLessons, findLessonToContinue } from './courseProgress';
import { LESSONS } from './lessons';

const createItems = (...entries) => entries.map(([lessonId, readPct]) => ({ lessonId, readPct }));

describe('findLessonToContinue', () => {
  it('returns the unfinished lesson that advanced last', () => {
    expect(findLessonToContinue(createItems([2, 80], [7, 10], [4, 100])).id).toBe(7);
  });

  it('returns the first unread lesson when none is in progress', () => {
    expect(findLessonToContinue(createItems([1, 100], [3, 100])).id).toBe(2);
  });

  it('ignores a stored lessonId that names no lesson', () => {
    expect(findLessonToContinue(createItems([42, 50])).id).toBe(1);
  });

  it('returns null when all lessons are read', () => {
    expect(findLessonToContinue(createItems(...LESSONS.map(({ id }) => [id, 100])))).toBeNull();
  });
});

describe('countReadLessons', () => {
  it('counts only existing lessons at 100', () => {
    expect(countReadLessons(createItems([1, 100], [2, 99], [42, 100]))).toBe(1);
  });
});
