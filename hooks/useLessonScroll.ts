import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import {
  calculateReadPct,
  calculateResumeOffset,
  getReadPct,
  isMeasured,
  type ScrollMetrics,
} from '@/models/lessons/readingProgress';
import { selectReadStatus } from '@/models/store/selectors';

import { useProgressRecorder } from './useProgressRecorder';
import { useAppSelector, useAppStore } from './useStore';

// Above 16 ms, React Native throttles scroll events and can drop the last one.
const SCROLL_EVENT_THROTTLE_MS = 16;

interface LessonScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** The current position from 0 to 100. Unlike the stored progress, it can decrease. */
  positionPct: SharedValue<number>;
}

/** Resumes a lesson's ScrollView at the stored progress and records further progress. Scrolling causes no render. */
export function useLessonScroll(lessonId: number): LessonScroll {
  const store = useAppStore();
  const isProgressLoading = useAppSelector((state) => selectReadStatus(state, 'progress') === 'loading');
  const reportReadPct = useProgressRecorder(lessonId);
  const positionPct = useSharedValue(0);
  const scrollRef = useRef<ScrollView>(null);
  const metricsRef = useRef<ScrollMetrics>({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const isResumePending = useRef(true);

  const updateMetrics = useCallback(
    (changes?: Partial<ScrollMetrics>) => {
      const metrics = Object.assign(metricsRef.current, changes);
      const readPct = calculateReadPct(metrics);
      positionPct.set(readPct);
      reportReadPct(readPct);

      // A slow storage read must not move a reader who has already scrolled.
      if (metrics.offset > 0) isResumePending.current = false;
      if (!isResumePending.current || isProgressLoading || !isMeasured(metrics)) return;
      isResumePending.current = false;
      const storedReadPct = getReadPct(store.getState().progress.items, lessonId);
      scrollRef.current?.scrollTo({ y: calculateResumeOffset(storedReadPct, metrics), animated: false });
    },
    [isProgressLoading, lessonId, positionPct, reportReadPct, store],
  );

  // No scroll or layout event accompanies a gain of focus or the end of the storage read.
  useFocusEffect(updateMetrics);

  return {
    positionPct,
    scrollViewProps: {
      ref: scrollRef,
      scrollEventThrottle: SCROLL_EVENT_THROTTLE_MS,
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
    },
  };
}
