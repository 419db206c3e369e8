import { useEffect } from 'react';
import {
  cancelAnimation,
  ReduceMotion,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';

/** Accumulates a distance along the wire on the UI thread, at `speed` points per second while `isRunning`. */
export function useParticlePhase(speed: number, isRunning: boolean): SharedValue<number> {
  const phase = useSharedValue(0);

  useEffect(() => {
    if (!isRunning) return;
    // `deceleration: 1` is constant velocity from the current value, so a new `speed` causes no jump.
    // CircuitDiagram handles Reduce Motion, because Reanimated reads that setting only at launch.
    phase.set(withDecay({ velocity: speed, deceleration: 1, reduceMotion: ReduceMotion.Never }));
    return () => cancelAnimation(phase);
  }, [isRunning, phase, speed]);

  return phase;
}
