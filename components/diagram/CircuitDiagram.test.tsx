import { act, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Profiler } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { getAnimatedStyle, setUpTests } from 'react-native-reanimated';

import { evaluateExample } from '@/models/calculator/evaluateExample';
import { calculateParticleSpeed } from '@/models/diagram/animationValues';
import { buildDiagramSpec } from '@/models/diagram/buildDiagramSpec';

import { CircuitDiagram } from './CircuitDiagram';

// renderRouter would mock Reanimated, so this file runs the real animations without a navigator.
jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
setUpTests();

const onCommit = jest.fn();

function createDiagram(type = 'single', params = {}) {
  return (
    <Profiler id="diagram" onRender={onCommit}>
      <CircuitDiagram spec={buildDiagramSpec(evaluateExample(type, params))} />
    </Profiler>
  );
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getDashOffset = () =>
  screen.root.find(({ props }) => props.testID === 'particle-path' && props.jestAnimatedProps).props
    .jestAnimatedProps.value.strokeDashoffset;
const getGlowOpacity = () => getAnimatedStyle(screen.getByTestId('led-glow')).opacity;
const countHostNodes = () => screen.root.findAll(({ type }) => typeof type === 'string').length;

async function renderDiagram(type, params) {
  render(createDiagram(type, params));
  await advanceTime(50);
}

async function measureTravel(durationMs) {
  const initialOffset = getDashOffset();
  await advanceTime(durationMs);
  return initialOffset - getDashOffset();
}

function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.lastCall[1](state));
}

beforeEach(() => {
  jest.useFakeTimers();
  useIsFocused.mockReturnValue(true);
  AppState.currentState = 'active';
});

it('moves the particles along the wire at the speed for the current', async () => {
  await renderDiagram();

  expect(await measureTravel(160)).toBeCloseTo(calculateParticleSpeed(0.02) * 0.16, 0);
});

it('continues from the same position when the current changes', async () => {
  await renderDiagram();
  await advanceTime(150);
  const offsetBeforeChange = getDashOffset();
  screen.rerender(createDiagram('single', { ifMa: '1' }));
  await advanceTime(50);

  expect(offsetBeforeChange - getDashOffset()).toBeGreaterThan(0);
  expect(offsetBeforeChange - getDashOffset()).toBeLessThan(1.5);
});

it('causes no React commit while it animates', async () => {
  await renderDiagram();
  onCommit.mockClear();
  await advanceTime(1000);

  expect(onCommit).not.toHaveBeenCalled();
});

it('stops when the screen loses focus', async () => {
  await renderDiagram();
  useIsFocused.mockReturnValue(false);
  screen.rerender(createDiagram());
  await advanceTime(50);

  expect(await measureTravel(200)).toBe(0);
});

it('stops while the app is in the background', async () => {
  await renderDiagram();
  setAppState('background');
  await advanceTime(50);

  expect(await measureTravel(200)).toBe(0);
});

it('resumes when the app returns to the foreground', async () => {
  await renderDiagram();
  setAppState('background');
  setAppState('active');

  expect(await measureTravel(100)).toBeGreaterThan(0);
});

it('requests no frame after it unmounts', async () => {
  await renderDiagram();
  screen.unmount();
  await advanceTime(100);

  expect(jest.getTimerCount()).toBe(0);
});

it('replaces the particles with arrows when Reduce Motion is turned on', async () => {
  await renderDiagram();
  act(() => AccessibilityInfo.addEventListener.mock.lastCall[1](true));

  expect(screen.queryByTestId('particle-path')).toBeNull();
  expect(screen.getAllByTestId('flow-arrow')).toHaveLength(4);
});

it('eases the glow to the new current', async () => {
  await renderDiagram();
  screen.rerender(createDiagram('single', { ifMa: '10' }));

  await advanceTime(130);
  expect(getGlowOpacity()).toBeCloseTo(0.75, 0.6);
  await advanceTime(300);
  expect(getGlowOpacity()).toBeCloseTo(0.5);
});

it.each([
  ['a 50 × 50 matrix', 'matrix', { vs: '60', vf: '1', n: '50', m: '50' }, 1],
  ['three lit channels', 'rgb', {}, 3],
  [
    'a channel at 0 mA',
    'rgb',
    { channels: '{"r":{"vf":2,"ifMa":20},"g":{"vf":3,"ifMa":20},"b":{"vf":3,"ifMa":0}}' },
    2,
  ],
  ['no result', 'single', { vs: '1' }, 0],
])('animates one path per lit group with %s', async (_, type, params, expectedCount) => {
  await renderDiagram(type, params);

  expect(screen.queryAllByTestId('particle-path')).toHaveLength(expectedCount);
});

it('draws 50 × 50 with at most 1.5 times the nodes of 4 × 4', async () => {
  await renderDiagram('matrix', { vs: '60', vf: '1', n: '4', m: '4' });
  const smallNodeCount = countHostNodes();
  await renderDiagram('matrix', { vs: '60', vf: '1', n: '50', m: '50' });

  expect(countHostNodes()).toBeLessThanOrEqual(1.5 * smallNodeCount);
});

it('describes the circuit in one sentence', async () => {
  await renderDiagram('matrix');

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Circuit diagram: a 12 V supply feeds 4 strings of 3 LEDs, each through a 120 Ω resistor at 20 mA.',
  );
});
