import { useFocusEffect } from 'expo-router';
import debounce from 'lodash/debounce';
import { useCallback, useRef } from 'react';
import { AppState } from 'react-native';

import { getReadPct } from '@/models/lessons/readingProgress';
import { recordProgress } from '@/models/store/progressSlice';
import { saveStoredState } from '@/models/store/saveStoredState';

import { useAppStore } from './useStore';

const RECORD_DEBOUNCE_MS = 500;

/**
 * Returns a function that reports the current `readPct`. The highest value is stored after a debounce, or at once
 * when the screen loses focus or the app leaves the foreground. Reports from an unfocused screen are ignored.
 */
export function useProgressRecorder(lessonId: number): (readPct: number) => void {
  const store = useAppStore();
  const focusedReporter = useRef<(readPct: number) => void>(null);

  useFocusEffect(
    useCallback(() => {
      let highestReadPct = getReadPct(store.getState().progress.items, lessonId);
      const saveProgress = debounce(() => {
        store.dispatch(recordProgress({ lessonId, readPct: highestReadPct }));
        // redux-persist writes from a timer, and timers stop in the background.
        void store.dispatch(saveStoredState('progress'));
      }, RECORD_DEBOUNCE_MS);
      const subscription = AppState.addEventListener('change', saveProgress.flush);

      focusedReporter.current = (readPct) => {
        if (readPct <= highestReadPct) return;
        highestReadPct = readPct;
        saveProgress();
      };

      return () => {
        focusedReporter.current = null;
        subscription.remove();
        saveProgress.flush();
      };
    }, [lessonId, store]),
  );

  return useCallback((readPct) => focusedReporter.current?.(readPct), []);
}
