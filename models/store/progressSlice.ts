import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

import type { LessonProgress } from '@/models/lessons/progressSchema';

const initialState: { items: LessonProgress[] } = { items: [] };

const rehydrate = createAction<typeof initialState | undefined>(REHYDRATE);

function raiseProgress(items: LessonProgress[], { lessonId, readPct }: LessonProgress): void {
  const progress = items.find((item) => item.lessonId === lessonId);
  if (progress === undefined) items.push({ lessonId, readPct });
  else progress.readPct = Math.max(progress.readPct, readPct);
}

export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    /** Never lowers the stored `readPct`. */
    recordProgress(state, { payload }: PayloadAction<LessonProgress>) {
      raiseProgress(state.items, payload);
    },
    resetProgress(state) {
      state.items = [];
    },
  },
  extraReducers: (builder) => {
    // Merges the stored progress with progress recorded during a slow read.
    builder.addCase(rehydrate, (state, action) => {
      if (!('key' in action) || action.key !== 'progress') return;
      action.payload?.items.forEach((stored) => raiseProgress(state.items, stored));
    });
  },
});

export const { recordProgress, resetProgress } = progressSlice.actions;
