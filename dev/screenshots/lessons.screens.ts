import { encodeItems } from '@/tests/helpers/fixtures';

import { captureState, scrollToTop } from './captureState';

const LESSON_IDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

function createProgressStorage(readPcts) {
  return { progress: encodeItems(readPcts.map((readPct, index) => ({ lessonId: index + 1, readPct }))) };
}

/** Reveals the answer, then makes the viewport as tall as the lesson. */
async function showWholeLesson(page) {
  await page.getByRole('radio').first().tap();
  const hiddenHeight = await page
    .getByTestId('lesson-scroll-view')
    .evaluate((element) => element.scrollHeight - element.clientHeight);
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height + hiddenHeight });
}

function scrollToQuestion(page) {
  return scrollToTop(page.getByTestId('lesson-question'));
}

const inProgressStorage = createProgressStorage([100, 100, 40]);

captureState('learn-unread', '/learn');
captureState('learn-in-progress', '/learn', { storage: inProgressStorage, isMain: true });
captureState('learn-all-read', '/learn', { storage: createProgressStorage(LESSON_IDS.map(() => 100)) });
captureState('learn-could-not-load', '/learn', { failingMethod: 'getItem' });

captureState('lesson-start', '/learn/3', { isMain: true });
captureState('lesson-resumed', '/learn/3', { storage: inProgressStorage });
captureState('lesson-end', '/learn/3', { prepare: scrollToQuestion });
captureState('lesson-end-of-course', '/learn/10', { prepare: scrollToQuestion });
captureState('lesson-unknown-id', '/learn/11');

for (const lessonId of LESSON_IDS) {
  captureState(`lesson-whole-${lessonId}`, `/learn/${lessonId}`, { prepare: showWholeLesson });
}
