import { useCallback, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PLOT_INSETS } from '@/constants/chart';
import type { Point, Size } from '@/models/chart/chartTypes';
import { DEFAULT_VIEWPORT, panViewport, zoomViewport, type Viewport } from '@/models/chart/viewport';

interface ChartViewport {
  viewport: Viewport;
  setViewport: (viewport: Viewport) => void;
  /** Pinch, pan and tap, for a view that covers the plot and PLOT_INSETS. */
  gesture: ComposedGesture;
}

/** Receives the tap in plot coordinates, and returns the viewport to show next. */
type TapHandler = (position: Point, viewport: Viewport) => Viewport;

/** Gestures update the viewport on the UI thread. React renders the latest one that has reached it. */
export function useChartViewport({ width, height }: Size, onTap: TapHandler): ChartViewport {
  const [viewport, setRenderedViewport] = useState(DEFAULT_VIEWPORT);
  const gestureViewport = useSharedValue(viewport);
  const focalPoint = useSharedValue({ x: 0, y: 0 });

  const setViewport = useCallback(
    (nextViewport: Viewport): void => {
      'worklet';
      gestureViewport.set(nextViewport);
      scheduleOnRN(setRenderedViewport, nextViewport);
    },
    [gestureViewport],
  );

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('chart-pan')
      // Follows the midpoint of two fingers on Android, as iOS does by default.
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        setViewport(panViewport(gestureViewport.get(), { x: changeX / width, y: -changeY / height }));
      });

    const pinch = Gesture.Pinch()
      .withTestId('chart-pinch')
      .onStart(({ focalX, focalY }) => focalPoint.set({ x: focalX, y: focalY }))
      // Unlike focalX and focalY, touches are relative to the view on every platform.
      .onTouchesMove(({ allTouches: [first, second] }) => {
        if (first && second) focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
      })
      .onChange(({ scaleChange, numberOfPointers }) => {
        // The pinch stays active after one finger lifts. Fingers that meet give a scale of 0, then NaN.
        if (numberOfPointers < 2 || !(scaleChange > 0)) return;
        const { x, y } = focalPoint.get();
        const focus = { x: (x - PLOT_INSETS.left) / width, y: 1 - (y - PLOT_INSETS.top) / height };
        setViewport(zoomViewport(gestureViewport.get(), scaleChange, focus));
      });

    const tap = Gesture.Tap()
      .withTestId('chart-tap')
      // onTap evaluates the series, which are not worklets.
      .runOnJS(true)
      .onStart(({ x, y }) => {
        setViewport(onTap({ x: x - PLOT_INSETS.left, y: y - PLOT_INSETS.top }, gestureViewport.get()));
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [focalPoint, gestureViewport, height, onTap, setViewport, width]);

  return { viewport, setViewport, gesture };
}
