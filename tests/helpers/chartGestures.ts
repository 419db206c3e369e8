import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressButton, selectOption } from './renderApp';

/** With PLOT_INSETS this gives a plot of 300 × 400. */
const CHART_LAYOUT = { x: 0, y: 0, width: 364, height: 456 };

/** Jest fires no onLayout, and the chart draws nothing without one. */
export async function layOutChart() {
  fireEvent(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: CHART_LAYOUT } });
  await advanceTime();
}

/** Activates the gesture with `startEvent`, sends each of `updateEvents`, then ends it. */
async function performGesture(testId, startEvent, updateEvents = []) {
  const events = [
    { ...startEvent, state: State.BEGAN },
    ...[{}, ...updateEvents].map((event) => ({ ...startEvent, ...event, state: State.ACTIVE })),
  ];
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
}

/** One pan frame, in points. */
export async function panChart(translationX, translationY) {
  await performGesture('chart-pan', { translationX: 0, translationY: 0 }, [{ translationX, translationY }]);
}

/** One pinch frame. The focal point is relative to the chart, and defaults to the middle of the plot. */
export async function pinchChart(scale, { focalX = 198, focalY = 210, numberOfPointers = 2 } = {}) {
  await performGesture('chart-pinch', { scale: 1, focalX, focalY }, [{ scale, numberOfPointers }]);
}

export async function tapChart(x, y) {
  await performGesture('chart-tap', { x, y });
}

export function readTickLabels() {
  const readAxis = (testId) => screen.getAllByTestId(testId).map(({ props }) => props.children);
  return { x: readAxis('x-tick-label'), y: readAxis('y-tick-label') };
}

export async function selectGraphType(title) {
  await pressButton(/^Graph type/);
  await selectOption(title);
}
