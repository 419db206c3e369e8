import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, ScrollView } from 'react-native';

import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { LESSONS } from '@/models/lessons/lessons';
import { encodeItems, readStoredItems } from '@/tests/helpers/fixtures';
import {
  advanceTime,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
} from '@/tests/helpers/renderApp';

// With these heights, each 20 pt of offset is 1% of progress.
const VIEWPORT_HEIGHT = 700;
const CONTENT_HEIGHT = 2860;
const OFFSET_PER_PCT = 20;
const AFTER_DEBOUNCE_MS = 600;

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

beforeEach(() => jest.clearAllMocks());

function createProgressStorage(readPctByLessonId, faults) {
  const items = Object.entries(readPctByLessonId).map(([id, readPct]) => ({ lessonId: Number(id), readPct }));
  return createMemoryStorage({ progress: encodeItems(items) }, faults);
}

function layOutLesson(viewportHeight = VIEWPORT_HEIGHT) {
  const scrollView = screen.getByTestId('lesson-scroll-view', { includeHiddenElements: true });
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
  fireEvent(scrollView, 'contentSizeChange', 390, CONTENT_HEIGHT);
}

function scrollToPct(readPct) {
  const nativeEvent = { contentOffset: { y: readPct * OFFSET_PER_PCT } };
  fireEvent.scroll(screen.getByTestId('lesson-scroll-view'), { nativeEvent });
}

async function openLessonThree(options) {
  const app = await renderApp('/learn', options);
  await pressButton(/^Lesson 3,/);
  layOutLesson();
  return app;
}

describe('lesson list', () => {
  it('offers the first lesson when nothing is read', async () => {
    await renderApp('/learn');

    expect(screen.getByRole('button', { name: 'Start reading, What is an LED?' })).toBeOnTheScreen();
  });

  it('shows the total and the status of each lesson', async () => {
    await renderApp('/learn', { storage: createProgressStorage({ 1: 100, 2: 40 }) });
    const [readRow, startedRow, unreadRow] = screen.getAllByTestId('lesson-row');

    expect(screen.getByText('1 of 10 read')).toBeOnTheScreen();
    expect(readRow).toHaveTextContent(/Read ·/);
    expect(startedRow).toHaveTextContent(/40% read ·/);
    expect(unreadRow).toHaveTextContent(/4 min ·/);
  });

  it('continues the unfinished lesson', async () => {
    const { getPathname } = await renderApp('/learn', { storage: createProgressStorage({ 3: 40 }) });
    await pressButton('Continue reading, Choosing the resistor');

    expect(getPathname()).toBe('/learn/3');
  });

  it('says when all lessons are read', async () => {
    const storage = createProgressStorage(Object.fromEntries(LESSONS.map(({ id }) => [id, 100])));
    await renderApp('/learn', { storage });

    expect(screen.getByText('You have read every lesson')).toBeOnTheScreen();
  });
});

describe('recording', () => {
  it('keeps the furthest point across a restart', async () => {
    const { storage } = await openLessonThree();
    [60, 10].forEach(scrollToPct);
    await advanceTime(AFTER_DEBOUNCE_MS);
    await restartApp('/learn', storage);

    expect(screen.getByText(/^60% read/)).toBeOnTheScreen();
  });

  it('never lowers the stored progress', async () => {
    const { storage } = await openLessonThree({ storage: createProgressStorage({ 3: 80 }) });
    scrollToPct(20);
    await advanceTime(AFTER_DEBOUNCE_MS);

    expect(readStoredItems(storage, 'progress')).toEqual([{ lessonId: 3, readPct: 80 }]);
  });

  it.each([
    ['is scrolled to its end', () => scrollToPct(100)],
    ['fits the viewport', () => layOutLesson(CONTENT_HEIGHT)],
  ])('stores 100 when the lesson %s', async (_description, showEnd) => {
    const { storage } = await openLessonThree();
    showEnd();
    await advanceTime(AFTER_DEBOUNCE_MS);

    expect(readStoredItems(storage, 'progress')).toEqual([{ lessonId: 3, readPct: 100 }]);
  });

  it('writes once for a burst of scroll events', async () => {
    const { storage } = await openLessonThree();
    const setItem = jest.spyOn(storage, 'setItem');
    for (const readPct of [10, 20, 30, 40, 50, 60, 70]) {
      scrollToPct(readPct);
      await advanceTime(100);
    }
    await advanceTime(AFTER_DEBOUNCE_MS);

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('commits nothing while scrolling', async () => {
    const onCommit = jest.fn();
    await openLessonThree({ onCommit });
    onCommit.mockClear();
    [10, 20, 30].forEach(scrollToPct);

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('does not render the Markdown again when progress is stored', async () => {
    await openLessonThree();
    const getHeadingProps = () => screen.getByRole('heading', { name: 'Mind the pin' }).props;
    const initialProps = getHeadingProps();
    scrollToPct(50);
    await advanceTime(AFTER_DEBOUNCE_MS);

    expect(getHeadingProps()).toBe(initialProps);
  });

  it.each([
    ['goes back', () => pressButton('Back')],
    ['opens another tab', () => openTab('Calculate')],
  ])('stores pending progress when the reader %s within the debounce', async (_description, leaveLesson) => {
    const { storage } = await openLessonThree();
    scrollToPct(35);
    await leaveLesson();

    expect(readStoredItems(storage, 'progress')).toEqual([{ lessonId: 3, readPct: 35 }]);
  });

  it('stores pending progress without a timer when the app enters the background', async () => {
    const { storage } = await openLessonThree();
    scrollToPct(35);
    await act(async () => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('background');
    });

    expect(readStoredItems(storage, 'progress')).toEqual([{ lessonId: 3, readPct: 35 }]);
  });

  it('merges progress made during a slow read with the stored progress', async () => {
    const storage = createProgressStorage({ 1: 100, 3: 10 }, { readDelayMs: 3000 });
    await openLessonThree({ storage });
    scrollToPct(35);
    await advanceTime(3000);

    expect(readStoredItems(storage, 'progress')).toEqual([
      { lessonId: 1, readPct: 100 },
      { lessonId: 3, readPct: 35 },
    ]);
  });

  it('reports a failed write in the list', async () => {
    await openLessonThree({ storage: createMemoryStorage({}, { shouldRejectWrite: () => true }) });
    scrollToPct(35);
    await pressButton('Back');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
  });

  it('does not restore the progress of an open lesson after a reset in Settings', async () => {
    const { storage } = await openLessonThree();
    scrollToPct(60);
    await openTab('Calculate');
    await pressButton('Settings');
    await pressButton(/^Reset/);
    await pressElement(screen.getByTestId('dialog-confirm-button'));
    await openTab('Learn');
    layOutLesson();
    await pressButton('Back');

    expect(readStoredItems(storage, 'progress')).toEqual([]);
  });
});

describe('resuming', () => {
  it('scrolls an unfinished lesson to its furthest point, once', async () => {
    await openLessonThree({ storage: createProgressStorage({ 3: 40 }) });
    layOutLesson(VIEWPORT_HEIGHT - 50);

    expect(scrollTo.mock.calls).toEqual([[{ y: 40 * OFFSET_PER_PCT, animated: false }]]);
  });

  it('resumes when a slow read finishes', async () => {
    await openLessonThree({ storage: createProgressStorage({ 3: 40 }, { readDelayMs: 3000 }) });
    await advanceTime(3000);

    expect(scrollTo).toHaveBeenCalledWith({ y: 40 * OFFSET_PER_PCT, animated: false });
  });

  it('does not move a reader who scrolled during a slow read', async () => {
    await openLessonThree({ storage: createProgressStorage({ 3: 40 }, { readDelayMs: 3000 }) });
    scrollToPct(5);
    await advanceTime(3000);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
