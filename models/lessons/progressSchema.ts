import * as v from 'valibot';

export const lessonProgressSchema = v.object({
  lessonId: v.pipe(v.number(), v.integer(), v.minValue(1)),
  readPct: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100)),
});

export type LessonProgress = v.InferOutput<typeof lessonProgressSchema>;
