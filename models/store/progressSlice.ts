import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

import type { LessonProgress } from '@/models/lessons/progressSchema';
import { getReadPct } from '@/models/lessons/readingProgress';

/** `items` is ordered by the time of the last increase, oldest first. */
const initialState: { items: LessonProgress[] } = { items: [] };

const rehydrate = createAction<typeof initialState | undefined>(REHYDRATE);

function raiseProgress(items: LessonProgress[], progress: LessonProgress): LessonProgress[] {
  if (progress.readPct <= getReadPct(items, progress.lessonId)) return items;
  return [...items.filter(({ lessonId }) => lessonId !== progress.lessonId), progress];
}

export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    /** Never lowers the stored `readPct`. */
    recordProgress(state, { payload }: PayloadAction<LessonProgress>) {
      state.items = raiseProgress(state.items, payload);
    },
    resetProgress(state) {
      state.items = [];
    },
  },
  extraReducers: (builder) => {
    // Merges the stored progress with progress recorded during a slow read.
    builder.addCase(rehydrate, (state, action) => {
      if (!('key' in action) || action.key !== 'progress') return;
      state.items = state.items.reduce(raiseProgress, action.payload?.items ?? []);
    });
  },
});

export const { recordProgress, resetProgress } = progressSlice.actions;
